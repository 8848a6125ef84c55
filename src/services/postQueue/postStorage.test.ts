import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { buildProfile, buildSite } from "../../../tests/support/builders/coreBuilders";
import { buildUpdate } from "../../../tests/support/builders/updateBuilders";
import { createFakeFileStorage } from "../../../tests/support/fakes/fakeFileStorage";
import { pressControl, restartApp, setOnline } from "../../../tests/support/renderApp";
import { createFeedApp, postUpdate } from "../../../tests/support/updatesFeed";
import draftV1 from "./fixtures/draft.v1.json";
import failedPostV1 from "./fixtures/failedPost.v1.json";
import { readPosts } from "./postStorage";

// Phones hold records like the fixtures, at this path. Add fixtures for a new format; change none.
const { id, authorId, siteId, text } = draftV1.post;
const DIRECTORY = `posts/${authorId}/${id}`;

async function launchWithRecord(record) {
  const app = createFeedApp({
    user: buildProfile({ id: authorId }),
    site: buildSite({ id: siteId }),
  });
  await app.dependencies.files.writeText(`${DIRECTORY}/post.json`, JSON.stringify(record));
  await app.launchSignedIn(app.feedPath);
  return app;
}

test("opens a draft of format version 1", async () => {
  await launchWithRecord(draftV1);

  await pressControl("New update");

  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Safety" })).toBeChecked();
  expect(screen.getByText("2 of 6")).toBeOnTheScreen();
});

test("sends a half-uploaded post of format version 1", async () => {
  const { api } = await launchWithRecord(failedPostV1);

  await pressControl("Failed – tap to retry");
  await screen.findByText("Sent");

  const photoPaths = [failedPostV1.post.photos[0].uploadedPath, "uploaded-second.jpg"];
  expect(api.listRequests("POST /sites/:id/updates")).toMatchObject([
    { body: { id, category: "safety", text, photoPaths } },
  ]);
});

test.each([
  ["of a newer format", JSON.stringify({ formatVersion: 2 })],
  ["that is not JSON", "{"],
])("skips and keeps a record %s", async (_, content) => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const files = createFakeFileStorage();
  await files.writeText(`${DIRECTORY}/post.json`, content);

  expect(await readPosts(files, authorId)).toEqual([]);
  expect(await files.readText(`${DIRECTORY}/post.json`)).toBe(content);
});

test("deletes photos that an interrupted deletion left without a record", async () => {
  const files = createFakeFileStorage();
  await files.writeText(`${DIRECTORY}/first.jpg`, "photo");

  await readPosts(files, authorId);

  expect(await files.listDirectory(`posts/${authorId}`)).toEqual([]);
});

test("the queue survives a restart while the query cache exceeds 2 MB", async () => {
  const updates = Array.from({ length: 600 }, () => buildUpdate({ text: "Ж".repeat(2000) }));
  const { dependencies, feedPath, launchSignedIn } = createFeedApp({ updates });
  await launchSignedIn(feedPath);
  await screen.findAllByText(updates[0].text);
  await setOnline(dependencies, false);
  await postUpdate("Guard rail missing");

  await restartApp(dependencies, feedPath);

  expect(await screen.findByText("Guard rail missing")).toBeOnTheScreen();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(2_000_000);
});
