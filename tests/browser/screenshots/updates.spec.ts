import type { Page } from "@playwright/test";
import { join } from "node:path";
import type {
  PageCommentResponse,
  PageUpdateResponse,
  UpdateResponse,
} from "../../../src/api/generated";
import type { AppDriver } from "../support/AppDriver";
import { expect, SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

const PHOTO_FILES = ["scaffold", "tower", "rebar"].map((name) =>
  join(__dirname, `../../../dev/demo-data/photos/${name}.jpg`),
);
const POST_TEXT =
  "East scaffold is up to level 6 and tagged. Edge protection is in place for the pour tomorrow.";
const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff";
const LONG_TEXT = "Bewehrungsabnahmeprotokollnachbesserung on the east side is overdue. ".repeat(5);

const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function openSite(app: AppDriver, page: Page, tab = "updates"): Promise<void> {
  const sitesResponse = page.waitForResponse((response) => response.url().endsWith("/sites"));
  await app.signIn("worker");
  const { items } = await (await sitesResponse).json();
  await app.launch(`/sites/${items[0].id}/${tab}`);
  await expect(page.getByRole("tab", { name: "Updates" })).toBeVisible();
}

async function fillDraft(app: AppDriver, page: Page, text: string, photos: string[]) {
  await getButton(page, "New update").click();
  if (photos.length > 0) await app.pickFiles(getButton(page, "Gallery"), photos);
  await page.getByRole("textbox").fill(text);
  await expect(page.getByText(`${photos.length} of 6`)).toBeVisible();
}

function lengthenText<Post extends Pick<UpdateResponse, "author" | "text">>(post: Post): Post {
  return { ...post, text: LONG_TEXT, author: { ...post.author, displayName: LONG_NAME } };
}

test("feed, detail and photo viewer", async ({ app, page }) => {
  await openSite(app, page, "overview");
  await page.getByText("Level 6 slab steel").scrollIntoViewIfNeeded();
  await app.captureState("updates/latest-update");
  await getButton(page, "See all updates").click();
  await app.captureState("updates/feed");
  await getButton(page, "2 comments").click();
  await expect(page.getByText("Cover blocks")).toBeVisible();
  await app.captureState("updates/detail");
  await getButton(page, "View photo 2 of 2").click();
  await app.captureState("updates/viewer");
  await page.getByRole("img", { name: "Photo 2" }).dblclick();
  await app.captureState("updates/viewer-zoomed");
});

test("post without comments", async ({ app, page }) => {
  await openSite(app, page);
  await page.getByText("two bundles").click();
  await expect(page.getByText("No comments yet")).toBeVisible();
  await page.getByRole("textbox").fill("Can we borrow some from Millbrook?");
  await app.captureState("updates/no-comments");
});

test("loading and empty feed", async ({ app, api, page }) => {
  await api.stallResponse("GET /sites/:id/updates");
  await openSite(app, page);
  await app.captureState("updates/loading");
  await api.replaceResponse("GET /sites/:id/updates", { items: [], nextCursor: null });
  await page.reload();
  await expect(page.getByText("No updates yet")).toBeVisible();
  await app.captureState("updates/empty");
});

test("new update", async ({ app, page }) => {
  await openSite(app, page);
  await fillDraft(app, page, POST_TEXT, PHOTO_FILES);
  await app.captureState("updates/new");
  await getButton(page, "Close").click();
  await app.captureState("updates/new-close");
  await getButton(page, "Discard draft").click();
  await app.updateDevice({ cameraPermission: "blocked" });
  await getButton(page, "New update").click();
  await getButton(page, "Take photo").click();
  await getButton(page, "Post update").click();
  await app.captureState("updates/new-errors");
});

test("pending and failed posts", async ({ app, api, page }) => {
  await api.failResponse("POST /sites/:id/updates", 403, "forbidden");
  await openSite(app, page);
  await fillDraft(app, page, "The hoist gate on level 4 doesn’t latch.", []);
  await getButton(page, "Post update").click();
  await page.getByText("Tap to review").click();
  await app.captureState("updates/unsent");
  await getButton(page, "Back").click();
  await app.updateDevice({ isOnline: false });
  await fillDraft(app, page, "Masks on by the east hoist.", PHOTO_FILES.slice(0, 2));
  await getButton(page, "Post update").click();
  await expect(page.getByText("Pending")).toBeVisible();
  await app.captureState("updates/queue");
  await getButton(page, "Discard update").click();
  await app.captureState("updates/discard");
});

test.describe("small phone with long text", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test("feed, detail and form", async ({ app, api, page }) => {
    await api.transformResponse<PageUpdateResponse>("GET /sites/:id/updates", (body) => ({
      ...body,
      items: body.items.slice(1).map(lengthenText),
    }));
    await api.transformResponse<PageCommentResponse>("GET /updates/:id/comments", (body) => ({
      ...body,
      items: body.items.map(lengthenText),
    }));
    await openSite(app, page);
    await expect(page.getByText(LONG_NAME).first()).toBeVisible();
    await app.captureState("updates/small-feed");
    await getButton(page, "1 comment").first().click();
    await page.getByRole("textbox").fill(LONG_TEXT.repeat(2));
    await app.captureState("updates/small-detail");
    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();
    await fillDraft(app, page, LONG_TEXT, [...PHOTO_FILES, ...PHOTO_FILES]);
    await app.captureState("updates/small-new");
    await page.getByText("No signal?").scrollIntoViewIfNeeded();
    await app.captureState("updates/small-new-photos");
  });
});
