import type { QueryClient } from "@tanstack/react-query";
import type { DevicePayload, DeviceResponse, DeviceStatus } from "../api/generated";
import { patchQueryData } from "./queryCache/cacheUpdates";
import { findCachedLists, hasPagedItem, updatePagedItems } from "./queryCache/pagedQueries";
import type { LiveEventContext } from "./realtime/LiveEventContext";
import { STATISTICS_QUERY_KEY } from "./statisticsService";

export type DeviceFilters = {
  search?: string;
  status?: DeviceStatus;
  holderId?: string;
  assetTag?: string;
  siteId?: string;
};

/** Includes the handover requests, which change together with their devices. */
export const DEVICES_QUERY_KEY = ["devices"] as const;
/** Followed by the `DeviceFilters`. */
export const DEVICE_LISTS_QUERY_KEY = [...DEVICES_QUERY_KEY, "list"] as const;
/** Followed by the device's id. */
export const DEVICE_DETAILS_QUERY_KEY = [...DEVICES_QUERY_KEY, "detail"] as const;
export const DEVICE_COUNTS_QUERY_KEY = [...DEVICES_QUERY_KEY, "counts"] as const;

/** Merges `changes` into every cached copy of one device. Other rows keep their identity. */
export function patchDevice(queryClient: QueryClient, changes: DevicePayload): void {
  function applyChanges(device: DeviceResponse): DeviceResponse {
    if (device.id !== changes.id) return device;
    // A live event lacks `allowedActions`, which depend on the status and the holder.
    const hasSameCustody = device.status === changes.status && device.holderId === changes.holderId;
    return { ...device, allowedActions: hasSameCustody ? device.allowedActions : [], ...changes };
  }
  updatePagedItems(queryClient, DEVICE_LISTS_QUERY_KEY, applyChanges);
  patchQueryData(queryClient, [...DEVICE_DETAILS_QUERY_KEY, changes.id], applyChanges);
}

export function handleUpdatedDevice(device: DevicePayload, context: LiveEventContext): void {
  const { queryClient, scheduleRefetch } = context;
  patchDevice(queryClient, device);
  const lists = findCachedLists<DeviceFilters>(queryClient, DEVICE_LISTS_QUERY_KEY);
  for (const { listKey, filters, isFetching } of lists) {
    const isListed = hasPagedItem(queryClient, listKey, device.id);
    if (isFetching || canChangeMembership(device, filters, isListed)) scheduleRefetch(listKey);
  }
  scheduleRefetch([...DEVICE_DETAILS_QUERY_KEY, device.id]);
  scheduleRefetch(DEVICE_COUNTS_QUERY_KEY);
  scheduleRefetch(STATISTICS_QUERY_KEY);
}

/** Whether `device` may have entered or left the list that has `filters`. */
function canChangeMembership(
  device: DevicePayload,
  filters: DeviceFilters,
  isListed: boolean,
): boolean {
  const { status, ...otherFilters } = filters;
  // Only the server can evaluate the other filters, and their lists are short.
  if (Object.values(otherFilters).some(Boolean)) return true;
  if (status) return (status === device.status) !== isListed;
  // A device that has been issued is not new, so it is on a page that is not loaded.
  return !isListed && !device.everIssued;
}
