import type { QueryClient } from "@tanstack/react-query";
import type { AlertPayload, AlertResponse, AlertState, Severity } from "../api/generated";
import { patchQueryData } from "./queryCache/cacheUpdates";
import {
  findCachedLists,
  hasPagedItem,
  prependPagedItem,
  updatePagedItems,
} from "./queryCache/pagedQueries";
import type { LiveEventContext } from "./realtime/LiveEventContext";
import { SITES_QUERY_KEY } from "./siteService";

export type AlertFilters = {
  siteId?: string;
  severity?: Severity;
  state?: AlertState;
  unresolved?: boolean;
};

export const ALERTS_QUERY_KEY = ["alerts"] as const;
/** Followed by the `AlertFilters`. */
export const ALERT_LISTS_QUERY_KEY = [...ALERTS_QUERY_KEY, "list"] as const;
/** Followed by the alert's id. */
export const ALERT_DETAILS_QUERY_KEY = [...ALERTS_QUERY_KEY, "detail"] as const;
export const UNREAD_COUNT_QUERY_KEY = [...ALERTS_QUERY_KEY, "unreadCount"] as const;

/** Merges `changes` into every cached copy of one alert. Other rows keep their identity. */
export function patchAlert(
  queryClient: QueryClient,
  alertId: string,
  changes: Partial<AlertResponse>,
): void {
  const applyChanges = (alert: AlertResponse) =>
    alert.id === alertId ? { ...alert, ...changes } : alert;
  updatePagedItems(queryClient, ALERT_LISTS_QUERY_KEY, applyChanges);
  patchQueryData(queryClient, [...ALERT_DETAILS_QUERY_KEY, alertId], applyChanges);
}

export function handleNewAlert(alert: AlertPayload, context: LiveEventContext): void {
  const { queryClient, scheduleRefetch } = context;
  const row: AlertResponse = { ...alert, readBy: {}, allowedActions: [] };
  const lists = findCachedLists<AlertFilters>(queryClient, ALERT_LISTS_QUERY_KEY);
  for (const { listKey, filters, isFetching } of lists) {
    if (!matchesFilters(alert, filters)) continue;
    prependPagedItem(queryClient, listKey, row);
    if (isFetching) scheduleRefetch(listKey);
  }
  scheduleRefetch(UNREAD_COUNT_QUERY_KEY);
  scheduleRefetch(SITES_QUERY_KEY);
}

export function handleUpdatedAlert(alert: AlertPayload, context: LiveEventContext): void {
  const { queryClient, scheduleRefetch } = context;
  patchAlert(queryClient, alert.id, alert);
  const lists = findCachedLists<AlertFilters>(queryClient, ALERT_LISTS_QUERY_KEY);
  for (const { listKey, filters, isFetching } of lists) {
    const hasEnteredOrLeft =
      (filters.state || filters.unresolved) &&
      matchesFilters(alert, filters) !== hasPagedItem(queryClient, listKey, alert.id);
    if (hasEnteredOrLeft || isFetching) scheduleRefetch(listKey);
  }
  scheduleRefetch([...ALERT_DETAILS_QUERY_KEY, alert.id]);
  scheduleRefetch(SITES_QUERY_KEY);
}

export function hasFilters(filters: AlertFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function matchesFilters(alert: AlertPayload, filters: AlertFilters): boolean {
  return (
    (!filters.siteId || filters.siteId === alert.siteId) &&
    (!filters.severity || filters.severity === alert.severity) &&
    (!filters.state || filters.state === alert.state) &&
    (!filters.unresolved || alert.state !== "resolved")
  );
}
