import { useEffect } from "react";
import { useDependencies } from "../hooks/useDependencies";
import { useIsForeground } from "../hooks/useIsForeground";
import { useIsOnline } from "../hooks/useIsOnline";
import { sendQueuedRevocations } from "./revocationQueue";

/** Sends queued revocations at start, on reconnect and on return to the foreground. */
export function useRevocationSender(): void {
  const dependencies = useDependencies();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isOnline && isForeground) void sendQueuedRevocations(dependencies);
  }, [dependencies, isOnline, isForeground]);
}
