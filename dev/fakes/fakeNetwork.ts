import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import type { NetworkMonitor } from "../../src/domain/dependencies/NetworkMonitor";
import { createEmitter } from "./createEmitter";

interface FakeNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
  /** Returns an adapter that neither sends a request nor receives a response while offline. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  function assertOnline(config: InternalAxiosRequestConfig): void {
    if (!isOnline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  }

  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
    wrapAdapter: (adapter) => async (config) => {
      assertOnline(config);
      return adapter(config).finally(() => assertOnline(config));
    },
  };
}
