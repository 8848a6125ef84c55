import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushService } from "../domain/dependencies/PushService";
import { awaitOrNull } from "./awaitOrNull";

/** Matches `defaultChannel` in app.config.ts. */
const ALERT_CHANNEL_ID = "alerts";
const TOKEN_TIMEOUT_MS = 15_000;

export function createNativePush(): PushService {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      // Android 13 shows its permission prompt only after a channel exists.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
          name: "Worksite alerts",
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      if (!granted) return null;

      // Android rejects without google-services.json, and iOS does not settle while offline.
      const token = await awaitOrNull(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
      return token?.data ?? null;
    },

    onOpen(listener) {
      let lastNotificationId: string | undefined;

      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { identifier, content } = notification.request;
        // The response that launched the app can also arrive as an event.
        if (identifier === lastNotificationId) return;
        lastNotificationId = identifier;
        if (typeof content.data?.alertId === "string") listener(content.data.alertId);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    dismissNotifications: Notifications.dismissAllNotificationsAsync,
  };
}
