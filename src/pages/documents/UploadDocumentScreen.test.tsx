import { act, screen } from "@testing-library/react-native";
import { buildPage } from "../../../tests/support/builders/coreBuilders";
import { buildDocument, buildPdfFile } from "../../../tests/support/builders/documentBuilders";
import {
  createTestApp,
  enterText,
  pressControl,
  setOnline,
} from "../../../tests/support/renderApp";
import { MAX_DOCUMENT_BYTES } from "../../domain/documents";

async function openForm() {
  const app = createTestApp();
  app.api.setResponse("GET /me/documents", buildPage([]));
  app.api.setResponse("POST /media", { path: "1.pdf" });
  app.api.setResponse("POST /me/documents", buildDocument());
  await app.launchSignedIn("profile");
  await pressControl("Upload document");
  return app;
}

async function chooseFile({ dependencies }, file = buildPdfFile("First aid.pdf")) {
  dependencies.documentPicker.setNextDocument(file);
  await pressControl("Choose a file");
}

async function submitForm({ api }) {
  await pressControl("Upload");
  await screen.findByText("Document uploaded");
  return api.listRequests("POST /me/documents").at(-1).body;
}

test("sends the file's name with the chosen type and expiry date", async () => {
  const app = await openForm();
  await chooseFile(app);
  await pressControl("Licence", "radio");
  app.dependencies.datePicker.setNextDate("2031-06-02");
  await pressControl(/^Expiry date/);

  expect(await submitForm(app)).toEqual({
    docType: "license",
    fileName: "First aid",
    path: "1.pdf",
    expiresOn: "2031-06-02",
  });
});

test("keeps a typed name when a file is chosen", async () => {
  const app = await openForm();
  await enterText("Name", "Crane ticket");

  await chooseFile(app);

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Crane ticket");
});

test("accepts a file of exactly 10 MB", async () => {
  const app = await openForm();

  await chooseFile(app, buildPdfFile("Manual.pdf", MAX_DOCUMENT_BYTES));

  expect(await submitForm(app)).toMatchObject({ fileName: "Manual" });
});

test("rejects one more byte without uploading", async () => {
  const app = await openForm();
  await chooseFile(app, buildPdfFile("Manual.pdf", MAX_DOCUMENT_BYTES + 1));

  await pressControl("Upload");

  expect(screen.getByText("File over 10 MB")).toBeOnTheScreen();
  expect(app.api.listRequests("POST /media")).toEqual([]);
});

test("asks for a name for a photo", async () => {
  await openForm();
  await pressControl("Take photo");

  await pressControl("Upload");

  expect(await screen.findByText("Enter a name")).toBeOnTheScreen();
});

test("keeps the input when the phone is offline", async () => {
  const app = await openForm();
  await chooseFile(app);
  await setOnline(app.dependencies, false);

  await pressControl("Upload");

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  expect(screen.getByText("First aid.pdf")).toBeOnTheScreen();
});

test("does not upload the file again when saving is retried", async () => {
  const app = await openForm();
  await chooseFile(app);
  app.api.setError("POST /me/documents", 500);
  await pressControl("Upload");
  await screen.findByText(/^Something went wrong/);
  app.api.setResponse("POST /me/documents", buildDocument());

  await submitForm(app);

  expect(app.api.listRequests("POST /media")).toHaveLength(1);
});

test("creates no document when the form is discarded during the upload", async () => {
  const app = await openForm();
  let finishUpload;
  app.api.setHandler("POST /media", () => new Promise((resolve) => (finishUpload = resolve)));
  await chooseFile(app);
  await pressControl("Upload");
  await screen.findByRole("progressbar", { name: "Upload progress" });

  await pressControl("Close");
  await pressControl("Discard");
  await act(async () => finishUpload({ body: { path: "1.pdf" } }));

  expect(app.api.listRequests("POST /me/documents")).toEqual([]);
  expect(screen.queryByText(/^Something went wrong/)).not.toBeOnTheScreen();
});
