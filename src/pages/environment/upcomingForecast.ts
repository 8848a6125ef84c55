import type { ForecastResponse, Metric } from "../../api/generated";
import { findExtremes, listForecastPoints, type ChartPoint } from "../../domain/series";

export type UpcomingForecast = {
  metric: Metric;
  unit: string;
  points: ChartPoint[];
  current: ChartPoint;
  low: ChartPoint;
  high: ChartPoint;
};

/** Leaves out each metric whose forecast has ended. */
export function listUpcomingForecasts(
  { items }: ForecastResponse,
  now: number,
): UpcomingForecast[] {
  return items.flatMap(({ metric, unit, series }) => {
    const points = listForecastPoints(series, now);
    const [current] = points;
    return current ? [{ metric, unit, points, current, ...findExtremes(points) }] : [];
  });
}
