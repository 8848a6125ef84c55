import {
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import {
  acknowledgeAlert,
  countUnreadAlerts,
  getAlert,
  listAlerts,
  markAlertRead,
  markAllAlertsRead,
  resolveAlert,
  type AlertResponse,
  type SiteResponse,
} from "../api/generated";
import type { Client } from "../api/generated/client";
import { useApiClient } from "../api/SessionApiContext";
import {
  ALERT_DETAILS_QUERY_KEY,
  ALERT_LISTS_QUERY_KEY,
  ALERTS_QUERY_KEY,
  hasFilters,
  matchesFilters,
  patchAlert,
  UNREAD_COUNT_QUERY_KEY,
  type AlertFilters,
} from "./alertCache";
import { useCurrentUser } from "./CurrentUserProvider";
import { patchQueryData } from "./queryCache/cacheUpdates";
import { createPagedQueryOptions, getInitialSubsetOptions } from "./queryCache/pagedQueries";
import { useDetailQuery } from "./queryCache/useDetailQuery";
import { SITES_QUERY_KEY, useSitesQuery } from "./siteService";

function createAlertsQueryOptions(client: Client, filters: AlertFilters) {
  return createPagedQueryOptions([...ALERT_LISTS_QUERY_KEY, filters], (cursor) =>
    listAlerts({ client, query: { ...filters, cursor } }),
  );
}

export function useAlertsQuery(filters: AlertFilters) {
  const queryClient = useQueryClient();
  const isMatch = (alert: AlertResponse) => matchesFilters(alert, filters);
  return useInfiniteQuery({
    ...createAlertsQueryOptions(useApiClient(), filters),
    ...(hasFilters(filters) &&
      getInitialSubsetOptions(queryClient, [...ALERT_LISTS_QUERY_KEY, {}], isMatch)),
  });
}

/** Keeps the newest alerts cached, starting once the map has its sites. */
export function useAlertsPrefetch(): void {
  const hasSites = useSitesQuery().data !== undefined;
  useInfiniteQuery({ ...createAlertsQueryOptions(useApiClient(), {}), enabled: hasSites });
}

/** Starts from the unfiltered list if that holds all of the site's open alerts. */
export function useOpenAlertsQuery(site: SiteResponse) {
  const filters = { siteId: site.id, unresolved: true };
  const items = useAlertsQuery({}).data?.filter((alert) => matchesFilters(alert, filters)) ?? [];
  return useInfiniteQuery({
    ...createAlertsQueryOptions(useApiClient(), filters),
    placeholderData:
      items.length === site.openAlertCount
        ? { pages: [{ items, nextCursor: null }], pageParams: [null] }
        : undefined,
  });
}

export function useAlertQuery(alertId: string) {
  const client = useApiClient();
  return useDetailQuery({
    id: alertId,
    detailsKey: ALERT_DETAILS_QUERY_KEY,
    listsKey: ALERT_LISTS_QUERY_KEY,
    fetchItem: () => getAlert({ client, path: { alert_id: alertId } }),
  });
}

export function useUnreadAlertCountQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: async () => (await countUnreadAlerts({ client })).data.count,
  });
}

export function useMarkAlertReadMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const showAsRead = (alertId: string) =>
    patchAlert(queryClient, alertId, { readBy: { [user.id]: true } });
  return useMutation({
    mutationFn: (alertId: string) => markAlertRead({ client, path: { alert_id: alertId } }),
    // An alert that is read offline is reported on reconnect.
    networkMode: "online",
    onMutate(alertId) {
      showAsRead(alertId);
      if (onlineManager.isOnline()) return;
      patchQueryData<number>(queryClient, UNREAD_COUNT_QUERY_KEY, (count) =>
        Math.max(count - 1, 0),
      );
    },
    onSuccess(_, alertId) {
      showAsRead(alertId);
      void queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_QUERY_KEY });
    },
  });
}

export function useMarkAllAlertsReadMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => markAllAlertsRead({ client }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  });
}

export function useAcknowledgeAlertMutation(alertId: string) {
  const client = useApiClient();
  return useAlertStateMutation<void>(() =>
    acknowledgeAlert({ client, path: { alert_id: alertId } }),
  );
}

export function useResolveAlertMutation(alertId: string) {
  const client = useApiClient();
  return useAlertStateMutation((note: string) =>
    resolveAlert({ client, path: { alert_id: alertId }, body: { note } }),
  );
}

function useAlertStateMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: AlertResponse }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: ({ data: alert }) => patchAlert(queryClient, alert.id, alert),
    // Also after a failure: a conflict means that someone else changed the alert.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: SITES_QUERY_KEY });
    },
  });
}
