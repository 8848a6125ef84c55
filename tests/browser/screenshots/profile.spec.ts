import type { Page } from "@playwright/test";
import { join } from "node:path";
import type { ListDocumentsResponse, Profile } from "../../../src/api/generated";
import type { AppDriver } from "../support/AppDriver";
import { expect, SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

const PHOTO_PATH = join(__dirname, "../../support/fixtures/photo.jpg");

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

function buildPdfInput(name: string, sizeMb: number) {
  return { name, mimeType: "application/pdf", buffer: Buffer.alloc(sizeMb * 1024 * 1024, "%PDF-") };
}

async function openProfile(app: AppDriver, page: Page): Promise<void> {
  await app.signIn("worker");
  await app.launch("/profile");
  await expect(page.getByText("Expiring")).toBeVisible();
}

test("profile and settings", async ({ app, api, page }) => {
  await openProfile(app, page);
  await app.captureState("profile/profile");

  await getButton(page, /^Appearance/).click();
  await app.captureState("profile/appearance");
  await getButton(page, "Back").click();

  await getButton(page, "Edit profile").click();
  await app.captureState("profile/edit");
  await page.getByRole("textbox", { name: "Phone" }).fill("077");
  await app.pickFiles(getButton(page, "Gallery"), PHOTO_PATH);
  await expect(getButton(page, "Remove photo")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(page.getByText("Enter a full phone number")).toBeVisible();
  await app.captureState("profile/edit-invalid");
  await getButton(page, "Close").click();
  await app.captureState("profile/edit-discard");
  await getButton(page, "Discard").click();

  await app.updateDevice({ locationPermission: "denied" });
  await page.getByRole("switch", { name: "Location sharing" }).click();
  await expect(page.getByText("Location permission is needed")).toBeVisible();
  await page.mouse.wheel(0, 1000);
  await app.captureState("profile/location-denied");

  await getButton(page, "Sign out").click();
  await app.captureState("profile/sign-out");

  await api.replaceResponse("GET /me/documents", { items: [], nextCursor: null });
  await app.updateDevice({ isOnline: false });
  await app.launch("/profile");
  await expect(page.getByText("Expiring")).toBeVisible();
  await app.captureState("profile/offline");

  await app.updateDevice({ isOnline: true });
  await expect(page.getByText("No documents yet")).toBeVisible();
  await app.captureState("profile/empty");
});

test("profile loading and error", async ({ app, api, page }) => {
  await api.stallResponse("GET /me/documents");
  await app.signIn("unassigned");
  await app.launch("/profile");
  await expect(page.getByLabel("Loading your documents")).toBeVisible();
  await app.captureState("profile/loading");

  await api.failResponse("GET /me/documents");
  await app.launch("/profile");
  await expect(page.getByText("Couldn’t load your documents")).toBeVisible();
  await app.captureState("profile/error");
});

test("document viewer", async ({ app, api, page }) => {
  await openProfile(app, page);
  await getButton(page, /^Hot work licence/).click();
  await expect(page.getByRole("img", { name: "Hot work licence" })).toBeVisible();
  await app.captureState("documents/viewer");
  await getButton(page, "Delete").click();
  await app.captureState("documents/delete");

  await api.stallResponse("GET /media/:path");
  await app.launch("/profile");
  await getButton(page, /^Working at height/).click();
  await app.captureState("documents/viewer-loading");
  await getButton(page, "Back").click();

  await app.updateDevice({ isOnline: false });
  await getButton(page, /^Site access card/).click();
  await expect(page.getByText("Needs a connection")).toBeVisible();
  await app.captureState("documents/viewer-offline");
});

test("document upload", async ({ app, api, page }) => {
  await app.signIn("unassigned");
  await app.launch("/profile");
  await getButton(page, "Upload document").click();
  await app.captureState("documents/upload");

  await app.pickFiles(getButton(page, "Choose a file"), buildPdfInput("Crane manual.pdf", 11));
  await expect(page.getByText("File over 10 MB")).toBeVisible();
  await app.captureState("documents/upload-too-large");

  await getButton(page, "Remove file").click();
  await app.pickFiles(getButton(page, "Choose a file"), buildPdfInput("First aid.pdf", 2));
  await getButton(page, /^Expiry date/).click();
  await app.pickDate("2031-06-02");
  await api.stallResponse("POST /me/documents");
  await getButton(page, "Upload").click();
  await expect(page.getByText("100%")).toBeVisible();
  await app.captureState("documents/upload-progress");
});

test.describe("small phone", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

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
    await openProfile(app, page);
    await app.captureState("profile/small");
    await page.getByText("Documents", { exact: true }).hover();
    await page.mouse.wheel(0, 2000);
    await app.captureState("profile/small-settings");

    await getButton(page, "Upload document").click();
    await app.pickFiles(getButton(page, "Choose a file"), buildPdfInput(`${fileName}.pdf`, 1));
    await app.captureState("documents/upload-small");
  });
});
