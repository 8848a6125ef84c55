import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { StyleSheet, type FlatListProps } from "react-native";
import { SPACING } from "../theme/layout";
import { useBottomPadding } from "./useBottomPadding";

type Props<Item> = Pick<
  FlatListProps<Item>,
  | "data"
  | "renderItem"
  | "keyExtractor"
  | "onEndReached"
  | "ItemSeparatorComponent"
  | "ListHeaderComponent"
  | "ListEmptyComponent"
  | "ListFooterComponent"
>;

/** The virtualized list of a tall `BottomSheet`; its `ListRow`s align with the sheet's title. */
export function SheetList<Item>(listProps: Props<Item>) {
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheetFlatList
      {...listProps}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.rowPadding },
});
