import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 20_000;

/** Returns the time in epoch milliseconds, and renders again as it passes. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    // Timers do not run in the background.
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, []);
  return currentTime;
}
