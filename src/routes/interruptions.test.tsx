import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildAlert, buildPage } from "../../tests/support/builders/coreBuilders";
import { createTestApp, enterText, pressControl } from "../../tests/support/renderApp";

const NEW_ALERT = buildAlert({ message: "Gas leak", severity: "critical" });
const RESOLVABLE_ALERT = buildAlert({ state: "acknowledged", allowedActions: ["resolve"] });

async function launchAtPath(path) {
  const app = createTestApp();
  app.api.setResponse("GET /alerts", buildPage([]));
  app.api.setResponse(`GET /alerts/${NEW_ALERT.id}`, NEW_ALERT);
  app.api.setResponse(`GET /alerts/${RESOLVABLE_ALERT.id}`, RESOLVABLE_ALERT);
  await app.launchSignedIn(path);
  return app;
}

async function launchWithEditedProfile() {
  const app = await launchAtPath("profile");
  await pressControl("Edit profile");
  await enterText("Phone", "07700 900999");
  return app;
}

async function launchWithTypedNote() {
  const app = await launchAtPath(`alerts/${RESOLVABLE_ALERT.id}`);
  await pressControl("Resolve");
  await enterText("Note", "Gate locked");
  return app;
}

async function openNotification({ dependencies }) {
  await act(async () => dependencies.push.emitOpen(NEW_ALERT.id));
  await screen.findByRole("heading", { name: NEW_ALERT.message });
}

async function openLink(path) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: `sitewarden://${path}` }));
}

async function waitForSheetToClose(title) {
  await waitFor(() => expect(screen.queryByRole("heading", { name: title })).not.toBeOnTheScreen());
}

async function reopenResolveSheet() {
  await waitForSheetToClose("Resolve alert");
  await pressControl("Back");
  await pressControl("Resolve");
}

test("a notification closes an open sheet", async () => {
  const app = await launchAtPath("profile");
  await pressControl("Sign out");
  await screen.findByText("Sign out?");

  await openNotification(app);

  expect(screen.queryByText("Sign out?")).not.toBeOnTheScreen();
});

test("a notification opens above a form with changes", async () => {
  const app = await launchWithEditedProfile();
  await openNotification(app);

  await pressControl("Back");

  expect(await screen.findByLabelText("Phone")).toHaveDisplayValue("07700 900999");
  expect(screen.queryByText("Discard changes?")).not.toBeOnTheScreen();
});

test("a form that is saved below a notification's screen closes after that screen", async () => {
  const app = await launchWithEditedProfile();
  let sendResponse;
  app.api.setHandler("PATCH /me", () => new Promise((resolve) => (sendResponse = resolve)));
  await pressControl("Save");
  await openNotification(app);

  await act(async () => sendResponse({ body: app.user }));
  await screen.findByText("Profile saved");
  await pressControl("Back");

  expect(await screen.findByRole("tab", { name: "Profile" })).toBeOnTheScreen();
});

test("opening another alert from its toast keeps a typed note", async () => {
  const { socketServer } = await launchWithTypedNote();
  await socketServer.emitEvent("alert:new", NEW_ALERT);

  await pressControl(/Gas leak/);
  await reopenResolveSheet();

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Gate locked");
});

test("opening another alert from a link keeps a typed note", async () => {
  await launchWithTypedNote();

  await openLink(`alerts/${NEW_ALERT.id}`);
  await reopenResolveSheet();

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Gate locked");
});

test("a link to a tab asks before it discards a typed note", async () => {
  await launchWithTypedNote();

  await openLink("profile");

  expect(await screen.findByText("Discard your note?")).toBeOnTheScreen();
});

test("ignores a link with a malformed escape sequence", async () => {
  await launchAtPath("alerts/%E0%A4%A");

  expect(await screen.findByText("No worksites assigned")).toBeOnTheScreen();
});
