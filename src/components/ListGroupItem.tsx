import type { ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII } from "../theme/layout";
import { Divider } from "./Divider";

type Props = { isFirst: boolean; isLast: boolean; dividerInset?: number; children: ReactNode };

/** One row's part of a `ListGroup`. Virtualized lists wrap each of their rows in it. */
export function ListGroupItem({ isFirst, isLast, dividerInset = 66, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.control,
    borderTopRightRadius: RADII.control,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.control,
    borderBottomRightRadius: RADII.control,
  },
}));
