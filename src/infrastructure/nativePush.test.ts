import * as Notifications from "expo-notifications";
import { createNativePush } from "./nativePush";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function buildResponse(data) {
  return { notification: { request: { identifier: "notification-1", content: { data } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function setLaunchResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
}

function collectOpenedAlertIds() {
  const alertIds = [];
  createNativePush().onOpen((alertId) => alertIds.push(alertId));
  return alertIds;
}

beforeEach(() => {
  jest.useFakeTimers();
  setLaunchResponse(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLaunchResponse(null));
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "device-token" });
});

describe("register", () => {
  test("returns the device token", async () => {
    expect(await createNativePush().register()).toBe("device-token");
  });

  test("returns null when permission is denied", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createNativePush().register()).toBeNull();
  });

  test("returns null when the build has no push configuration", async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("No FirebaseApp."));

    expect(await createNativePush().register()).toBeNull();
  });

  test("returns null when the token request never settles", async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const registration = createNativePush().register();
    await jest.runAllTimersAsync();

    expect(await registration).toBeNull();
  });
});

describe("onOpen", () => {
  test("reports a notification that is opened while the app runs", () => {
    const alertIds = collectOpenedAlertIds();

    emitResponse(buildResponse({ alertId: "alert-1" }));

    expect(alertIds).toEqual(["alert-1"]);
  });

  test("reports the launch notification to the first subscriber only", () => {
    setLaunchResponse(buildResponse({ alertId: "alert-1" }));

    expect([collectOpenedAlertIds(), collectOpenedAlertIds()]).toEqual([["alert-1"], []]);
  });

  test("reports the launch notification once when it also arrives as an event", () => {
    setLaunchResponse(buildResponse({ alertId: "alert-1" }));
    const alertIds = collectOpenedAlertIds();

    emitResponse(buildResponse({ alertId: "alert-1" }));

    expect(alertIds).toEqual(["alert-1"]);
  });

  test("ignores a notification without an alertId", () => {
    const alertIds = collectOpenedAlertIds();

    emitResponse(buildResponse(null));

    expect(alertIds).toEqual([]);
  });
});
