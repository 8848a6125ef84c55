import { keepPreviousData, onlineManager } from "@tanstack/react-query";
import { MINUTE_MS } from "../../utils/instants";

/** For results of typed or scanned text, which would otherwise fill memory and storage. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 5 * MINUTE_MS, meta: { isTransient: true } };

/** Keeps the previous results on screen while those of `search` load. */
export function getSearchQueryOptions(search: string | undefined) {
  if (!search) return {};
  // Offline, the previous results would remain and pass for those of `search`.
  const placeholderData = onlineManager.isOnline() ? keepPreviousData : undefined;
  return { ...TRANSIENT_QUERY_OPTIONS, placeholderData };
}
