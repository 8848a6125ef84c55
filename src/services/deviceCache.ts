import type { QueryClient } from "@tanstack/react-query";
import type { DevicePayload, DeviceResponse, DeviceStatus } from "../api/generated";
import { patchQueryData } from "./queryCache/cacheUpdates";
import { hasPagedItem, updatePagedItems } from "./queryCache/pagedQueries";
import type { LiveEventContext } from "./realtime/LiveEventContext";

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
  const lists = queryClient.getQueryCache().findAll({ queryKey: DEVICE_LISTS_QUERY_KEY });
  for (const { queryKey, state } of lists) {
    const { status, ...otherFilters } = queryKey.at(-1) as DeviceFilters;
    const hasEnteredOrLeft =
      (!status || status === device.status) !== hasPagedItem(queryClient, queryKey, device.id);
    // Only the server can evaluate the other filters, and their lists are short.
    const hasOtherFilter = Object.values(otherFilters).some(Boolean);
    if (hasEnteredOrLeft || hasOtherFilter || state.fetchStatus === "fetching") {
      scheduleRefetch(queryKey);
    }
  }
  scheduleRefetch([...DEVICE_DETAILS_QUERY_KEY, device.id]);
  scheduleRefetch(DEVICE_COUNTS_QUERY_KEY);
}
