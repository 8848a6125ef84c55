import type { QueryClient, QueryKey } from "@tanstack/react-query";

export const ALL_QUERIES_KEY: QueryKey = [];

export type LiveEventContext = {
  queryClient: QueryClient;
  /** Refetches the queries under `queryKey` shortly, once for a burst of events. */
  scheduleRefetch: (queryKey: QueryKey) => void;
};
