import { useQuery } from "@tanstack/react-query";
import {
  getForecast,
  listReadings,
  type LatestReading,
  type SensorSeries,
  type SiteResponse,
} from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";
import { appendReading } from "../domain/series";
import { MINUTE_MS } from "../utils/instants";
import { patchQueryData } from "./queryCache/cacheUpdates";
import type { LiveEventContext } from "./realtime/LiveEventContext";
import { SITES_QUERY_KEY } from "./siteService";

const FORECAST_REFETCH_INTERVAL_MS = 15 * MINUTE_MS;

export function getReadingsQueryKey(siteId: string) {
  return ["readings", siteId] as const;
}

export function useReadingsQuery(siteId: string) {
  const client = useApiClient();
  return useQuery({
    queryKey: getReadingsQueryKey(siteId),
    queryFn: async () => (await listReadings({ client, path: { site_id: siteId } })).data.items,
  });
}

export function useForecastQuery(siteId: string) {
  const client = useApiClient();
  return useQuery({
    queryKey: ["forecast", siteId],
    queryFn: async () => (await getForecast({ client, path: { site_id: siteId } })).data,
    refetchInterval: FORECAST_REFETCH_INTERVAL_MS,
  });
}

export function handleNewReading(reading: LatestReading, { queryClient }: LiveEventContext): void {
  patchQueryData<SiteResponse[]>(queryClient, SITES_QUERY_KEY, (sites) =>
    sites.map((site) => (site.id === reading.siteId ? addSiteReading(site, reading) : site)),
  );
  patchQueryData<SensorSeries[]>(queryClient, getReadingsQueryKey(reading.siteId), (sensors) =>
    sensors.map((sensor) =>
      sensor.sensorId === reading.sensorId && isNewerReading(reading, sensor.latest)
        ? { ...sensor, latest: reading, series: appendReading(sensor.series, reading) }
        : sensor,
    ),
  );
}

function addSiteReading(site: SiteResponse, reading: LatestReading): SiteResponse {
  const readings = new Map(site.latestReadings.map((latest) => [latest.sensorId, latest]));
  if (!isNewerReading(reading, readings.get(reading.sensorId))) return site;
  return { ...site, latestReadings: [...readings.set(reading.sensorId, reading).values()] };
}

function isNewerReading(reading: LatestReading, cached?: LatestReading | null): boolean {
  return !cached || Date.parse(reading.at) > Date.parse(cached.at);
}
