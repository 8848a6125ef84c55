import { screen } from "@testing-library/react-native";
import { buildIssuedDevice } from "../../../../tests/support/builders/deviceBuilders";
import { createDeviceTestApp } from "../../../../tests/support/createDeviceTestApp";
import { pressControl } from "../../../../tests/support/renderApp";

test("Confirm receipt moves the device to the held devices", async () => {
  const devices = [buildIssuedDevice()];
  const { api, launchSignedIn } = createDeviceTestApp(devices);
  api.setHandler("POST /devices/:id/confirm-receipt", () => {
    devices[0].receiptConfirmedAt = new Date().toISOString();
    return { body: devices[0] };
  });
  await launchSignedIn("devices");

  await pressControl("Confirm receipt of Hammer drill");

  expect(await screen.findByText("DR-01 · Since today")).toBeOnTheScreen();
  expect(screen.queryByText("Waiting for you")).not.toBeOnTheScreen();
});

test("shows a device that is issued while the screen is open", async () => {
  const devices = [];
  const { socketServer, launchSignedIn } = createDeviceTestApp(devices);
  await launchSignedIn("devices");
  await screen.findByText("No devices with you");

  devices.push(buildIssuedDevice());
  await socketServer.emitEvent("device:updated", devices[0]);

  expect(await screen.findByText("Hammer drill")).toBeOnTheScreen();
});
