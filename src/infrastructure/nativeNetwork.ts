import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { NetworkMonitor } from "../domain/dependencies/NetworkMonitor";

export const nativeNetwork: NetworkMonitor = {
  subscribe(listener) {
    let revision = 0;

    // isInternetReachable is ignored: the server may be on a site network without internet access.
    function reportState({ isConnected }: NetworkState): void {
      revision += 1;
      listener(isConnected !== false);
    }

    async function readState(): Promise<void> {
      const startRevision = revision;
      const state = await getNetworkStateAsync();
      if (revision === startRevision) reportState(state);
    }

    const networkSubscription = addNetworkStateListener(reportState);
    // A suspended app receives no network events.
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void readState();
    });
    void readState();

    return () => {
      revision += 1;
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
