import { hashKey, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import type { AlertPayload } from "../../api/generated";
import { useSessionApi } from "../../api/SessionApiContext";
import { useDependencies } from "../../hooks/useDependencies";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createThrottledTask } from "../../utils/createThrottledTask";
import { refetchFailedQueries, refetchQueries } from "../queryCache/cacheUpdates";
import { ALL_QUERIES_KEY } from "./LiveEventContext";
import { handleLiveEvent } from "./liveEventHandlers";
import { openLiveSocket } from "./openLiveSocket";

const POLL_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 15_000;
const REFETCH_DELAY_MS = 250;

/** Keeps the query cache current: by live events, and by polling while the socket is down. */
export function useLiveEvents(onNewAlert: (alert: AlertPayload) => void): void {
  const api = useSessionApi();
  const { createSocket } = useDependencies();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const reportNewAlert = useEffectEvent(onNewAlert);

  useEffect(() => {
    if (!isOnline || !isForeground) return;

    const pendingKeys = new Map<string, QueryKey>();
    const refetchTask = createThrottledTask(() => {
      pendingKeys.forEach((queryKey) => void refetchQueries(queryClient, queryKey));
      pendingKeys.clear();
    }, REFETCH_DELAY_MS);
    function scheduleRefetch(queryKey: QueryKey): void {
      pendingKeys.set(hashKey(queryKey), queryKey);
      refetchTask.schedule();
    }

    const { socket, closeSocket } = openLiveSocket(api, createSocket);
    // The server does not replay the events from before a connection.
    socket.on("connect", () => scheduleRefetch(ALL_QUERIES_KEY));
    socket.onAny((name, payload) =>
      handleLiveEvent(name, payload, { queryClient, scheduleRefetch }),
    );
    socket.on("alert:new", (alert) => reportNewAlert(alert));
    const pollInterval = setInterval(() => {
      if (!socket.connected) scheduleRefetch(ALL_QUERIES_KEY);
    }, POLL_INTERVAL_MS);
    // An event is sent once, so a pin would keep its old status if the refetch after it failed.
    const retryInterval = setInterval(() => {
      if (socket.connected) void refetchFailedQueries(queryClient);
    }, RETRY_INTERVAL_MS);

    return () => {
      clearInterval(pollInterval);
      clearInterval(retryInterval);
      closeSocket();
      refetchTask.flush();
    };
  }, [api, createSocket, queryClient, isOnline, isForeground]);
}
