import { useEffect, useEffectEvent } from "react";
import { useIsForeground } from "../../hooks/useIsForeground";

const RUN_INTERVAL_MS = 30_000;

/**
 * Runs `task` repeatedly while `isEnabled` is true and the app is in the foreground, and aborts its
 * signal when either ends. The next run is the retry of a run that rejects.
 */
export function useForegroundTask(
  isEnabled: boolean,
  task: (signal: AbortSignal) => Promise<unknown>,
): void {
  const isActive = useIsForeground() && isEnabled;
  const runTask = useEffectEvent(task);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    let timeout: ReturnType<typeof setTimeout> | undefined;

    async function runAndReschedule(): Promise<void> {
      await Promise.allSettled([runTask(controller.signal)]);
      if (!controller.signal.aborted) timeout = setTimeout(runAndReschedule, RUN_INTERVAL_MS);
    }

    void runAndReschedule();
    return () => {
      controller.abort();
      clearTimeout(timeout);
    };
  }, [isActive]);
}
