import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { buildAlert, buildPage } from "../../../tests/support/builders/coreBuilders";
import { createTestApp } from "../../../tests/support/renderApp";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Launches on an empty list, then adds an alert on the server without an event. */
async function launchWithMissedAlert() {
  const app = createTestApp();
  app.api.setResponse("GET /alerts", buildPage([]));
  await app.launchSignedIn("alerts");
  await screen.findByText("No alerts");
  app.api.setResponse("GET /alerts", buildPage([buildAlert({ message: "Missed alert" })]));
  return app;
}

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

function setAppState(state) {
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

test("polls every 60 seconds while the socket is down", async () => {
  const { socketServer } = await launchWithMissedAlert();
  await socketServer.setConnected(false);

  await advanceSeconds(61);

  expect(screen.getByText("Missed alert")).toBeOnTheScreen();
});

test("does not poll while the socket is connected", async () => {
  await launchWithMissedAlert();

  await advanceSeconds(61);

  expect(screen.getByText("No alerts")).toBeOnTheScreen();
});

test("refetches when the socket reconnects", async () => {
  const { socketServer } = await launchWithMissedAlert();

  await socketServer.setConnected(true);
  await advanceSeconds(1);

  expect(screen.getByText("Missed alert")).toBeOnTheScreen();
});

test("refetches on return to the foreground", async () => {
  await launchWithMissedAlert();

  await setAppState("background");
  await setAppState("active");
  await advanceSeconds(1);

  expect(screen.getByText("Missed alert")).toBeOnTheScreen();
});

test("repeats a failed refetch while the socket stays connected", async () => {
  const { api, socketServer } = await launchWithMissedAlert();
  api.setHandler("GET /alerts", () => "connectionError");
  await socketServer.setConnected(true);
  await advanceSeconds(1);
  api.setResponse("GET /alerts", buildPage([buildAlert({ message: "Missed alert" })]));

  await advanceSeconds(16);

  expect(screen.getByText("Missed alert")).toBeOnTheScreen();
});

test("a live event does not hide that the list failed to refresh", async () => {
  const { api, socketServer } = await launchWithMissedAlert();
  api.setError("GET /alerts", 500);
  await socketServer.setConnected(true);
  await advanceSeconds(1);

  await socketServer.emitEvent("alert:new", buildAlert());
  await advanceSeconds(1);

  expect(screen.getByText(/^Couldn’t refresh/)).toBeOnTheScreen();
});
