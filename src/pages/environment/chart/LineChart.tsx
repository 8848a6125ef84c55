import { useMemo } from "react";
import { StyleSheet, View, type StyleProp, type TextStyle } from "react-native";
import { Text } from "../../../components/Text";
import { formatTime } from "../../../utils/instants";
import { ChartCanvas, type ChartCanvasProps } from "./ChartCanvas";
import { ChartCursor, type ChartCursorProps } from "./ChartCursor";
import { ThresholdLabels } from "./ThresholdLabels";
import {
  CANVAS_HEIGHT,
  computeValueAxis,
  LABEL_MAX_FONT_SCALE,
  listTicks,
  PLOT_INSET,
} from "./valueAxis";

export type LineChartProps = Omit<ChartCanvasProps, "axis"> &
  ChartCursorProps & {
    timeZone: string;
    /** The end of `timeRange` that is labelled "Now". */
    nowEdge: "start" | "end";
    "aria-label": string;
  };

export function LineChart(props: LineChartProps) {
  const { points, thresholds, line, timeRange, timeZone, nowEdge, "aria-label": label } = props;
  const [startTime, endTime] = timeRange;
  const axis = useMemo(
    () => computeValueAxis([...points, ...thresholds].map(({ value }) => value)),
    [points, thresholds],
  );
  const formatTick = (fraction: number) =>
    formatTime(startTime + (endTime - startTime) * fraction, timeZone);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.valueLabels}>
        {listTicks(axis).map((tick) => (
          <AxisLabel key={tick} text={String(tick)} />
        ))}
      </View>
      <View style={styles.plot}>
        <View style={styles.canvas}>
          <ChartCanvas
            points={points}
            timeRange={timeRange}
            axis={axis}
            thresholds={thresholds}
            line={line}
          />
          <ThresholdLabels thresholds={thresholds} axis={axis} />
          <ChartCursor {...props} axis={axis} />
        </View>
        <View style={styles.timeLabels}>
          <AxisLabel text={nowEdge === "start" ? "Now" : formatTick(0)} style={styles.startTime} />
          <AxisLabel text={formatTick(1 / 3)} style={styles.middleTime} />
          <AxisLabel text={formatTick(2 / 3)} style={styles.middleTime} />
          <AxisLabel text={nowEdge === "end" ? "Now" : formatTick(1)} style={styles.endTime} />
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text, style }: { text: string; style?: StyleProp<TextStyle> }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
      style={style}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", marginRight: -PLOT_INSET },
  valueLabels: { height: CANVAS_HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  plot: { flex: 1, gap: 4 },
  canvas: { height: CANVAS_HEIGHT },
  timeLabels: { flexDirection: "row", justifyContent: "center", marginHorizontal: PLOT_INSET },
  startTime: { position: "absolute", left: 0 },
  middleTime: { width: "33.3%", textAlign: "center" },
  endTime: { position: "absolute", right: 0 },
});
