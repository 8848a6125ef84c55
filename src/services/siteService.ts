import { queryOptions, useQuery } from "@tanstack/react-query";
import { listSites, type SiteResponse } from "../api/generated";
import type { Client } from "../api/generated/client";
import { useApiClient } from "../api/SessionApiContext";

/** Holds a `SiteResponse[]`, the one cached copy of every assigned site. */
export const SITES_QUERY_KEY = ["sites"] as const;

function createSitesQueryOptions(client: Client) {
  return queryOptions({
    queryKey: SITES_QUERY_KEY,
    queryFn: async () => (await listSites({ client })).data.items,
  });
}

export function useSitesQuery() {
  return useQuery(createSitesQueryOptions(useApiClient()));
}

/** `data` is null if the site is not assigned to the user. */
export function useSiteQuery(siteId: string) {
  return useQuery({
    ...createSitesQueryOptions(useApiClient()),
    select: (sites) => sites.find((site) => site.id === siteId) ?? null,
  });
}

export type SiteLocation = Pick<SiteResponse, "id" | "name" | "status" | "lat" | "lng">;

function selectSiteLocations(sites: SiteResponse[]): SiteLocation[] {
  return sites.map(({ id, name, status, lat, lng }) => ({ id, name, status, lat, lng }));
}

/** `data` keeps its identity when only other fields change, such as the latest readings. */
export function useSiteLocationsQuery() {
  return useQuery({ ...createSitesQueryOptions(useApiClient()), select: selectSiteLocations });
}
