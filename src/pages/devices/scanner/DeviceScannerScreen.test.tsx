import { screen } from "@testing-library/react-native";
import { buildDevice, buildIssuedDevice } from "../../../../tests/support/builders/deviceBuilders";
import { COLLEAGUE, createDeviceTestApp } from "../../../../tests/support/createDeviceTestApp";
import { enterText, pressControl, setOnline } from "../../../../tests/support/renderApp";

async function launchScanner(devices) {
  const app = createDeviceTestApp(devices);
  await app.launchSignedIn("scanner");
  return app;
}

test("issues each scanned device to the chosen person with one press", async () => {
  const devices = [buildDevice({ assetTag: "A1" }), buildDevice({ assetTag: "A2" })];
  const { api, scanTag } = await launchScanner(devices);
  await pressControl("Issue several devices");
  await pressControl(COLLEAGUE.displayName);

  for (const { id, assetTag } of devices) {
    api.setResponse("POST /devices/:id/issue", buildIssuedDevice({ id, assetTag }));
    await scanTag(assetTag);
    await pressControl("Issue to Kim Park");
  }

  expect(await screen.findByText("2 devices issued")).toBeOnTheScreen();
  expect(api.listRequests("POST /devices/:id/issue")).toMatchObject(
    devices.map(({ id }) => ({ path: `/devices/${id}/issue`, body: { userId: COLLEAGUE.id } })),
  );
});

test("ignores other labels while the Return sheet is open", async () => {
  const { scanTag } = await launchScanner([buildIssuedDevice()]);
  await scanTag("DR-01");
  await pressControl("Return");

  await scanTag("DR-02");

  expect(screen.getByRole("button", { name: "Confirm return" })).toBeOnTheScreen();
});

test("an unknown tag leads to Add device with the tag filled in", async () => {
  const { scanTag } = await launchScanner([]);
  await scanTag("NEW-1");
  await screen.findByText("No device with this tag");

  await pressControl("Add device");

  expect(await screen.findByLabelText("Asset tag")).toHaveDisplayValue("NEW-1");
});

test("a typed tag works while the camera is denied", async () => {
  const { dependencies, launchSignedIn } = createDeviceTestApp([buildDevice()]);
  dependencies.permissions.camera.setStatus("blocked");
  await launchSignedIn("scanner");
  await screen.findByRole("button", { name: "Open Settings" });

  await pressControl("Type the asset tag");
  await enterText("Asset tag", " DR-01 ");
  await pressControl("Use this tag");

  expect(await screen.findByRole("button", { name: "Issue" })).toBeOnTheScreen();
});

test("an offline scan needs a connection", async () => {
  const { dependencies, scanTag } = await launchScanner([buildDevice()]);
  await setOnline(dependencies, false);

  await scanTag("DR-01");

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
});
