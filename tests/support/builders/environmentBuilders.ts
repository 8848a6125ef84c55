import { randomUUID } from "node:crypto";
import type { LatestReading, MetricForecast, SensorSeries } from "../../../src/api/generated";
import { HOUR_MS } from "../../../src/utils/instants";

export function buildReading(overrides: Partial<LatestReading> = {}): LatestReading {
  return {
    sensorId: randomUUID(),
    siteId: randomUUID(),
    name: "Tower crane",
    metric: "wind",
    unit: "m/s",
    value: 4.2,
    at: new Date().toISOString(),
    level: "normal",
    ...overrides,
  };
}

/** Builds the sensor whose only reading is `latest`. */
export function buildSensorSeries(latest: LatestReading): SensorSeries {
  const { sensorId, name, metric, unit, at, value } = latest;
  const thresholds = { warningThreshold: 9, criticalThreshold: 12.5 };
  return { sensorId, name, metric, unit, ...thresholds, latest, series: [{ at, value }] };
}

/** `values` are hourly, starting now. */
export function buildMetricForecast(
  values: number[],
  overrides: Partial<MetricForecast> = {},
): MetricForecast {
  const series = values.map((value, index) => ({
    at: new Date(Date.now() + index * HOUR_MS).toISOString(),
    value,
  }));
  return { metric: "temp", unit: "°C", series, ...overrides };
}
