import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Row } from "./Row";

/** At font scale 1. */
const MIN_TEXT_WIDTH = 104;

type Props = { chart: ReactNode; children: ReactNode };

/** Text beside a `RingChart`. With large text, the chart wraps below it. */
export function RingChartRow({ chart, children }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={16} style={styles.row}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
      {chart}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", justifyContent: "center" },
  text: { flexGrow: 1, flexShrink: 1, gap: 8 },
});
