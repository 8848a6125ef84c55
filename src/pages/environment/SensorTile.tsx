import type { SensorSeries } from "../../api/generated";
import { MetricCard } from "../../components/MetricCard";
import { Tag } from "../../components/Tag";
import { formatMetricValue, METRICS } from "../../domain/readings";
import { formatReadingAge, getReadingStatus } from "./readingStatus";

type Props = {
  sensor: SensorSeries;
  /** Set if the metric alone does not identify the sensor. */
  hasName: boolean;
  now: number;
  timeZone: string;
  onPress: () => void;
};

export function SensorTile({ sensor, hasName, now, timeZone, onPress }: Props) {
  const { name, metric, unit, latest } = sensor;
  const { tone, valueColor, tag } = getReadingStatus(latest, now);
  const age = formatReadingAge(latest, now, timeZone);
  return (
    <MetricCard
      icon={METRICS[metric].icon}
      tone={tone}
      label={METRICS[metric].label}
      value={formatMetricValue(metric, latest?.value)}
      unit={unit}
      valueColor={valueColor}
      status={tag && <Tag {...tag} />}
      detail={hasName ? `${name} · ${age}` : age}
      onPress={onPress}
    />
  );
}
