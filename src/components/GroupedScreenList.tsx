import type { ReactNode } from "react";
import { ListGroupItem } from "./ListGroupItem";
import { ScreenList, type ScreenListProps } from "./ScreenList";

type Props<Item> = Omit<ScreenListProps<Item>, "renderItem"> & {
  renderRow: (item: Item) => ReactNode;
};

/** A `ScreenList` whose rows form one rounded surface, like those of a `ListGroup`. */
export function GroupedScreenList<Item extends { id: string }>({
  renderRow,
  ...listProps
}: Props<Item>) {
  return (
    <ScreenList
      {...listProps}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === listProps.data.length - 1}>
          {renderRow(item)}
        </ListGroupItem>
      )}
    />
  );
}
