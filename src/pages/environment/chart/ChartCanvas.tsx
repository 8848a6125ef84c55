import { DashPathEffect, Line, vec } from "@shopify/react-native-skia";
import { memo } from "react";
import { CartesianChart } from "victory-native";
import { findSegments, type ChartPoint } from "../../../domain/series";
import type { ColorName } from "../../../theme/colors";
import { useTheme } from "../../../theme/ThemeProvider";
import { ChartSegment } from "./ChartSegment";
import type { Threshold } from "./ThresholdLabels";
import { getValueFraction, getValueOffset, PLOT_INSET, type ValueAxis } from "./valueAxis";

export type ChartCanvasProps = {
  /** Oldest first. */
  points: ChartPoint[];
  timeRange: [number, number];
  axis: ValueAxis;
  thresholds: Threshold[];
  /** Points more than `maxGapMs` apart are not joined. */
  line: { color: ColorName; maxGapMs: number; isDashed?: boolean };
};

// Memoized, because the parent renders again for each point that a drag passes.
export const ChartCanvas = memo(function ChartCanvas(props: ChartCanvasProps) {
  const { points, timeRange, axis, thresholds, line } = props;
  const { colors } = useTheme();
  return (
    <CartesianChart
      // The library would round a domain of real values outward, away from the axis labels.
      data={points.map(({ time, value }) => ({ time, fraction: getValueFraction(axis, value) }))}
      xKey="time"
      yKeys={["fraction"]}
      domain={{ x: timeRange, y: [0, 1] }}
      padding={PLOT_INSET}
      xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
      yAxis={[{ tickValues: [0, 0.5, 1], lineColor: colors.border, lineWidth: 1, labelOffset: 0 }]}
      frame={{ lineWidth: 0 }}
    >
      {({ points: { fraction: positions }, chartBounds: bounds }) => (
        <>
          {findSegments(points, line.maxGapMs).map(([start, end]) => (
            <ChartSegment
              key={start}
              positions={positions.slice(start, end)}
              bounds={bounds}
              color={colors[line.color]}
              isDashed={line.isDashed}
            />
          ))}
          {thresholds.map(({ value, tone }) => (
            <Line
              key={tone}
              p1={vec(bounds.left, getValueOffset(axis, value))}
              p2={vec(bounds.right, getValueOffset(axis, value))}
              color={colors[tone]}
              strokeWidth={1.5}
            >
              <DashPathEffect intervals={[4, 4]} />
            </Line>
          ))}
        </>
      )}
    </CartesianChart>
  );
});
