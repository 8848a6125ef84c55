import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildAlert, buildPage, buildProfile } from "../../tests/support/builders/coreBuilders";
import {
  createTestApp,
  enterText,
  pressControl,
  restartApp,
  setOnline,
} from "../../tests/support/renderApp";
import { signOut } from "../../tests/support/signOut";

const PRIVATE_PAGE = buildPage([buildAlert({ message: "Private to the first user" })]);

async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test("an expired session returns to Sign-in with an explanation", async () => {
  const { api, launchSignedIn } = createTestApp();
  api.setError("GET /me", 401, "invalid_token");
  api.setError("POST /auth/refresh", 401, "invalid_token");

  await launchSignedIn();

  expect(await screen.findByText(/^Please sign in again/)).toBeOnTheScreen();
});

test("sign-out removes cached data from storage", async () => {
  const { api, launchSignedIn } = createTestApp();
  api.setResponse("GET /alerts", PRIVATE_PAGE);
  await launchSignedIn();
  await waitFor(async () => expect(await readAsyncStorage()).toContain("Private"));

  await signOut();

  await waitFor(async () => expect(await readAsyncStorage()).not.toContain("Private"));
});

test("the next user sees and stores nothing from a request in flight at sign-out", async () => {
  const { api, launchSignedIn } = createTestApp();
  const pendingResponses = [];
  api.setHandler("GET /alerts", ({ authorization }) =>
    authorization === "Bearer access-1"
      ? new Promise((resolve) => pendingResponses.push(resolve))
      : { body: buildPage([]) },
  );
  api.setResponse("POST /auth/start");
  api.setResponse("POST /auth/verify", {
    accessToken: "b",
    refreshToken: "b",
    user: buildProfile(),
  });
  await launchSignedIn("alerts");
  await signOut();
  await enterText("Work email", "second@example.com");
  await pressControl("Send code");
  await enterText("Six-digit code", "123456");
  await pressControl("Alerts", "tab");

  await act(async () => pendingResponses[0]({ body: PRIVATE_PAGE }));

  expect(await screen.findByText("No alerts")).toBeOnTheScreen();
  await screen.unmountAsync();
  expect(await readAsyncStorage()).not.toContain("Private");
});

test("an offline sign-out is revoked on reconnect, after a restart too", async () => {
  const { api, dependencies, launchSignedIn } = createTestApp();
  api.setResponse("POST /auth/sign-out");
  await launchSignedIn();
  await setOnline(dependencies, false);
  await signOut();
  await restartApp(dependencies);

  await setOnline(dependencies, true);

  await waitFor(() =>
    expect(api.listRequests("POST /auth/sign-out")).toMatchObject([
      { body: { refreshToken: "refresh-1" } },
    ]),
  );
});

test("sign-out hides the toast of the user's alert", async () => {
  const { socketServer, launchSignedIn } = createTestApp();
  await launchSignedIn("profile");
  await pressControl("Sign out");
  await screen.findByText("Sign out?");
  await socketServer.emitEvent("alert:new", buildAlert({ message: "Gas leak" }));

  await pressControl("Sign out now");

  expect(screen.queryByText(/Gas leak/)).not.toBeOnTheScreen();
});

test("sign-out dismisses the delivered notifications", async () => {
  const { dependencies, launchSignedIn } = createTestApp();
  jest.spyOn(dependencies.push, "dismissNotifications");
  await launchSignedIn();

  await signOut();

  expect(dependencies.push.dismissNotifications).toHaveBeenCalledTimes(1);
});
