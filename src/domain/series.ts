import type { SensorSeries, SeriesPoint } from "../api/generated";
import { HOUR_MS, MINUTE_MS } from "../utils/instants";

export const SERIES_DURATION_MS = 24 * HOUR_MS;
const BUCKET_DURATION_MS = 5 * MINUTE_MS;

/** `time` is in epoch milliseconds. */
export type ChartPoint = { time: number; value: number };

function convertToChartPoint({ at, value }: SeriesPoint): ChartPoint {
  return { time: Date.parse(at), value };
}

function getBucketIndex({ at }: SeriesPoint): number {
  return Math.floor(Date.parse(at) / BUCKET_DURATION_MS);
}

/** Extends a series with a newer reading, keeping only each bucket's peak as the server does. */
export function appendReading(series: SeriesPoint[], { at, value }: SeriesPoint): SeriesPoint[] {
  const point = { at, value };
  const lastPoint = series.at(-1);
  if (lastPoint && getBucketIndex(lastPoint) === getBucketIndex(point)) {
    return value > lastPoint.value ? [...series.slice(0, -1), point] : series;
  }
  return [...series, point].slice(-SERIES_DURATION_MS / BUCKET_DURATION_MS);
}

/** Returns the points of the last 24 hours, ending with the latest reading. */
export function listMeasuredPoints({ series, latest }: SensorSeries, now: number): ChartPoint[] {
  const readings = latest && latest.at !== series.at(-1)?.at ? [...series, latest] : series;
  return readings.map(convertToChartPoint).filter(({ time }) => time >= now - SERIES_DURATION_MS);
}

/** Returns the current hour and the later ones, because a cached forecast also holds past hours. */
export function listForecastPoints(series: SeriesPoint[], now: number): ChartPoint[] {
  return series.map(convertToChartPoint).filter(({ time }) => time > now - HOUR_MS);
}

/** `points` must not be empty. */
export function findExtremes(points: ChartPoint[]): { low: ChartPoint; high: ChartPoint } {
  return {
    low: points.reduce((low, point) => (point.value < low.value ? point : low)),
    high: points.reduce((high, point) => (point.value > high.value ? point : high)),
  };
}

/** `points` must not be empty. */
export function findNearestPoint(points: ChartPoint[], time: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.time - time) < Math.abs(nearest.time - time) ? point : nearest,
  );
}

/** Returns the `slice` bounds of each run of `points` that are at most `maxGapMs` apart. */
export function findSegments(points: ChartPoint[], maxGapMs: number): [number, number][] {
  const startIndexes = points.flatMap(({ time }, index) =>
    time - (points[index - 1]?.time ?? -Infinity) > maxGapMs ? [index] : [],
  );
  return startIndexes.map((start, index) => [start, startIndexes[index + 1] ?? points.length]);
}
