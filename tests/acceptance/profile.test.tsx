import { screen, waitFor } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { getProfile, listDocuments } from "../../src/api/generated";
import { buildPdfFile } from "../support/builders/documentBuilders";
import { setUpRealServer } from "../support/realServer";
import { pressControl } from "../support/renderApp";

const server = setUpRealServer();

async function chooseDocument(account, file) {
  const { documentPicker } = await server.launchSignedIn(account, "profile");
  documentPicker.setNextDocument(file);
  await pressControl("Upload document");
  await pressControl("Choose a file");
}

test("check 11: an 11 MB PDF is rejected with 'File over 10 MB'", async () => {
  await chooseDocument("unassigned", buildPdfFile("Manual.pdf", 11 * 1024 * 1024));

  await pressControl("Upload");

  expect(await screen.findByText("File over 10 MB")).toBeOnTheScreen();
  const client = await server.createUserClient("unassigned");
  expect((await listDocuments({ client })).data.items).toEqual([]);
});

test("check 12: with permission denied, location sharing returns to off and explains", async () => {
  const { permissions } = await server.launchSignedIn("worker", "profile");
  permissions.location.setStatus("denied");

  await pressControl("Location sharing", "switch");

  expect(await screen.findByText("Location permission is needed")).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole("switch", { name: "Location sharing" })).not.toBeChecked(),
  );
  const client = await server.createUserClient("worker");
  expect((await getProfile({ client })).data.shareLocation).toBe(false);
});

test("the demo documents carry their expiry tags", async () => {
  await server.launchSignedIn("worker", "profile");

  expect(await screen.findByRole("button", { name: /^Working at height/ })).toHaveTextContent(
    /Expiring$/,
  );
  expect(screen.getByRole("button", { name: /^Hot work licence/ })).toHaveTextContent(/Expired$/);
});

test("an uploaded PDF opens with its original content", async () => {
  const file = buildPdfFile("Slinging.pdf");
  await chooseDocument("storekeeper", file);
  await pressControl("Upload");

  await pressControl(/^Slinging/);

  const { uri } = (await screen.findByTestId("pdf-view")).props;
  expect(new Uint8Array(readFileSync(fileURLToPath(uri)))).toEqual(file.content);
});
