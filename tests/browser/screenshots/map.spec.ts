import type { SiteResponse } from "../../../src/api/generated";
import type { ApiInterceptor } from "../support/ApiInterceptor";
import { EMPTY_PAGE, expect, SMALL_PHONE, test } from "../support/fixtures";

function transformSites(api: ApiInterceptor, transform: (sites: SiteResponse[]) => SiteResponse[]) {
  return api.transformResponse<{ items: SiteResponse[] }>("GET /sites", ({ items }) => ({
    items: transform(items),
  }));
}

test("pins and site sheet", async ({ app, page }) => {
  await app.signIn("supervisor");
  await expect(page.getByTestId("site-pin").first()).toBeVisible();
  await app.captureState("map/pins");

  await app.pressButton("Harbour Point Tower, Critical");
  await expect(page.getByRole("button", { name: "Open site" })).toBeVisible();
  await app.captureState("map/site-sheet");

  await app.pressButton("Show all sites");
  await app.pressButton("Old Foundry Yard, Closed");
  await app.waitForText("No readings yet");
  await app.captureState("map/site-sheet-closed-site");
});

test("site list", async ({ app, page }) => {
  await app.signIn("supervisor");
  await app.pressButton(/^Search your/);
  await expect(page.getByRole("searchbox")).toBeFocused();
  await app.captureState("map/site-list");

  await page.getByRole("searchbox").fill("airport");
  await app.waitForText("No matching sites");
  await app.captureState("map/site-list-no-match");
});

test("map opened after a deep link", async ({ app, page }) => {
  await app.signIn("worker", "/alerts");
  await app.selectTab("Map");
  await expect(page.getByTestId("site-pin")).toHaveCount(2);
  await app.captureState("map/pins-worker");

  await app.updateDevice({ isOnline: false });
  await app.waitForText(/^Offline/);
  await app.captureState("map/offline");
});

test("own position", async ({ app, page }) => {
  await app.signIn("worker");
  await app.updateDevice({ locationPermission: "blocked" });
  await app.pressButton("Show my position");
  await app.waitForText("Location permission is needed");
  await app.captureState("map/position-denied");

  await app.updateDevice({ locationPermission: "granted" });
  await app.pressButton("Show my position");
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

test("loading", async ({ app, api }) => {
  await api.stallResponse("GET /sites");
  await app.signIn("worker");
  await app.waitForSkeleton("your sites");
  await app.captureState("map/loading");
});

test("error", async ({ app, api, page }) => {
  await api.failResponse("GET /sites");
  await app.signIn("worker");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await app.captureState("map/error");
});

test("no sites", async ({ app }) => {
  await app.signIn("unassigned");
  await app.waitForText("No worksites assigned");
  await app.captureState("map/empty");
});

test.describe("build without a map", () => {
  test.use({ deviceSettings: { hasMap: false } });

  test("site list", async ({ app }) => {
    await app.signIn("supervisor");
    await app.waitForText("Harbour Point Tower");
    await app.captureState("map/no-map");
  });

  test("loading and empty", async ({ app, api }) => {
    await api.stallResponse("GET /sites");
    await app.signIn("unassigned");
    await app.waitForSkeleton("your sites");
    await app.captureState("map/no-map-loading");

    await api.replaceResponse("GET /sites", EMPTY_PAGE);
    await app.launch();
    await app.waitForText("No worksites assigned");
    await app.captureState("map/no-map-empty");
  });
});

test.describe("small phone", () => {
  test.use(SMALL_PHONE);

  test("long names", async ({ app, api }) => {
    await transformSites(api, (sites) =>
      sites.map((site) => ({ ...site, name: `${site.name} and Underground Car Park, Phase 2` })),
    );
    await app.signIn("supervisor");
    await app.waitForText("1 Critical");
    await app.captureState("map/pins-small");

    await app.pressButton("Site list");
    await app.captureState("map/site-list-small");
    await app.pressButton(/^Harbour Point Tower/);
    await app.waitForText("Open site");
    await app.captureState("map/site-sheet-small");
  });
});
