import { StyleSheet } from "react-native";
import type { ColorName } from "../theme/colors";
import type { TextVariant } from "../theme/typography";
import { Text } from "./Text";

type Props = {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
};

/** A value followed by its smaller unit. */
export function MetricValue({ value, unit, variant = "metric", color }: Props) {
  return (
    <Text variant={variant} color={color}>
      {value}
      {unit ? (
        <Text variant="footnote" color="textSecondary" style={styles.unit}>{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
});
