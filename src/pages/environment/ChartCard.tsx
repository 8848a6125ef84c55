import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import type { ChartPoint } from "../../domain/series";
import { LineChart, type LineChartProps } from "./chart/LineChart";

const EMPTY_CHART_HEIGHT = 176;

type Props = Omit<LineChartProps, "inspectedPoint" | "onInspect"> & {
  /** Renders what precedes the chart. `inspectedPoint` is set during a drag. */
  children: (inspectedPoint: ChartPoint | undefined) => ReactNode;
};

export function ChartCard({ children, ...chartProps }: Props) {
  const [inspectedPoint, setInspectedPoint] = useState<ChartPoint>();
  return (
    <Card>
      {children(inspectedPoint)}
      {chartProps.points.length > 0 ? (
        <LineChart {...chartProps} inspectedPoint={inspectedPoint} onInspect={setInspectedPoint} />
      ) : (
        <Card variant="panel" style={styles.emptyChart}>
          <Text color="textSecondary" align="center">
            No readings in the last 24 hours
          </Text>
        </Card>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyChart: { minHeight: EMPTY_CHART_HEIGHT, justifyContent: "center" },
});
