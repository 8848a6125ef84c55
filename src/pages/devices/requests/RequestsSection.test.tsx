import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../../tests/support/builders/coreBuilders";
import { buildHandover } from "../../../../tests/support/builders/deviceBuilders";
import { createTestApp, pressControl, setOnline } from "../../../../tests/support/renderApp";

async function launchWithRequests(handovers) {
  const app = createTestApp();
  app.api.setHandler("GET /handovers", ({ query }) => ({
    body: buildPage(handovers.filter(({ state }) => (state === "pending") === !query.decided)),
  }));
  await app.launchSignedIn("devices?section=requests");
  await screen.findByText("Shift change");
  return app;
}

test("offers only the actions that the server allows", async () => {
  await launchWithRequests([buildHandover({ allowedActions: ["cancel"] })]);

  expect(screen.getByRole("button", { name: /handover of/ })).toHaveTextContent("Cancel");
});

test("an approval made offline fails and is not sent on reconnect", async () => {
  const { api, dependencies } = await launchWithRequests([
    buildHandover({ allowedActions: ["approve"] }),
  ]);
  await setOnline(dependencies, false);
  await pressControl(/^Approve/);
  await screen.findByText("Needs a connection");

  await setOnline(dependencies, true);

  expect(api.listRequests("POST /handovers/:id/approve")).toEqual([]);
});

test("a conflict is explained and shows the current state", async () => {
  const handover = buildHandover({ allowedActions: ["approve"] });
  const { api } = await launchWithRequests([handover]);
  api.setHandler("POST /handovers/:id/approve", () => {
    Object.assign(handover, { state: "cancelled", allowedActions: [] });
    return { status: 409, body: { code: "handover_not_pending" } };
  });

  await pressControl(/^Approve/);

  expect(await screen.findByText(/already been decided or cancelled/)).toBeOnTheScreen();
  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});

test("a live event updates the pending count", async () => {
  const { api, socketServer } = await launchWithRequests([buildHandover()]);

  api.setResponse("GET /handovers/pending-count", { count: 2 });
  await socketServer.emitEvent("handover:updated", buildHandover());

  expect(await screen.findByText("2 pending requests")).toBeOnTheScreen();
});
