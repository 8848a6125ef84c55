import { StyleSheet, View } from "react-native";
import type { SensorSeries } from "../../api/generated";
import { IconContainer } from "../../components/IconContainer";
import { MetricValue } from "../../components/MetricValue";
import { Row } from "../../components/Row";
import { Tag } from "../../components/Tag";
import { Text } from "../../components/Text";
import { formatMetricValue, METRICS, STALE_AGE_MS } from "../../domain/readings";
import {
  findExtremes,
  listMeasuredPoints,
  SERIES_DURATION_MS,
  type ChartPoint,
} from "../../domain/series";
import { TONES } from "../../theme/tones";
import { formatDayAndTime, formatTime } from "../../utils/instants";
import type { Threshold } from "./chart/ThresholdLabels";
import { ChartCard } from "./ChartCard";
import { formatReadingAge, getReadingStatus } from "./readingStatus";

type Props = { sensor: SensorSeries; now: number; timeZone: string };

export function SensorChartCard({ sensor, now, timeZone }: Props) {
  const { metric, unit, latest } = sensor;
  const { tone, valueColor, tag } = getReadingStatus(latest, now);
  const points = listMeasuredPoints(sensor, now);
  // A sensor's clock may run ahead of the phone's.
  const endTime = Math.max(now, points.at(-1)?.time ?? now);

  return (
    <ChartCard
      points={points}
      timeRange={[now - SERIES_DURATION_MS, endTime]}
      timeZone={timeZone}
      nowEdge="end"
      thresholds={listThresholds(sensor)}
      line={{ color: "accentStroke", maxGapMs: STALE_AGE_MS }}
      marker={{ index: -1, color: tone === "accent" ? "accentStroke" : TONES[tone].text }}
      aria-label={describeChart(sensor, points, timeZone)}
    >
      {(inspectedPoint) => (
        <>
          <Row gap={12} style={styles.header}>
            <IconContainer icon={METRICS[metric].icon} tone={tone} />
            <View style={styles.title}>
              <Text role="heading" variant="headline">
                {METRICS[metric].label}
              </Text>
              <Text variant="footnote" color="textSecondary" numberOfLines={2}>
                {`${sensor.name} · 24 hours`}
              </Text>
            </View>
            {tag && <Tag {...tag} />}
          </Row>
          <Row gap={4} style={styles.reading}>
            <MetricValue
              variant="display"
              value={formatMetricValue(metric, (inspectedPoint ?? latest)?.value)}
              unit={unit}
              color={inspectedPoint ? "textPrimary" : valueColor}
            />
            <Text variant="footnote" color="textSecondary">
              {inspectedPoint
                ? formatDayAndTime(inspectedPoint.time, now, timeZone)
                : formatReadingAge(latest, now, timeZone)}
            </Text>
          </Row>
        </>
      )}
    </ChartCard>
  );
}

function listThresholds({ warningThreshold, criticalThreshold }: SensorSeries): Threshold[] {
  const thresholds: Threshold[] = [];
  if (warningThreshold !== null) {
    thresholds.push({ label: "Warning", value: warningThreshold, tone: "warning" });
  }
  if (criticalThreshold !== null) {
    thresholds.push({ label: "Limit", value: criticalThreshold, tone: "critical" });
  }
  return thresholds;
}

function describeChart(sensor: SensorSeries, points: ChartPoint[], timeZone: string): string {
  const sentences = [
    `${METRICS[sensor.metric].label} in the last 24 hours`,
    ...listThresholds(sensor).map(({ label, value }) => `${label} ${value}`),
  ];
  if (points.length > 0) {
    const { value, time } = findExtremes(points).high;
    sentences.push(
      `Highest ${formatMetricValue(sensor.metric, value)} ${sensor.unit} at ${formatTime(time, timeZone)}`,
    );
  }
  return sentences.join(". ");
}

const styles = StyleSheet.create({
  header: { alignItems: "center" },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  reading: { alignItems: "baseline", justifyContent: "space-between" },
});
