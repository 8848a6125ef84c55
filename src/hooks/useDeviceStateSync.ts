import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { NetworkMonitor } from "../domain/dependencies/NetworkMonitor";

/** Reports connectivity and foreground state to TanStack Query, from which the app reads both. */
export function useDeviceStateSync(network: NetworkMonitor): void {
  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      // iOS reports "inactive" while a permission dialog covers the app.
      focusManager.setFocused(state !== "background"),
    );
    return () => subscription.remove();
  }, []);
}
