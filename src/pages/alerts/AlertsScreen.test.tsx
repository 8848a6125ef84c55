import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import {
  buildAlert,
  buildAlertPayload,
  buildPage,
} from "../../../tests/support/builders/coreBuilders";
import { createTestApp, pressControl, setOnline } from "../../../tests/support/renderApp";
import * as instants from "../../utils/instants";

async function launchWithAlerts(alerts, app = createTestApp()) {
  app.api.setHandler("GET /alerts", ({ query }) => ({
    body: buildPage(alerts.filter(({ severity }) => (query.severity ?? severity) === severity)),
  }));
  await app.launchSignedIn("alerts");
  await screen.findByText(alerts[0]?.message ?? "No alerts");
  return app;
}

async function selectSeverity(label) {
  await pressControl("Severity: All severities");
  await pressControl(label, "radio");
}

test("shows unread alerts in bold", async () => {
  const app = createTestApp();
  const readAlert = buildAlert({ message: "Seen", readBy: { [app.user.id]: true } });

  await launchWithAlerts([buildAlert({ message: "Unseen" }), readAlert], app);

  expect(screen.getByText("Unseen")).toHaveStyle({ fontWeight: "800" });
  expect(screen.getByText("Seen")).toHaveStyle({ fontWeight: "500" });
});

test("lists alerts when Retry succeeds after a 500 response", async () => {
  const { api, launchSignedIn } = createTestApp();
  api.setError("GET /alerts", 500);
  await launchSignedIn("alerts");
  await screen.findByText("Couldn’t load alerts");

  api.setResponse("GET /alerts", buildPage([buildAlert({ message: "Gas leak" })]));
  await pressControl("Retry");

  expect(await screen.findByText("Gas leak")).toBeOnTheScreen();
});

test("needs a connection when nothing is cached", async () => {
  const { dependencies, launchSignedIn } = createTestApp();
  await setOnline(dependencies, false);

  await launchSignedIn("alerts");

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
});

test("filters by severity", async () => {
  await launchWithAlerts([
    buildAlert({ message: "Gate left open", severity: "info" }),
    buildAlert({ message: "Gas leak", severity: "critical" }),
  ]);

  await selectSeverity("Critical");

  expect(await screen.findByText("Gas leak")).toBeOnTheScreen();
  expect(screen.queryByText("Gate left open")).not.toBeOnTheScreen();
});

test("Clear filters restores the list", async () => {
  await launchWithAlerts([buildAlert({ message: "Gate left open", severity: "info" })]);
  await selectSeverity("Critical");

  await pressControl("Clear filters");

  expect(await screen.findByText("Gate left open")).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  const { api, launchSignedIn } = createTestApp();
  const firstPage = buildPage([buildAlert()], "page-2");
  const secondPage = buildPage([buildAlert({ message: "Older alert" })]);
  api.setHandler("GET /alerts", ({ query }) => ({ body: query.cursor ? secondPage : firstPage }));

  await launchSignedIn("alerts");

  expect(await screen.findByText("Older alert")).toBeOnTheScreen();
});

test("adds a live alert from its event alone", async () => {
  const { socketServer } = await launchWithAlerts([]);

  await socketServer.emitEvent("alert:new", buildAlertPayload({ message: "Gas leak" }));

  expect(await screen.findByText("Gas leak")).toBeOnTheScreen();
});

test("Mark all as read clears the tab's badge", async () => {
  const { api, launchSignedIn } = createTestApp();
  api.setResponse("GET /alerts/unread-count", { count: 3 });
  api.setResponse("POST /alerts/read-all");
  await launchSignedIn("alerts");
  const tab = await screen.findByRole("tab", { name: "Alerts, 3 unread" });

  api.setResponse("GET /alerts/unread-count", { count: 0 });
  await pressControl("Mark all as read");

  await waitFor(() => expect(tab).toHaveAccessibleName("Alerts"));
});

test("filters the cached list while offline", async () => {
  const { dependencies } = await launchWithAlerts([
    buildAlert({ message: "Gate left open", severity: "info" }),
    buildAlert({ message: "Gas leak", severity: "critical" }),
  ]);
  await setOnline(dependencies, false);

  await selectSeverity("Critical");

  expect(await screen.findByText("Gas leak")).toBeOnTheScreen();
  expect(screen.queryByText("Gate left open")).not.toBeOnTheScreen();
});

test("reading an alert offline lowers the tab's badge", async () => {
  const app = createTestApp();
  app.api.setResponse("GET /alerts/unread-count", { count: 3 });
  await launchWithAlerts([buildAlert({ message: "Gas leak" })], app);
  await setOnline(app.dependencies, false);

  await pressControl(/Gas leak/);
  await pressControl("Back");

  expect(await screen.findByRole("tab", { name: "Alerts, 2 unread" })).toBeOnTheScreen();
});

test("pull to refresh does not spin while offline", async () => {
  const { dependencies } = await launchWithAlerts([buildAlert()]);
  await setOnline(dependencies, false);

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

describe("with 1,000 alerts loaded", () => {
  const alerts = Array.from({ length: 1000 }, (_, index) =>
    buildAlert({
      message: `Alert ${index}`,
      createdAt: new Date(Date.now() - index).toISOString(),
    }),
  );

  afterEach(() => jest.mocked(instants.formatTime).mockRestore());

  /** Each render of a card formats its alert's `createdAt` once. */
  async function listRenderedTimes(eventName, payload) {
    const { socketServer } = await launchWithAlerts(alerts);
    // The list mounts the rows below the viewport in a later frame.
    await screen.findByText("Alert 20");
    const renderSpy = jest.spyOn(instants, "formatTime");
    await socketServer.emitEvent(eventName, payload);
    await screen.findByText(payload.message);
    return renderSpy.mock.calls.map(([createdAt]) => createdAt);
  }

  test("an updated alert renders only its own card again", async () => {
    const alert = { ...alerts[1], message: "Changed" };

    expect(await listRenderedTimes("alert:updated", alert)).toEqual([alert.createdAt]);
  });

  test("a new alert renders only its own card", async () => {
    const alert = buildAlertPayload({ message: "Gas leak" });

    expect(await listRenderedTimes("alert:new", alert)).toEqual([alert.createdAt]);
  });
});
