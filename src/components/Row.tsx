import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../theme/layout";

type Props = ViewProps & { gap?: number };

/** Lays out chips, tiles, tags, metric cards or buttons side by side, wrapping when they do not fit. */
export function Row({ gap = SPACING.listGap, style, ...viewProps }: Props) {
  return <View {...viewProps} style={[styles.row, { gap }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
});
