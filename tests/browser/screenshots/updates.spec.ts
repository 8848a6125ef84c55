import type { Page } from "@playwright/test";
import { join } from "node:path";
import type {
  PageCommentResponse,
  PageUpdateResponse,
  UpdateResponse,
} from "../../../src/api/generated";
import type { AppDriver } from "../support/AppDriver";
import { EMPTY_PAGE, SMALL_PHONE, test } from "../support/fixtures";

const PHOTO_FILES = ["scaffold", "tower", "rebar"].map((name) =>
  join(__dirname, `../../../dev/demo-data/photos/${name}.jpg`),
);
const POST_TEXT =
  "East scaffold is up to level 6 and tagged. Edge protection is in place for the pour tomorrow.";
const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff";
const LONG_TEXT = "Bewehrungsabnahmeprotokollnachbesserung on the east side is overdue. ".repeat(5);

async function fillDraft(app: AppDriver, page: Page, text: string, photos: string[]) {
  await app.pressButton("New update");
  if (photos.length > 0) await app.pickFiles("Gallery", photos);
  await page.getByRole("textbox").fill(text);
  await app.waitForText(`${photos.length} of 6`);
}

function lengthenText<Post extends Pick<UpdateResponse, "author" | "text">>(post: Post): Post {
  return { ...post, text: LONG_TEXT, author: { ...post.author, displayName: LONG_NAME } };
}

test("feed, detail and photo viewer", async ({ app, page }) => {
  await app.signInAtSite("worker", "overview");
  await page.getByText("Level 6 slab steel").scrollIntoViewIfNeeded();
  await app.captureState("updates/latest-update");
  await app.pressButton("See all updates");
  await app.waitForText("2 comments");
  await app.captureState("updates/feed");
  await app.pressButton("2 comments");
  await app.waitForText("Cover blocks");
  await app.captureState("updates/detail");
  await app.pressButton("View photo 2 of 2");
  await app.captureState("updates/viewer");
  await page.getByRole("img", { name: "Photo 2" }).dblclick();
  await app.captureState("updates/viewer-zoomed");
});

test("post without comments", async ({ app, page }) => {
  await app.signInAtSite("worker", "updates");
  await page.getByText("two bundles").click();
  await app.waitForText("No comments yet");
  await page.getByRole("textbox").fill("Can we borrow some from Millbrook?");
  await app.captureState("updates/no-comments");
});

test("loading and empty feed", async ({ app, api, page }) => {
  await api.stallResponse("GET /sites/:id/updates");
  await app.signInAtSite("worker", "updates");
  await app.waitForSkeleton("updates");
  await app.captureState("updates/loading");
  await api.replaceResponse("GET /sites/:id/updates", EMPTY_PAGE);
  await page.reload();
  await app.waitForText("No updates yet");
  await app.captureState("updates/empty");
});

test("loading detail", async ({ app, api }) => {
  await api.stallResponse("GET /updates/:id");
  await app.signIn("worker", "/updates/1");
  await app.waitForSkeleton("the update");
  await app.captureState("updates/detail-loading");
});

test("no unsent posts", async ({ app }) => {
  await app.signIn("worker", "/unsent-updates");
  await app.waitForText("Nothing left to send");
  await app.captureState("updates/unsent-empty");
});

test("new update", async ({ app, page }) => {
  await app.signInAtSite("worker", "updates");
  await fillDraft(app, page, POST_TEXT, PHOTO_FILES);
  await app.captureState("updates/new");
  await app.pressButton("Close");
  await app.captureState("updates/new-close");
  await app.pressButton("Discard draft");
  await app.updateDevice({ cameraPermission: "blocked" });
  await app.pressButton("New update");
  await app.pressButton("Take photo");
  await app.pressButton("Post update");
  await app.captureState("updates/new-errors");
});

test("pending and failed posts", async ({ app, api, page }) => {
  await api.failResponse("POST /sites/:id/updates", 403, "forbidden");
  await app.signInAtSite("worker", "updates");
  await fillDraft(app, page, "The hoist gate on level 4 doesn’t latch.", []);
  await app.pressButton("Post update");
  await page.getByText("Tap to review").click();
  await app.captureState("updates/unsent");
  await app.pressButton("Back");
  await app.updateDevice({ isOnline: false });
  await fillDraft(app, page, "Masks on by the east hoist.", PHOTO_FILES.slice(0, 2));
  await app.pressButton("Post update");
  await app.waitForText("Pending");
  await app.captureState("updates/queue");
  await app.pressButton("Discard update");
  await app.captureState("updates/discard");

  await app.launch("/profile");
  await app.waitForText("2 unsent updates");
  await app.captureState("profile/unsent-updates");
  await app.pressButton("Sign out");
  await app.waitForText("Sign out anyway");
  await app.captureState("profile/sign-out-unsent");
});

test.describe("small phone with long text", () => {
  test.use(SMALL_PHONE);

  test("feed, detail and form", async ({ app, api, page }) => {
    await api.transformResponse<PageUpdateResponse>("GET /sites/:id/updates", (body) => ({
      ...body,
      items: body.items.slice(1).map(lengthenText),
    }));
    await api.transformResponse<PageCommentResponse>("GET /updates/:id/comments", (body) => ({
      ...body,
      items: body.items.map(lengthenText),
    }));
    await app.signInAtSite("worker", "updates");
    await app.waitForText(LONG_NAME);
    await app.captureState("updates/feed-small");
    await page.getByRole("button", { name: "1 comment", exact: true }).first().click();
    await page.getByRole("textbox").fill(LONG_TEXT.repeat(2));
    await app.captureState("updates/detail-small");
    await app.pressButton("Back");
    await app.pressButton("Discard");
    await fillDraft(app, page, LONG_TEXT, [...PHOTO_FILES, ...PHOTO_FILES]);
    await app.captureState("updates/new-small");
    await page.getByText("No signal?").scrollIntoViewIfNeeded();
    await app.captureState("updates/new-photos-small");
  });
});
