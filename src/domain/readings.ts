import type { LatestReading, Metric, ReadingLevel } from "../api/generated";
import { MINUTE_MS } from "../utils/instants";

export const STALE_AGE_MS = 30 * MINUTE_MS;
const LEVEL_RANKS: Record<ReadingLevel, number> = { critical: 0, warning: 1, normal: 2 };

export const METRICS = {
  noise: { label: "Noise", icon: "Sound", decimalCount: 0 },
  pm25: { label: "PM2.5", icon: "Wind2", decimalCount: 0 },
  temp: { label: "Temperature", icon: "Sun1", decimalCount: 0 },
  humidity: { label: "Humidity", icon: "Drop", decimalCount: 0 },
  wind: { label: "Wind", icon: "Wind", decimalCount: 1 },
} as const satisfies Record<Metric, unknown>;

export function formatMetricValue(metric: Metric, value: number | undefined): string {
  if (value === undefined) return "–";
  const { decimalCount } = METRICS[metric];
  // The second conversion turns "-0" into "0".
  return Number(value.toFixed(decimalCount)).toFixed(decimalCount);
}

export function isReadingStale({ at }: { at: string }, now: number): boolean {
  return now - Date.parse(at) > STALE_AGE_MS;
}

/** Sorts current readings before stale ones, and each group by the threshold that it exceeds. */
export function sortReadingsByUrgency(readings: LatestReading[], now: number): LatestReading[] {
  return [...readings].sort(
    (first, second) =>
      Number(isReadingStale(first, now)) - Number(isReadingStale(second, now)) ||
      LEVEL_RANKS[first.level] - LEVEL_RANKS[second.level],
  );
}
