import type { Page } from "@playwright/test";
import type { SiteResponse } from "../../../src/api/generated";
import type { ApiInterceptor } from "../support/ApiInterceptor";
import { expect, SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

function transformSites(api: ApiInterceptor, transform: (sites: SiteResponse[]) => SiteResponse[]) {
  return api.transformResponse<{ items: SiteResponse[] }>("GET /sites", ({ items }) => ({
    items: transform(items),
  }));
}

async function selectCriticalSite(page: Page) {
  await page.getByRole("button", { name: "Site list" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Harbour Point Tower/ })
    .click();
  await expect(page.getByRole("button", { name: "Open site" })).toBeVisible();
}

test("pins and site sheet", async ({ app, page }) => {
  await app.signIn("supervisor");
  await expect(page.getByTestId("site-pin").first()).toBeVisible();
  await app.captureState("map/pins");

  await page.getByRole("button", { name: "Harbour Point Tower, Critical" }).click();
  await expect(page.getByRole("button", { name: "Open site" })).toBeVisible();
  await app.captureState("map/site-sheet");

  await page.getByRole("button", { name: "Show all sites" }).click();
  await page.getByRole("button", { name: "Old Foundry Yard, Closed" }).click();
  await expect(page.getByText("No readings yet")).toBeVisible();
  await app.captureState("map/site-sheet-closed-site");
});

test("site list", async ({ app, page }) => {
  await app.signIn("supervisor");
  await page.getByRole("button", { name: /^Search your/ }).click();
  await expect(page.getByRole("searchbox")).toBeFocused();
  await app.captureState("map/site-list");

  await page.getByRole("searchbox").fill("airport");
  await expect(page.getByText("No matching sites")).toBeVisible();
  await app.captureState("map/site-list-no-match");
});

test("map opened after a deep link", async ({ app, page }) => {
  await app.signIn("worker");
  await app.launch("/alerts");
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.getByTestId("site-pin")).toHaveCount(2);
  await app.captureState("map/pins-worker");
});

test("own position", async ({ app, page }) => {
  await app.signIn("worker");
  await app.updateDevice({ locationPermission: "blocked" });
  await page.getByRole("button", { name: "Show my position" }).click();
  await expect(page.getByText("Location permission is needed")).toBeVisible();
  await app.captureState("map/position-denied");

  await app.updateDevice({ locationPermission: "granted" });
  await page.getByRole("button", { name: "Show my position" }).click();
  await expect(page.getByLabel("Your position")).toBeVisible();
  await app.captureState("map/position");
});

test("clusters outside the street tiles", async ({ app, api, page }) => {
  await transformSites(api, (sites) =>
    sites.map((site, index) => ({ ...site, lat: [52.52, 50.08, 47.8][index % 3] ?? 0, lng: 13.4 })),
  );
  await app.signIn("supervisor");
  await expect(page.getByTestId("site-cluster")).toHaveCount(3);
  await app.captureState("map/clusters");
});

test("loading", async ({ app, api, page }) => {
  await api.stallResponse("GET /sites");
  await app.signIn("worker");
  await expect(page.getByLabel("Loading your sites")).toBeVisible();
  await app.captureState("map/loading");
});

test("error", async ({ app, api, page }) => {
  await api.failResponse("GET /sites");
  await app.signIn("worker");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await app.captureState("map/error");
});

test("offline", async ({ app, page }) => {
  await app.signIn("worker");
  await expect(page.getByTestId("site-pin")).toHaveCount(2);
  await app.updateDevice({ isOnline: false });
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await app.captureState("map/offline");
});

test("no sites", async ({ app, page }) => {
  await app.signIn("unassigned");
  await expect(page.getByText("No worksites assigned")).toBeVisible();
  await app.captureState("map/empty");
});

test.describe("small phone", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test("long names", async ({ app, api, page }) => {
    await transformSites(api, (sites) =>
      sites.map((site) => ({ ...site, name: `${site.name} and Underground Car Park, Phase 2` })),
    );
    await app.signIn("supervisor");
    await expect(page.getByText("1 Critical")).toBeVisible();
    await app.captureState("map/small-pins");

    await selectCriticalSite(page);
    await app.captureState("map/small-site-sheet");
  });
});
