import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/ThemeProvider";
import { RING_STROKE_WIDTH, RingArc } from "./RingArc";
import { Text } from "./Text";

const TICK_COUNT = 48;
const TICK_LENGTH = 4;
const TICK_WIDTH = 1;
const RING_INSET = 15;
const MAX_FONT_SCALE = 1.2;

type Segment = { value: number; color: ColorName };

type Props = {
  segments: readonly Segment[];
  /** The value of a full ring; defaults to the sum of the segments. */
  total?: number;
  value: string;
  caption: string;
  /** The text equivalent of the whole chart. */
  "aria-label": string;
  size?: number;
};

export function RingChart({
  segments,
  total = 0,
  value,
  caption,
  "aria-label": accessibleName,
  size = 120,
}: Props) {
  const { colors } = useTheme();
  const segmentSum = sumValues(segments);
  const fullValue = Math.max(total, segmentSum, 1);
  const ringRadius = size / 2 - RING_INSET;
  const tickRadius = (size - TICK_LENGTH) / 2;
  const tickInterval = (2 * Math.PI * tickRadius) / TICK_COUNT;

  return (
    <View accessible role="img" aria-label={accessibleName} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Circle
          r={tickRadius}
          fill="none"
          stroke={colors.borderStrong}
          strokeOpacity={0.7}
          strokeWidth={TICK_LENGTH}
          strokeDasharray={[TICK_WIDTH, tickInterval - TICK_WIDTH]}
        />
        {segmentSum < fullValue && (
          <Circle
            r={ringRadius}
            fill="none"
            stroke={colors.neutralSurface}
            strokeWidth={RING_STROKE_WIDTH}
          />
        )}
        {segments.map(
          (segment, index) =>
            segment.value > 0 && (
              <RingArc
                key={index}
                radius={ringRadius}
                startFraction={sumValues(segments.slice(0, index)) / fullValue}
                fraction={segment.value / fullValue}
                color={colors[segment.color]}
              />
            ),
        )}
      </Svg>
      <View style={styles.center}>
        <Text variant="metric" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

function sumValues(segments: readonly Segment[]): number {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}

const styles = StyleSheet.create({
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
