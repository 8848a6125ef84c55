import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildPage, buildProfile } from "../../../tests/support/builders/coreBuilders";
import {
  createTestApp,
  pressControl,
  restartApp,
  setOnline,
} from "../../../tests/support/renderApp";
import { MINUTE_MS } from "../../utils/instants";

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
});
afterEach(() => jest.useRealTimers());

/** `serverProfile` follows the app's `PATCH /me` requests. */
async function launchProfile({ shareLocation }) {
  const app = createTestApp({ user: buildProfile({ shareLocation }) });
  const serverProfile = { ...app.user };
  app.api.setResponse("GET /me", serverProfile);
  app.api.setHandler("PATCH /me", ({ body }) => ({ body: Object.assign(serverProfile, body) }));
  app.api.setResponse("PUT /me/location");
  app.api.setResponse("GET /me/documents", buildPage([]));
  await app.launchSignedIn("profile");
  await findSwitch({ checked: shareLocation });
  const countPositions = () => app.api.listRequests("PUT /me/location").length;
  return { ...app, serverProfile, countPositions };
}

const findSwitch = (state) => screen.findByRole("switch", { name: "Location sharing", ...state });
const toggleSwitch = () => pressControl("Location sharing", "switch");
const advanceMinutes = (count) => act(() => jest.advanceTimersByTimeAsync(count * MINUTE_MS));
const setForeground = (isForeground) => act(async () => focusManager.setFocused(isForeground));

test("sends no position while sharing is off", async () => {
  const app = await launchProfile({ shareLocation: false });

  await advanceMinutes(6);

  expect(app.countPositions()).toBe(0);
});

test("sends the position once sharing is turned on", async () => {
  const app = await launchProfile({ shareLocation: false });
  app.dependencies.location.setPosition({ lat: 60, lng: 25 });

  await toggleSwitch();
  await advanceMinutes(1);

  expect(app.api.listRequests("PUT /me/location")).toMatchObject([{ body: { lat: 60, lng: 25 } }]);
});

test("sends one position every 5 minutes", async () => {
  const app = await launchProfile({ shareLocation: true });

  await advanceMinutes(4.9);
  expect(app.countPositions()).toBe(1);
  await advanceMinutes(1);
  expect(app.countPositions()).toBe(2);
});

test("keeps the 5-minute limit across a restart", async () => {
  const app = await launchProfile({ shareLocation: true });
  await advanceMinutes(1);

  await restartApp(app.dependencies, "profile");
  await advanceMinutes(3);

  expect(app.countPositions()).toBe(1);
});

test("sends no position in the background", async () => {
  const app = await launchProfile({ shareLocation: true });

  await setForeground(false);
  await advanceMinutes(11);

  expect(app.countPositions()).toBe(1);
});

test("drops a position that arrives after sharing is turned off", async () => {
  const app = await launchProfile({ shareLocation: true });
  let reportPosition;
  app.dependencies.location.getPosition = () =>
    new Promise((resolve) => (reportPosition = resolve));
  await advanceMinutes(6);

  await toggleSwitch();
  await act(async () => reportPosition({ lat: 60, lng: 25 }));

  expect(app.countPositions()).toBe(1);
});

test("sends an offline opt-out, and no position, after a restart and reconnect", async () => {
  const app = await launchProfile({ shareLocation: true });
  await setOnline(app.dependencies, false);
  await toggleSwitch();
  await advanceMinutes(6);

  await restartApp(app.dependencies, "profile");
  await setOnline(app.dependencies, true);
  await advanceMinutes(1);

  expect(app.serverProfile.shareLocation).toBe(false);
  expect(app.countPositions()).toBe(1);
});

test("stays off when it is turned on offline", async () => {
  const app = await launchProfile({ shareLocation: false });
  await setOnline(app.dependencies, false);

  await toggleSwitch();

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  expect(await findSwitch({ checked: false })).toBeOnTheScreen();
});

test("turns off on the phone and the server when the permission is revoked", async () => {
  const app = await launchProfile({ shareLocation: true });
  await setForeground(false);
  app.dependencies.permissions.location.setStatus("blocked");

  await setForeground(true);

  expect(await findSwitch({ checked: false })).toBeOnTheScreen();
  expect(screen.getByText(/^Location sharing is off because/)).toBeOnTheScreen();
  expect(app.serverProfile.shareLocation).toBe(false);
});

test("offers Settings until the permission is granted there", async () => {
  const { dependencies } = await launchProfile({ shareLocation: false });
  dependencies.permissions.location.setStatus("blocked");
  await toggleSwitch();

  await pressControl("Open Settings");
  await setForeground(false);
  dependencies.permissions.location.setStatus("granted");
  await setForeground(true);

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByText("Location permission is needed")).not.toBeOnTheScreen();
});

test("follows an opt-out from another phone", async () => {
  const app = await launchProfile({ shareLocation: true });
  app.serverProfile.shareLocation = false;
  app.api.setError("PUT /me/location", 409, "location_sharing_off");

  await advanceMinutes(6);

  expect(await findSwitch({ checked: false })).toBeOnTheScreen();
});
