import { screen, waitFor } from "@testing-library/react-native";
import {
  buildAlert,
  buildAlertPayload,
  buildPage,
} from "../../../tests/support/builders/coreBuilders";
import {
  createTestApp,
  enterText,
  pressControl,
  setOnline,
} from "../../../tests/support/renderApp";

const ACKNOWLEDGED = {
  state: "acknowledged",
  ackAt: new Date().toISOString(),
  ackByName: "Sam Foreman",
  allowedActions: ["resolve"],
};

async function launchWithAlert(alert) {
  const app = createTestApp();
  app.api.setResponse("GET /alerts/:id", alert);
  await app.launchSignedIn(`alerts/${alert.id}`);
  await screen.findByText(alert.message);
  return app;
}

async function submitNote(note) {
  await pressControl("Resolve");
  await enterText("Note", note);
  await pressControl("Resolve with this note");
}

test("marks the alert as read", async () => {
  const { api } = await launchWithAlert(buildAlert());

  await waitFor(() => expect(api.listRequests("POST /alerts/:id/read")).toHaveLength(1));
});

test("rejects a note under 5 characters without a request", async () => {
  const { api } = await launchWithAlert(buildAlert(ACKNOWLEDGED));

  await submitNote(" done ");

  expect(await screen.findByRole("alert", { name: "At least 5 characters" })).toBeOnTheScreen();
  expect(api.listRequests("POST /alerts/:id/resolve")).toEqual([]);
});

test("keeps the note when resolving fails offline", async () => {
  const { dependencies } = await launchWithAlert(buildAlert(ACKNOWLEDGED));
  await setOnline(dependencies, false);

  await submitNote("Gate locked");

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Gate locked");
});

test("shows the current state after a conflict", async () => {
  const alert = buildAlert({ allowedActions: ["acknowledge"] });
  const { api } = await launchWithAlert(alert);
  api.setError("POST /alerts/:id/ack", 409, "alert_state_conflict");
  api.setResponse("GET /alerts/:id", { ...alert, ...ACKNOWLEDGED });

  await pressControl("Acknowledge");

  expect(await screen.findByText("Someone else has already updated this alert")).toBeOnTheScreen();
  expect(await screen.findByText("Acknowledged by Sam Foreman")).toBeOnTheScreen();
});

test("opens offline from the cached list", async () => {
  const { api, dependencies, launchSignedIn } = createTestApp();
  api.setResponse("GET /alerts", buildPage([buildAlert({ source: "equipment" })]));
  await launchSignedIn("alerts");
  await screen.findByText("Gate left open");
  await setOnline(dependencies, false);

  await pressControl(/Gate left open/);

  expect(await screen.findByText("Equipment")).toBeOnTheScreen();
});

test("opens from the toast of a live alert", async () => {
  const { api, socketServer, launchSignedIn } = createTestApp();
  const payload = buildAlertPayload({ severity: "critical", message: "Gas leak" });
  api.setResponse("GET /alerts/:id", buildAlert(payload));
  await launchSignedIn();

  await socketServer.emitEvent("alert:new", payload);
  await pressControl(/North Quay: Gas leak/);

  expect(await screen.findByRole("heading", { name: "Gas leak" })).toBeOnTheScreen();
});

test("a deep link to another site's alert is restricted", async () => {
  const { api, launchSignedIn } = createTestApp();
  api.setError("GET /alerts/:id", 404, "not_found");

  await launchSignedIn("alerts/1");

  expect(await screen.findByText("Not available for your role")).toBeOnTheScreen();
});

test("offers no action once the alert's site is unassigned", async () => {
  const { api, socketServer, user } = await launchWithAlert(buildAlert(ACKNOWLEDGED));
  api.setError("GET /alerts/:id", 404, "not_found");

  await socketServer.emitEvent("user:updated", { id: user.id });

  expect(await screen.findByText("Not available for your role")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Resolve" })).not.toBeOnTheScreen();
});

test("reopens offline with the list's newer state", async () => {
  const alert = buildAlert();
  const { api, socketServer, dependencies } = await launchWithAlert(alert);
  await pressControl("Back");
  await pressControl("Alerts", "tab");
  api.setResponse("GET /alerts", buildPage([{ ...alert, ...ACKNOWLEDGED }]));
  await socketServer.setConnected(true);
  await screen.findByText(alert.message);
  await setOnline(dependencies, false);

  await pressControl(new RegExp(alert.message));

  expect(await screen.findByLabelText("Status: Acknowledged")).toBeOnTheScreen();
});

test("a session that expires during an action shows no error toast", async () => {
  const { api } = await launchWithAlert(buildAlert({ allowedActions: ["acknowledge"] }));
  api.setError("POST /alerts/:id/ack", 401, "invalid_token");
  api.setError("POST /auth/refresh", 401, "invalid_token");

  await pressControl("Acknowledge");

  expect(await screen.findByText(/^Please sign in again/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Something went wrong/)).not.toBeOnTheScreen();
});
