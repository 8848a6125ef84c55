import { DashPathEffect, Line, Rect, vec } from "@shopify/react-native-skia";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { CartesianChart, useChartPressState } from "victory-native";
import { findSegments, type ChartPoint } from "../../../domain/series";
import type { ColorName } from "../../../theme/colors";
import { useTheme } from "../../../theme/ThemeProvider";
import { ChartDot } from "./ChartDot";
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
  /** A negative `index` counts from the last point. */
  marker: { index: number; color: ColorName };
  /** Reports the point under a dragging finger, and undefined when the drag ends. */
  onInspect: (point: ChartPoint | undefined) => void;
};

export function ChartCanvas(props: ChartCanvasProps) {
  const { points, timeRange, axis, thresholds, line, marker, onInspect } = props;
  const { colors } = useTheme();
  const { state: press, isActive } = useChartPressState({ x: 0, y: { fraction: 0 } });
  const markerPoint = points.at(marker.index);
  const dotColors = { color: colors[marker.color], outlineColor: colors.surface };

  const reportIndex = (index: number) => onInspect(points[index]);
  useAnimatedReaction(
    () => (press.isActive.get() ? press.matchedIndex.get() : -1),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? -1)) scheduleOnRN(reportIndex, index);
    },
  );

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
      chartPressState={press}
      // A vertical drag scrolls the screen.
      chartPressConfig={{ pan: { activeOffsetX: [-4, 4], failOffsetY: [-12, 12] } }}
      // Children are clipped to the plot, which would cut the dot and the line at its edges.
      renderOutside={({ points: { fraction: positions }, chartBounds: bounds, xScale }) => (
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
          {isActive ? (
            <>
              <Rect
                x={press.x.position}
                y={bounds.top}
                width={1}
                height={bounds.bottom - bounds.top}
                color={colors.borderStrong}
              />
              <ChartDot
                x={press.x.position}
                y={press.y.fraction.position}
                {...dotColors}
                color={colors.textPrimary}
              />
            </>
          ) : (
            markerPoint && (
              <ChartDot
                x={xScale(markerPoint.time)}
                y={getValueOffset(axis, markerPoint.value)}
                {...dotColors}
              />
            )
          )}
        </>
      )}
    >
      {() => null}
    </CartesianChart>
  );
}
