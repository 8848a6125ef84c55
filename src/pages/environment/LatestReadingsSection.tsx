import { CommonActions, useNavigation } from "@react-navigation/native";
import type { LatestReading, SiteResponse } from "../../api/generated";
import { Icon } from "../../components/Icon";
import { MetricCard } from "../../components/MetricCard";
import { Row } from "../../components/Row";
import { SectionTitle } from "../../components/SectionTitle";
import { formatMetricValue, METRICS, sortReadingsByUrgency } from "../../domain/readings";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { SPACING } from "../../theme/layout";
import { formatAge, formatRecentTime } from "../../utils/instants";
import { getReadingStatus } from "./readingStatus";

const MAX_READING_COUNT = 3;

export function LatestReadingsSection({ site }: { site: SiteResponse }) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const readings = sortReadingsByUrgency(site.latestReadings, now).slice(0, MAX_READING_COUNT);
  if (readings.length === 0) return null;

  const newestTime = Math.max(...readings.map(({ at }) => Date.parse(at)));
  const canOpenChart = site.features.includes("environment");
  const openChart = (sensorId: string) =>
    navigation.dispatch(CommonActions.setParams({ tab: "environment", sensorId }));

  return (
    <>
      <SectionTitle
        title="Latest readings"
        trailingText={formatRecentTime(newestTime, now, site.timezone)}
      />
      <Row gap={SPACING.tileGap}>
        {readings.map((reading) => (
          <ReadingTile
            key={reading.sensorId}
            reading={reading}
            now={now}
            onPress={canOpenChart ? () => openChart(reading.sensorId) : undefined}
          />
        ))}
      </Row>
    </>
  );
}

type TileProps = { reading: LatestReading; now: number; onPress?: () => void };

function ReadingTile({ reading, now, onPress }: TileProps) {
  const { metric, value, unit } = reading;
  const { tag, ...colorProps } = getReadingStatus(reading, now);
  return (
    <MetricCard
      isCompact
      {...colorProps}
      icon={METRICS[metric].icon}
      label={METRICS[metric].label}
      value={formatMetricValue(metric, value)}
      unit={unit}
      status={tag && <Icon name={tag.icon} color={tag.tone} size={18} isBold />}
      detail={tag?.label ?? formatAge(reading.at, now)}
      onPress={onPress}
    />
  );
}
