import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { ListGroupItem } from "./ListGroupItem";

type Props = { dividerInset?: number; children: ReactNode };

/** Joins its direct children into one rounded surface, with a divider between each pair. */
export function ListGroup({ dividerInset, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          dividerInset={dividerInset}
        >
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
