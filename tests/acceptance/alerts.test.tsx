import { screen, waitFor } from "@testing-library/react-native";
import demoUsers from "../../dev/demo-data/users.json";
import { TEST_LOGINS } from "../../dev/testLogins";
import { createAlerts, upsertUsers } from "../../src/api/generated";
import { readStoredSession, writeStoredTokens } from "../../src/auth/sessionStorage";
import { emitMapReady } from "../support/emitMapReady";
import { setUpRealServer } from "../support/realServer";
import { enterText, pressControl, restartApp, setOnline } from "../support/renderApp";

const server = setUpRealServer();

async function raiseCriticalAlert(siteExternalId, message) {
  const alert = {
    externalId: message,
    siteExternalId,
    source: "system",
    severity: "critical",
    message,
  };
  await createAlerts({ client: await server.createBackOfficeClient(), body: { items: [alert] } });
}

function findPin(name) {
  return screen.findByRole("button", { name });
}

test("check 3: resolving a site's only critical alert turns its pin to normal", async () => {
  await server.launchSignedIn("supervisor");
  await emitMapReady();
  await findPin("Harbour Point Tower, Critical");

  await pressControl(/^Alerts/, "tab");
  await pressControl(/^PM2\.5 at 131/);
  await pressControl("Acknowledge");
  await pressControl("Resolve");
  await enterText("Note", "Stopped dry cutting");
  await pressControl("Resolve with this note");
  await screen.findByText(/^Resolved by Dana Datum/);
  await pressControl("Back");
  await pressControl("Map", "tab");

  expect(await findPin("Harbour Point Tower, Normal")).toBeOnTheScreen();
});

test("check 4: a worker gets no acknowledge control", async () => {
  await server.launchSignedIn("worker", "alerts");

  await pressControl(/^Wind at 10\.4/);

  expect(await screen.findByLabelText("Status: Open")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Acknowledge" })).not.toBeOnTheScreen();
});

test("an alert from the back office turns a pin critical without a touch", async () => {
  await server.launchSignedIn("worker");
  await emitMapReady();
  await findPin("Millbrook Bridge, Warning");

  await raiseCriticalAlert("millbrook", "Gas main struck");

  expect(await findPin("Millbrook Bridge, Critical")).toBeOnTheScreen();
});

test("an alert missed with the socket down and the token invalid appears on reconnect", async () => {
  const dependencies = await server.launchSignedIn("worker");
  await setOnline(dependencies, false);
  const { tokens } = await readStoredSession(dependencies.secureStorage);
  await writeStoredTokens(dependencies.secureStorage, { ...tokens, accessToken: "expired" });
  const createSocket = jest.fn(dependencies.createSocket);
  await restartApp({ ...dependencies, createSocket }, "alerts");
  await raiseCriticalAlert("millbrook", "Scaffold tie missing");

  await setOnline(dependencies, true);

  expect(await screen.findByText("Scaffold tie missing")).toBeOnTheScreen();
  await waitFor(() => expect(createSocket.mock.results[0].value.connected).toBe(true));
});

test("deactivating a connected user signs them out", async () => {
  await server.launchSignedIn("unassigned");
  const user = demoUsers.find(({ email }) => email === TEST_LOGINS.unassigned);

  const client = await server.createBackOfficeClient();
  await upsertUsers({ client, body: { items: [{ ...user, active: false }] } });

  expect(await screen.findByText("Account not authorized")).toBeOnTheScreen();
});
