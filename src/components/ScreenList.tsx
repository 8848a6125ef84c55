import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { KeyboardScrollView } from "./KeyboardScrollView";
import { useRefreshControl, type RefreshHandler } from "./useRefreshControl";
import { useScreenContentInsets } from "./useScreenContentInsets";

export type ScreenListProps<Item> = Omit<
  FlashListProps<Item>,
  "data" | "keyExtractor" | "onRefresh" | "refreshing" | "contentContainerStyle"
> & {
  data: readonly Item[];
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
};

/** A `FlashList` with the insets, keyboard handling and pull to refresh of `ScreenScrollView`. */
export function ScreenList<Item extends { id: string }>({
  onRefresh,
  ...listProps
}: ScreenListProps<Item>) {
  const contentInsets = useScreenContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      contentContainerStyle={contentInsets}
      refreshControl={refreshControl}
      renderScrollComponent={KeyboardScrollView}
      // FlashList's default would leave a newly inserted first item above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
