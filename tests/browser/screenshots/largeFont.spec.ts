import type { AppDriver } from "../support/AppDriver";
import { expect, test } from "../support/fixtures";
import { showDiaryEntry } from "../support/showDiaryEntry";

test.use({ deviceSettings: { fontScale: 2 }, colorSchemes: ["light"] });

async function captureScreen(app: AppDriver, name: string, expectedText: string): Promise<void> {
  await app.waitForText(expectedText);
  await app.waitUntilLoaded();
  await app.captureState(`large-font/${name}`);
}

async function captureSection(app: AppDriver, name: string, title: string): Promise<void> {
  await app.scrollToText(title);
  await app.captureState(`large-font/${name}`);
}

test("sign-in", async ({ app, api, page }) => {
  await api.replaceResponse("POST /auth/start", undefined, 204);
  await app.launch();
  await expect(page.getByText("Send code")).toHaveCSS("font-size", "32px");
  await app.captureState("large-font/sign-in");
  await app.requestCode("worker");
  await captureScreen(app, "code", "Valid for 10 minutes");
});

test("map and site", async ({ app }) => {
  await app.signIn("supervisor");
  await captureScreen(app, "map", "1 Critical");
  await app.pressButton("Site list");
  await app.captureState("large-font/site-list");
  await app.pressButton(/^Harbour Point Tower/);
  await captureScreen(app, "site-sheet", "Open site");
  await app.pressButton("Open site");
  await captureScreen(app, "overview", "Latest readings");
  await captureSection(app, "overview-readings", "Latest readings");
  await showDiaryEntry(app);
  await app.captureState("large-font/diary");
  await app.selectTab("Environment");
  await captureScreen(app, "environment", "Above limit");
  await app.selectTab("Updates");
  await captureScreen(app, "updates", "2 comments");
  await app.pressButton("New update");
  await captureScreen(app, "new-update", "Post update");
});

test("alerts", async ({ app }) => {
  await app.signIn("supervisor", "/alerts");
  await captureScreen(app, "alerts", "PM2.5 at 131");
  await app.getText("PM2.5 at 131").click();
  await captureScreen(app, "alert-detail", "View readings");
});

test("hours", async ({ app }) => {
  await app.signIn("supervisor", "/hours");
  await captureScreen(app, "my-hours", "Entries");
  await captureSection(app, "my-hours-entries", "Entries");
  await app.selectTab("Crew");
  await captureScreen(app, "crew", "People");
  await app.selectTab("Statistics");
  await captureScreen(app, "statistics", "Headcount by trade");
  await captureSection(app, "statistics-headcount", "Headcount by trade");
});

test("worker's devices and profile", async ({ app }) => {
  await app.signIn("worker", "/devices");
  await captureScreen(app, "my-devices", "Waiting for you");
  await app.selectTab("Profile");
  await captureScreen(app, "profile", "Expiring");
  await captureSection(app, "profile-settings", "Settings");
  await app.pressButton("Sign out");
  await captureScreen(app, "sign-out", "Stay signed in");
});

test("storekeeper's devices", async ({ app, page }) => {
  await app.signIn("storekeeper", "/devices?section=requests");
  await captureScreen(app, "requests", "Incoming");
  await app.selectTab("Inventory");
  await captureScreen(app, "inventory", "SW-0012");
  await app.pressButton(/SW-0012/);
  await captureScreen(app, "device-detail", "Custody history");
  await app.launch("/scanner");
  await expect(page.getByTestId("scanner-view")).toBeVisible();
  await app.scanBarcode("SW-0219");
  await captureScreen(app, "scanner", "Cordless breaker");
});
