import type { ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { LatestReading, SiteResponse } from "../../api/generated";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import type { IconName } from "../../components/icons";
import { MetricValue } from "../../components/MetricValue";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import {
  formatMetricValue,
  isReadingStale,
  METRICS,
  sortReadingsByUrgency,
} from "../../domain/readings";
import { SPACING } from "../../theme/layout";
import { formatAge } from "../../utils/instants";

/** At font scale 1. Tiles narrower than this are stacked. */
const MIN_TILE_WIDTH = 130;
const LEVEL_COLORS = { normal: "textPrimary", warning: "warning", critical: "critical" } as const;

type TileProps = ComponentProps<typeof MetricValue> & {
  icon: IconName;
  label: string;
  detail: string;
};

function SummaryTile({ icon, label, detail, ...valueProps }: TileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      variant="panel"
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <View style={styles.header}>
        <Icon name={icon} size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
      <MetricValue {...valueProps} />
      <Text variant="footnote" color="textSecondary">
        {detail}
      </Text>
    </Card>
  );
}

function describeAlertCounts({
  openAlertCount,
  criticalAlertCount,
  warningAlertCount,
}: SiteResponse): string {
  if (openAlertCount === 0) return "All clear";
  const countsBySeverity = {
    critical: criticalAlertCount,
    warning: warningAlertCount,
    info: openAlertCount - criticalAlertCount - warningAlertCount,
  };
  return Object.entries(countsBySeverity)
    .filter(([, count]) => count > 0)
    .map(([severity, count]) => `${count} ${severity}`)
    .join(", ");
}

function describeReading(
  reading: LatestReading | undefined,
  now: number,
): Omit<TileProps, "label"> {
  if (!reading) return { icon: "Activity", value: "–", detail: "No readings yet" };
  const { icon, label } = METRICS[reading.metric];
  const isStale = isReadingStale(reading, now);
  return {
    icon,
    value: formatMetricValue(reading.metric, reading.value),
    unit: reading.unit,
    color: isStale ? "textSecondary" : LEVEL_COLORS[reading.level],
    detail: `${label} · ${isStale ? "stale, " : ""}${formatAge(reading.at, now)}`,
  };
}

export function SiteSummaryTiles({ site, now }: { site: SiteResponse; now: number }) {
  const [reading] = sortReadingsByUrgency(site.latestReadings, now);
  return (
    <Row gap={SPACING.tileGap}>
      <SummaryTile
        icon="Notification"
        label="Open alerts"
        value={String(site.openAlertCount)}
        detail={describeAlertCounts(site)}
      />
      <SummaryTile label="Latest reading" {...describeReading(reading, now)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: 6 },
});
