import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { findNearestPoint, type ChartPoint } from "../../../domain/series";
import type { ColorName } from "../../../theme/colors";
import { createStylesHook } from "../../../theme/createStylesHook";
import { useTheme } from "../../../theme/ThemeProvider";
import type { ChartCanvasProps } from "./ChartCanvas";
import { getValueOffset, PLOT_INSET } from "./valueAxis";

const DOT_SIZE = 16;

export type ChartCursorProps = {
  /** The point under a dragging finger. */
  inspectedPoint: ChartPoint | undefined;
  onInspect: (point: ChartPoint | undefined) => void;
  /** The dot's position outside a drag. A negative `index` counts from the last point. */
  marker: { index: number; color: ColorName };
};

type Props = ChartCursorProps & Pick<ChartCanvasProps, "points" | "timeRange" | "axis">;

/** Lies above the canvas, so that a drag moves the dot without drawing the line again. */
export function ChartCursor({ points, timeRange, axis, marker, inspectedPoint, onInspect }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [startTime, endTime] = timeRange;
  const durationMs = endTime - startTime;
  const point = inspectedPoint ?? points.at(marker.index);

  const inspectPosition = ({ x }: { x: number }) =>
    onInspect(findNearestPoint(points, startTime + (x / width) * durationMs));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    // A vertical drag scrolls the screen.
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(inspectPosition)
    .onUpdate(inspectPosition)
    .onFinalize(() => onInspect(undefined));

  return (
    <GestureDetector gesture={dragGesture}>
      <View style={styles.overlay} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {point && (
          <View
            style={[styles.cursor, { left: `${(100 * (point.time - startTime)) / durationMs}%` }]}
          >
            {inspectedPoint && <View style={styles.rule} />}
            <View
              style={[
                styles.dot,
                {
                  top: getValueOffset(axis, point.value) - DOT_SIZE / 2,
                  backgroundColor: colors[inspectedPoint ? "textPrimary" : marker.color],
                },
              ]}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { position: "absolute", top: 0, bottom: 0, left: PLOT_INSET, right: PLOT_INSET },
  cursor: {
    flex: 1,
    width: DOT_SIZE,
    alignItems: "center",
    marginLeft: -DOT_SIZE / 2,
    pointerEvents: "none",
  },
  rule: { flex: 1, width: 1, marginVertical: PLOT_INSET, backgroundColor: colors.borderStrong },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
