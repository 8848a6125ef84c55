import { screen } from "@testing-library/react-native";
import { buildProfile } from "../../../../tests/support/builders/coreBuilders";
import { buildIssuedDevice } from "../../../../tests/support/builders/deviceBuilders";
import { COLLEAGUE, createDeviceTestApp } from "../../../../tests/support/createDeviceTestApp";
import { enterText, pressControl, setOnline } from "../../../../tests/support/renderApp";

async function openForm() {
  const device = buildIssuedDevice({ allowedActions: ["request_handover"] });
  const app = createDeviceTestApp([device], buildProfile());
  await app.launchSignedIn(`devices/${device.id}`);
  await pressControl("Request handover");
  return app;
}

test("names each missing field", async () => {
  await openForm();

  await pressControl("Send request");

  expect(await screen.findByText("Choose who gets the device")).toBeOnTheScreen();
  expect(screen.getByText("Say why you are handing it over")).toBeOnTheScreen();
});

test("does not offer the holder as a recipient", async () => {
  const { user } = await openForm();

  await pressControl(/^Recipient/);

  await screen.findByText(COLLEAGUE.displayName);
  expect(screen.queryByText(user.displayName)).not.toBeOnTheScreen();
});

test("keeps the input when sending needs a connection", async () => {
  const { dependencies } = await openForm();
  await pressControl(/^Recipient/);
  await pressControl(COLLEAGUE.displayName);
  await enterText("Reason", "Shift change");
  await setOnline(dependencies, false);

  await pressControl("Send request");

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Shift change");
});

test("asks before discarding a typed reason", async () => {
  await openForm();
  await enterText("Reason", "Shift change");

  await pressControl("Close");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});
