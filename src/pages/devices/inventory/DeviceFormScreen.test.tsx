import { screen } from "@testing-library/react-native";
import { buildDevice } from "../../../../tests/support/builders/deviceBuilders";
import { createDeviceTestApp } from "../../../../tests/support/createDeviceTestApp";
import { enterText, pressControl } from "../../../../tests/support/renderApp";

async function openForm() {
  const app = createDeviceTestApp([buildDevice()]);
  await app.launchSignedIn("devices?section=inventory");
  await pressControl("Add device");
  await pressControl("Radio");
  await enterText("Name", "Two-way radio");
  return app;
}

test("a scan fills the tag and keeps the other fields", async () => {
  const { api, scanTag } = await openForm();
  await pressControl("Scan the asset tag");
  await scanTag("007");

  await pressControl("Save device");

  expect(api.listRequests("POST /devices")).toMatchObject([
    { body: { assetTag: "007", type: "Radio", name: "Two-way radio" } },
  ]);
});

test("reports a tag in use on its field", async () => {
  const { api } = await openForm();
  api.setError("POST /devices", 409, "asset_tag_in_use");
  await enterText("Asset tag", "DR-01");

  await pressControl("Save device");

  expect(await screen.findByHintText("This asset tag is already in use")).toHaveDisplayValue(
    "DR-01",
  );
});

test("saving an edit returns to the changed device", async () => {
  const device = buildDevice();
  const { api, launchSignedIn } = createDeviceTestApp([device]);
  api.setHandler("PATCH /devices/:id", ({ body }) => ({ body: Object.assign(device, body) }));
  await launchSignedIn(`devices/${device.id}`);
  await pressControl("Edit device");
  await enterText("Name", "Core drill");

  await pressControl("Save device");

  expect(await screen.findByText("Core drill")).toBeOnTheScreen();
});
