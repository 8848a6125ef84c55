import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/layout";
import { ListGroup } from "./ListGroup";
import { RowSkeleton } from "./RowSkeleton";

type Props = { rowCount: number };

export function ListSkeleton({ rowCount }: Props) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowSkeleton key={index} style={styles.row} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.rowPadding, paddingVertical: 11 },
});
