import { screen } from "@testing-library/react-native";
import { setUpRealServer } from "../support/realServer";
import { enterText, pressControl } from "../support/renderApp";

const server = setUpRealServer();

async function switchAccount(account, path) {
  await screen.unmountAsync();
  await server.launchSignedIn(account, path);
}

async function openInventoryDevice(assetTag) {
  await enterText("Search name, tag or serial", assetTag);
  await pressControl(new RegExp(assetTag));
}

async function pickUser(displayName) {
  await enterText("Search name or trade", displayName);
  await pressControl(displayName);
}

async function requestHandover(deviceName, recipientName) {
  await pressControl("Request handover");
  await pressControl(/^Device:/);
  await pressControl(deviceName, "radio");
  await pressControl(/^Recipient:/);
  await pickUser(recipientName);
  await enterText("Reason", "Shift change");
  await pressControl("Send request");
}

test("check 8: an issued device shows as issued and appears in the worker's My devices", async () => {
  await server.launchSignedIn("storekeeper", "devices?section=inventory");
  await openInventoryDevice("SW-0174");

  await pressControl("Issue");
  await pickUser("Wanda Rebar");

  expect(await screen.findByText("Issued")).toBeOnTheScreen();
  await switchAccount("worker", "devices");
  expect(await screen.findByText("Thermal camera")).toBeOnTheScreen();
});

test("check 9: an approved handover changes the holder and logs an event", async () => {
  await server.launchSignedIn("worker", "devices");
  await requestHandover("Two-way radio", "Max Mortar");
  await screen.findByText("SW-0087 · To Max Mortar");
  await switchAccount("supervisor", "devices?section=requests");

  await pressControl("Approve handover of Two-way radio");

  await screen.findByText("Handover approved");
  await switchAccount("storekeeper", "devices?section=inventory");
  await openInventoryDevice("SW-0087");
  expect(await screen.findByText("Max Mortar")).toBeOnTheScreen();
  expect(await screen.findByText("Handed to Max Mortar")).toBeOnTheScreen();
});

test("check 10: a second request for a device is blocked", async () => {
  await server.launchSignedIn("worker", "devices");

  await requestHandover("Tying tool", "Max Mortar");

  expect(await screen.findByText("A request is already pending")).toBeOnTheScreen();
});
