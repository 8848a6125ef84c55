export interface PushService {
  /** Resolves to the device's push token, or to null if permission or a push set-up is missing. */
  register(): Promise<string | null>;
  /**
   * Reports each opened alert notification, including the one that launched the app.
   * Returns a function that unsubscribes.
   */
  onOpen(listener: (alertId: string) => void): () => void;
  /** Removes delivered notifications from the lock screen and the notification list. */
  dismissNotifications(): Promise<void>;
}
