import { act, screen } from "@testing-library/react-native";
import { buildAlert, buildProfile } from "../../../tests/support/builders/coreBuilders";
import { pressControl, restartApp } from "../../../tests/support/renderApp";
import { launchFeed, postUpdate, writeDraft } from "../../../tests/support/updatesFeed";
import { writeStoredSession } from "../../auth/sessionStorage";

const POST_ENDPOINT = "POST /sites/:id/updates";
const getTextInput = () => screen.getByLabelText("What’s happening?");

test("posts the chosen category, the trimmed text and the photo", async () => {
  const { api } = await launchFeed();
  await writeDraft(" Guard rail missing ");
  await pressControl("Safety", "radio");
  await pressControl("Take photo");

  await pressControl("Post update");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(api.listRequests(POST_ENDPOINT)).toMatchObject([
    { body: { category: "safety", text: "Guard rail missing", photoPaths: [expect.any(String)] } },
  ]);
});

test.each([
  ["blank text", " ", "Write a few words about what’s happening"],
  ["2,001 characters", "a".repeat(2001), "Use at most 2,000 characters"],
])("rejects %s", async (_, text, expectedMessage) => {
  const { api } = await launchFeed();

  await postUpdate(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.listRequests(POST_ENDPOINT)).toEqual([]);
});

test("accepts 2,000 characters that take two UTF-16 units each", async () => {
  await launchFeed();

  await postUpdate("🦺".repeat(2000));

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

test("takes at most six photos", async () => {
  const { dependencies } = await launchFeed();
  dependencies.photoPicker.setNextPhotoCount(4);
  await writeDraft("Report", { hasPhotos: true });

  await pressControl("Gallery");

  expect(screen.getByText("6 of 6")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
});

test("removes a photo", async () => {
  await launchFeed();
  await writeDraft("Report", { hasPhotos: true });

  await pressControl("Remove photo 1");

  expect(screen.getByText("0 of 6")).toBeOnTheScreen();
});

test("the gallery works while the camera is denied", async () => {
  const { dependencies } = await launchFeed();
  dependencies.permissions.camera.setStatus("blocked");
  await pressControl("New update");
  await pressControl("Take photo");
  expect(screen.getByText(/Camera permission is needed/)).toBeOnTheScreen();

  await pressControl("Gallery");

  expect(screen.getByText("1 of 6")).toBeOnTheScreen();
});

test("cannot post while a photo is being prepared", async () => {
  const { dependencies } = await launchFeed();
  dependencies.photoPicker.pickPhotos = () => new Promise(() => {});

  await writeDraft("Report", { hasPhotos: true });

  expect(screen.getByRole("button", { name: "Post update" })).toBeDisabled();
});

test("a draft survives the app's termination", async () => {
  const { dependencies, feedPath } = await launchFeed();
  await writeDraft("Half written", { hasPhotos: true });

  await restartApp(dependencies, feedPath);
  await pressControl("New update");

  expect(getTextInput()).toHaveDisplayValue("Half written");
  expect(screen.getByText("1 of 6")).toBeOnTheScreen();
});

test("the next user of the phone does not see a draft", async () => {
  const { api, dependencies, feedPath } = await launchFeed();
  await writeDraft("Half written");
  const user = buildProfile();
  const tokens = { accessToken: "access-2", refreshToken: "refresh-2" };
  api.setResponse("GET /me", user);
  await writeStoredSession(dependencies.secureStorage, { user, tokens });

  await restartApp(dependencies, feedPath);
  await pressControl("New update");

  expect(getTextInput()).toHaveDisplayValue("");
});

test.each([
  ["Save draft", "Half written"],
  ["Discard draft", ""],
])("after closing with '%s', the form opens with '%s'", async (choice, expectedText) => {
  await launchFeed();
  await writeDraft("Half written");

  await pressControl("Close");
  await pressControl(choice);
  await pressControl("New update");

  expect(getTextInput()).toHaveDisplayValue(expectedText);
});

test("stays open with a message if the storage is full", async () => {
  const { api, dependencies } = await launchFeed();
  await writeDraft("Guard rail missing");
  dependencies.files.setStorageFull(true);

  await pressControl("Post update");

  expect(await screen.findByText(/Free up storage/)).toBeOnTheScreen();
  expect(getTextInput()).toHaveDisplayValue("Guard rail missing");
  expect(api.listRequests(POST_ENDPOINT)).toEqual([]);
});

test("reports a photo that cannot be stored", async () => {
  const { dependencies } = await launchFeed();
  await writeDraft("Report");
  dependencies.files.setStorageFull(true);

  await pressControl("Gallery");

  expect(screen.getByText(/Couldn’t add the photo/)).toBeOnTheScreen();
});

test("New update returns to the form that a notification covered", async () => {
  const { api, dependencies, site } = await launchFeed();
  const alert = buildAlert({ siteId: site.id });
  api.setResponse("GET /alerts/:id", alert);
  await writeDraft("Guard rail missing");
  await act(async () => dependencies.push.emitOpen(alert.id));
  await pressControl(/^Site/);
  await pressControl("Updates", "tab");

  await pressControl("New update");
  await pressControl("Post update");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(screen.queryByText("Post update", { includeHiddenElements: true })).not.toBeOnTheScreen();
});
