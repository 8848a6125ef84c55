import { screen } from "@testing-library/react-native";
import { buildPage, buildSite } from "../../../tests/support/builders/coreBuilders";
import {
  buildComment,
  buildStoredPost,
  buildUpdate,
} from "../../../tests/support/builders/updateBuilders";
import { pressControl } from "../../../tests/support/renderApp";
import { createFeedApp, launchFeed, postUpdate } from "../../../tests/support/updatesFeed";
import { readPosts, writePost } from "../../services/postQueue/postStorage";
import * as photoSources from "./photoSources";

const site = buildSite();

async function launchWithFailedPost(path = `sites/${site.id}/updates`, siteId = site.id) {
  const app = createFeedApp({ site });
  const post = buildStoredPost({ authorId: app.user.id, siteId, syncState: "failed" });
  await writePost(app.dependencies.files, post);
  await app.launchSignedIn(path);
  return { ...app, post };
}

test("shows the empty state", async () => {
  await launchFeed();

  expect(await screen.findByText("No updates yet")).toBeOnTheScreen();
});

test("shows two photos and counts the others", async () => {
  await launchFeed({ updates: [buildUpdate({ photoPaths: ["1", "2", "3", "4", "5"] })] });

  expect(await screen.findByText("+3")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^View photo/ })).toHaveLength(2);
});

test("does not mark a colleague's post as sent", async () => {
  await launchFeed({ updates: [buildUpdate({ text: "Slab poured" })] });

  await screen.findByText("Slab poured");
  expect(screen.queryByText("Sent")).not.toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  const { api, feedPath, launchSignedIn } = createFeedApp();
  api.setHandler("GET /sites/:id/updates", ({ query }) => ({
    body: query.cursor
      ? buildPage([buildUpdate({ text: "Older" })])
      : buildPage([buildUpdate()], "next"),
  }));

  await launchSignedIn(feedPath);

  expect(await screen.findByText("Older")).toBeOnTheScreen();
});

test("adds a live post", async () => {
  const { socketServer } = await launchFeed({ site });
  await screen.findByText("No updates yet");

  await socketServer.emitEvent("update:new", buildUpdate({ siteId: site.id, text: "Crane is up" }));

  expect(await screen.findByText("Crane is up")).toBeOnTheScreen();
});

test("a live comment renders only its post again", async () => {
  const updates = Array.from({ length: 1000 }, () => buildUpdate({ siteId: site.id }));
  const { socketServer } = await launchFeed({ site, updates });
  // The list mounts further rows in later frames; their first render does not count.
  const mountedCount = (await screen.findAllByText("Add a comment")).length;
  const mountedIds = updates.slice(0, mountedCount).map(({ id }) => id);
  // Each render of a card calls this function once.
  const renderSpy = jest.spyOn(photoSources, "listPhotoSources");

  await socketServer.emitEvent("comment:new", buildComment(updates[1]));

  expect(await screen.findByText("1 comment")).toBeOnTheScreen();
  const renderedIds = renderSpy.mock.calls.map(([update]) => update.id);
  expect(renderedIds.filter((id) => mountedIds.includes(id))).toEqual([updates[1].id]);
});

test("a rejected post shows why it failed", async () => {
  const { api } = await launchFeed();
  api.setError("POST /sites/:id/updates", 403, "forbidden");

  await postUpdate("Guard rail missing");

  expect(await screen.findByText("Failed – tap to retry")).toBeOnTheScreen();
  expect(screen.getByText(/You can no longer post to this site/)).toBeOnTheScreen();
});

test("discards a failed post after confirmation", async () => {
  const { dependencies, user } = await launchWithFailedPost();

  await pressControl("Discard update");
  await pressControl("Discard");

  expect(await screen.findByText("No updates yet")).toBeOnTheScreen();
  expect(await readPosts(dependencies.files, user.id)).toEqual([]);
});

test("a failed post that the server turns out to hold becomes sent", async () => {
  const { dependencies, post, socketServer, user } = await launchWithFailedPost();
  await screen.findByText("Failed – tap to retry");

  await socketServer.emitEvent(
    "update:new",
    buildUpdate({ id: post.id, siteId: site.id, author: user }),
  );

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(await readPosts(dependencies.files, user.id)).toEqual([]);
});

test("Unsent updates lists a post for a site that is no longer assigned", async () => {
  const { post } = await launchWithFailedPost("unsent-updates", buildSite().id);

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

test("Overview shows only the latest update", async () => {
  const updates = [buildUpdate({ text: "Newer" }), buildUpdate({ text: "Older" })];

  await createFeedApp({ site, updates }).launchSignedIn(`sites/${site.id}`);

  expect(await screen.findByText("Newer")).toBeOnTheScreen();
  expect(screen.queryByText("Older")).not.toBeOnTheScreen();
});

test("the viewer opens at the pressed photo and steps to the next", async () => {
  await launchFeed({ updates: [buildUpdate({ photoPaths: ["1", "2", "3"] })] });

  await pressControl("View photo 2 of 3");
  await pressControl("Next photo");

  expect(screen.getByRole("heading", { name: "Photo 3 of 3" })).toBeOnTheScreen();
});
