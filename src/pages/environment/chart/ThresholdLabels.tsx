import { StyleSheet } from "react-native";
import { Text } from "../../../components/Text";
import {
  CANVAS_HEIGHT,
  getValueOffset,
  LABEL_MAX_FONT_SCALE,
  PLOT_INSET,
  type ValueAxis,
} from "./valueAxis";

const MIN_LABEL_DISTANCE = 22;

export type Threshold = { label: string; value: number; tone: "warning" | "critical" };

type Props = { thresholds: Threshold[]; axis: ValueAxis };

export function ThresholdLabels({ thresholds, axis }: Props) {
  const offsets = thresholds.map(({ value }) => getValueOffset(axis, value));
  return thresholds.map(({ label, value, tone }) => {
    const offset = getValueOffset(axis, value);
    // A warning label goes below its line if the limit's line would cross it.
    const isBelowLine =
      tone === "warning" &&
      offsets.length > 1 &&
      offset - Math.min(...offsets) < MIN_LABEL_DISTANCE;
    return (
      <Text
        key={tone}
        variant="caption"
        weight="700"
        color={tone}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        style={[styles.label, isBelowLine ? { top: offset } : { bottom: CANVAS_HEIGHT - offset }]}
      >
        {`${label} ${value}`}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: "absolute", left: PLOT_INSET, margin: 2, pointerEvents: "none" },
});
