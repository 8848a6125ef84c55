export interface NetworkMonitor {
  /** Reports the current state, then every change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
