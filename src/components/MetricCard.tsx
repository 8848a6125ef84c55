import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { ColorName } from "../theme/colors";
import { SPACING } from "../theme/layout";
import type { Tone } from "../theme/tones";
import type { TextVariant } from "../theme/typography";
import { Card } from "./Card";
import { IconContainer } from "./IconContainer";
import type { IconName } from "./icons";
import { MetricValue } from "./MetricValue";
import { Row } from "./Row";
import { Text } from "./Text";

// At font scale 1, these widths put two standard or three compact cards in a phone's `Row`.
const MIN_WIDTH = 135;
const MIN_COMPACT_WIDTH = 100;

type Props = {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  unit?: string;
  valueColor?: ColorName;
  valueVariant?: TextVariant;
  /** The last line, such as the age of the reading. */
  detail?: string;
  /** A `Tag` beside the value or, in a compact card, a status glyph beside the icon. */
  status?: ReactNode;
  /** Puts the label below the icon. */
  isCompact?: boolean;
  onPress?: () => void;
  "aria-label"?: string;
};

export function MetricCard({
  icon,
  tone,
  label,
  value,
  unit,
  valueColor,
  valueVariant,
  detail,
  status,
  isCompact,
  ...cardProps
}: Props) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = (isCompact ? MIN_COMPACT_WIDTH : MIN_WIDTH) * Math.max(fontScale, 1);
  return (
    <Card accessible {...cardProps} style={[styles.card, { flexBasis }]}>
      <View style={[styles.header, !isCompact && styles.labelledHeader]}>
        <IconContainer icon={icon} tone={tone} size={32} />
        {isCompact ? (
          status
        ) : (
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
        )}
      </View>
      {isCompact && (
        <Text variant="caption" color="textSecondary" style={styles.compactLabel}>
          {label}
        </Text>
      )}
      <Row gap={4} style={styles.valueRow}>
        <MetricValue value={value} unit={unit} variant={valueVariant} color={valueColor} />
        {!isCompact && status}
      </Row>
      {detail ? (
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 1, padding: SPACING.rowPadding },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    marginBottom: 7,
  },
  // Keeps the values of a row level when one label wraps below its icon.
  labelledHeader: { flexGrow: 1, alignContent: "flex-start" },
  label: { flexGrow: 1 },
  // Extends into the padding so that "Temperature" fits on a 360 dp screen.
  compactLabel: { marginRight: -10 },
  valueRow: { alignItems: "center", justifyContent: "space-between" },
});
