import { fireEvent, screen } from "@testing-library/react-native";
import { buildPage } from "../../../tests/support/builders/coreBuilders";
import { buildDocument } from "../../../tests/support/builders/documentBuilders";
import {
  createTestApp,
  pressControl,
  restartApp,
  setOnline,
} from "../../../tests/support/renderApp";

async function launchWithDocument(document = buildDocument()) {
  const app = createTestApp();
  app.api.setResponse("GET /me/documents", buildPage([document]));
  app.api.setResponse("GET /media/:path", new ArrayBuffer(8));
  await app.launchSignedIn("profile");
  await screen.findByText(document.fileName);
  return { ...app, document };
}

async function openPdf() {
  const app = await launchWithDocument();
  await pressControl(/^First aid/);
  await screen.findByTestId("pdf-view");
  return app;
}

async function confirmDeletion() {
  await pressControl("Delete");
  await pressControl("Delete document");
}

test("lists the documents of every page", async () => {
  const app = createTestApp();
  app.api.setHandler("GET /me/documents", ({ query }) => ({
    body: query.cursor
      ? buildPage([buildDocument({ fileName: "Passport" })])
      : { items: [buildDocument()], nextCursor: "page-2" },
  }));

  await app.launchSignedIn("profile");

  expect(await screen.findByText("Passport")).toBeOnTheScreen();
});

test("shows an image document", async () => {
  await launchWithDocument(buildDocument({ fileName: "Passport", contentType: "image/jpeg" }));

  await pressControl(/^Passport/);

  expect(await screen.findByLabelText("Passport")).toBeOnTheScreen();
});

test("opens a viewed document offline after a restart", async () => {
  const { dependencies, document } = await openPdf();
  await setOnline(dependencies, false);

  await restartApp(dependencies, `documents/${document.id}`);

  expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
});

test("needs a connection for a document that was never opened", async () => {
  const { dependencies } = await launchWithDocument();
  await setOnline(dependencies, false);

  await pressControl(/^First aid/);

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
});

test("explains a PDF that cannot be rendered", async () => {
  await openPdf();

  fireEvent(screen.getByTestId("pdf-view"), "error");

  expect(screen.getByText("Couldn’t open this file")).toBeOnTheScreen();
});

test("explains a link to an unknown document", async () => {
  const { dependencies } = await launchWithDocument();

  await restartApp(dependencies, "documents/unknown-1");

  expect(await screen.findByText("Document not found")).toBeOnTheScreen();
});

test.each([{ status: 204 }, { status: 404, body: { code: "not_found" } }])(
  "deletes the phone's copy when the server answers $status",
  async (response) => {
    const { api, dependencies, document } = await openPdf();
    api.setHandler("DELETE /me/documents/:id", () => response);

    await confirmDeletion();

    expect(await screen.findByText("Document deleted")).toBeOnTheScreen();
    expect(await dependencies.files.findDownload(document.path)).toBeNull();
  },
);

test("keeps the phone's copy when deleting fails offline", async () => {
  const { dependencies, document } = await openPdf();
  await setOnline(dependencies, false);

  await confirmDeletion();

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  expect(await dependencies.files.findDownload(document.path)).not.toBeNull();
});
