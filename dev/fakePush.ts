import type { PushService } from "../src/domain/dependencies/PushService";
import { createEmitter } from "./fakes/createEmitter";

export const FAKE_PUSH_TOKEN = "fake-push-token";

interface FakePush extends PushService {
  /** Opens a notification. Without a listener it is kept, like the one that launches the app. */
  emitOpen(alertId: string): void;
}

export function createFakePush(): FakePush {
  const openEvents = createEmitter<string>();
  const undeliveredAlertIds: string[] = [];

  return {
    register: async () => FAKE_PUSH_TOKEN,
    dismissNotifications: async () => {},
    onOpen(listener) {
      const unsubscribe = openEvents.subscribe(listener);
      undeliveredAlertIds.splice(0).forEach(openEvents.emit);
      return unsubscribe;
    },
    emitOpen(alertId) {
      if (openEvents.hasListeners()) openEvents.emit(alertId);
      else undeliveredAlertIds.push(alertId);
    },
  };
}
