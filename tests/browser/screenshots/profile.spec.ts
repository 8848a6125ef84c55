import type { Page } from "@playwright/test";
import { join } from "node:path";
import type { ListDocumentsResponse, Profile } from "../../../src/api/generated";
import type { AppDriver } from "../support/AppDriver";
import { EMPTY_PAGE, expect, SMALL_PHONE, test } from "../support/fixtures";

const PHOTO_PATH = join(__dirname, "../../support/fixtures/photo.jpg");

function buildPdfInput(name: string, sizeMb: number) {
  return { name, mimeType: "application/pdf", buffer: Buffer.alloc(sizeMb * 1024 * 1024, "%PDF-") };
}

async function openProfile(app: AppDriver): Promise<void> {
  await app.signIn("worker", "/profile");
  await app.waitForText("Expiring");
}

/** Chromium's PDF viewer is an extension in a nested frame. */
async function waitForPdf(page: Page): Promise<void> {
  const findPluginFrame = () =>
    page.frames().find((frame) => frame.parentFrame()?.url().startsWith("chrome-extension:"));
  await expect.poll(findPluginFrame).toBeDefined();
  await findPluginFrame().waitForLoadState("networkidle");
}

test("profile and settings", async ({ app, api, page }) => {
  await openProfile(app);
  await app.captureState("profile/profile");

  await app.pressButton(/^Appearance/);
  await app.captureState("profile/appearance");
  await app.pressButton("Back");

  await app.pressButton("Edit profile");
  await app.captureState("profile/edit");
  await page.getByRole("textbox", { name: "Phone" }).fill("077");
  await app.pickFiles("Gallery", PHOTO_PATH);
  await expect(page.getByRole("button", { name: "Remove photo" })).toBeVisible();
  await app.pressButton("Save");
  await app.waitForText("Enter a full phone number");
  await app.captureState("profile/edit-invalid");
  await app.pressButton("Close");
  await app.captureState("profile/edit-discard");
  await app.pressButton("Discard");

  await app.updateDevice({ locationPermission: "denied" });
  await page.getByRole("switch", { name: "Location sharing" }).click();
  await app.waitForText("Location permission is needed");
  await page.mouse.wheel(0, 1000);
  await app.captureState("profile/location-denied");

  await app.pressButton("Sign out");
  await app.captureState("profile/sign-out");

  await api.replaceResponse("GET /me/documents", EMPTY_PAGE);
  await app.updateDevice({ isOnline: false });
  await app.launch("/profile");
  await app.waitForText("Expiring");
  await app.captureState("profile/offline");

  await app.updateDevice({ isOnline: true });
  await app.waitForText("No documents yet");
  await app.captureState("profile/empty");
});

test("profile loading and error", async ({ app, api }) => {
  await api.stallResponse("GET /me/documents");
  await app.signIn("unassigned", "/profile");
  await app.waitForSkeleton("your documents");
  await app.captureState("profile/loading");

  await api.failResponse("GET /me/documents");
  await app.launch("/profile");
  await app.waitForText("Couldn’t load your documents");
  await app.captureState("profile/error");
});

test("document viewer", async ({ app, page }) => {
  await openProfile(app);
  await app.pressButton(/^Hot work licence/);
  await expect(page.getByRole("img", { name: "Hot work licence" })).toBeVisible();
  await app.captureState("documents/viewer");
  await app.pressButton("Delete");
  await app.captureState("documents/delete");
  await app.pressButton(/^(Cancel|Keep)/);
  await app.pressButton("Back");

  await app.pressButton(/^Working at height/);
  await waitForPdf(page);
  await app.captureState("documents/viewer-pdf");
});

test("document viewer without the file", async ({ app, api }) => {
  await api.stallResponse("GET /media/:path");
  await openProfile(app);
  await app.pressButton(/^Working at height/);
  await app.captureState("documents/viewer-loading");
  await app.pressButton("Back");

  await app.updateDevice({ isOnline: false });
  await app.pressButton(/^Site access card/);
  await app.waitForText("Needs a connection");
  await app.captureState("documents/viewer-offline");
});

test("document upload", async ({ app, api }) => {
  await app.signIn("unassigned", "/profile");
  await app.pressButton("Upload document");
  await app.captureState("documents/upload");

  await app.pickFiles("Choose a file", buildPdfInput("Crane manual.pdf", 11));
  await app.waitForText("File over 10 MB");
  await app.captureState("documents/upload-too-large");

  await app.pressButton("Remove file");
  await app.pickFiles("Choose a file", buildPdfInput("First aid.pdf", 2));
  await app.pressButton(/^Expiry date/);
  await app.pickDate("2031-06-02");
  await api.stallResponse("POST /me/documents");
  await app.pressButton("Upload");
  await app.waitForText("100%");
  await app.captureState("documents/upload-progress");
});

test.describe("small phone", () => {
  test.use(SMALL_PHONE);

  test("profile with long text", async ({ app, api, page }) => {
    const fileName = "Mobile elevating work platform operator certificate, categories 3a and 3b";
    await api.transformResponse<Profile>("GET /me", (profile) => ({
      ...profile,
      displayName: "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff",
      email: "maximiliana.wolfeschlegelsteinhausen@construction.example.com",
      trade: "Reinforced concrete formwork specialist",
    }));
    await api.transformResponse<ListDocumentsResponse>("GET /me/documents", (body) => ({
      ...body,
      items: body.items.map((document) => ({ ...document, fileName })),
    }));
    await openProfile(app);
    await app.captureState("profile/profile-small");
    await page.getByText("Documents", { exact: true }).hover();
    await page.mouse.wheel(0, 2000);
    await app.captureState("profile/settings-small");

    await app.pressButton("Upload document");
    await app.pickFiles("Choose a file", buildPdfInput(`${fileName}.pdf`, 1));
    await app.captureState("documents/upload-small");
  });
});
