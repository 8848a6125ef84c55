import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../../tests/support/builders/coreBuilders";
import {
  buildDevice,
  buildDeviceEvent,
  buildIssuedDevice,
} from "../../../../tests/support/builders/deviceBuilders";
import { COLLEAGUE, createDeviceTestApp } from "../../../../tests/support/createDeviceTestApp";
import { pressControl } from "../../../../tests/support/renderApp";

async function launchDetail(device, events = []) {
  const app = createDeviceTestApp([device]);
  app.api.setResponse("GET /devices/:id/events", buildPage(events));
  await app.launchSignedIn(`devices/${device.id}`);
  return app;
}

test("the history states the condition of a return", async () => {
  const event = buildDeviceEvent({
    kind: "return",
    fromUserName: "Kim Park",
    condition: "damaged",
  });

  await launchDetail(buildDevice(), [event]);

  expect(await screen.findByRole("listitem")).toHaveTextContent(/Returned by Kim Park.*Damaged/);
});

test("a return sends the condition and the expected holder", async () => {
  const device = buildIssuedDevice();
  const { api } = await launchDetail(device);
  await pressControl("Return");
  await pressControl("Damaged", "radio");
  await screen.findByText("This device will go to repair");

  await pressControl("Confirm return");

  expect(api.listRequests("POST /devices/:id/return")).toMatchObject([
    { body: { condition: "damaged", expectedHolderId: device.holderId } },
  ]);
});

test("a conflicting issue is explained and shows the actual holder", async () => {
  const device = buildDevice();
  const { api } = await launchDetail(device);
  api.setHandler("POST /devices/:id/issue", () => {
    Object.assign(device, buildIssuedDevice({ id: device.id }));
    return { status: 409, body: { code: "device_not_available" } };
  });
  await pressControl("Issue");

  await pressControl(COLLEAGUE.displayName);

  expect(await screen.findByText("This device is no longer available")).toBeOnTheScreen();
  expect(await screen.findByText("Robin Taylor")).toBeOnTheScreen();
});

test("Mark repaired completes the repair", async () => {
  const device = buildDevice({ status: "repair", allowedActions: ["complete_repair"] });
  const { api } = await launchDetail(device);
  api.setResponse("POST /devices/:id/complete-repair", buildDevice({ id: device.id }));

  await pressControl("Mark repaired");

  expect(await screen.findByText("Available again")).toBeOnTheScreen();
});

test("a confirmed deletion leaves the screen", async () => {
  const { api } = await launchDetail(buildDevice());
  api.setResponse("DELETE /devices/:id");
  await pressControl("More actions");
  await pressControl("Delete");

  await pressControl("Delete device");

  expect(await screen.findByRole("tab", { name: "Map" })).toBeOnTheScreen();
});

test("a device with a history is retired after confirmation", async () => {
  const { api } = await launchDetail(buildDevice({ allowedActions: ["edit", "retire"] }));
  await pressControl("More actions");
  await pressControl("Retire");

  await pressControl("Retire device");

  expect(api.listRequests("POST /devices/:id/retire")).toHaveLength(1);
});
