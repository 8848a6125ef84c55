import type { Page } from "@playwright/test";
import type { ForecastResponse, SensorSeries, SiteResponse } from "../../../src/api/generated";
import type { ApiInterceptor } from "../support/ApiInterceptor";
import type { AppDriver } from "../support/AppDriver";
import { expect, SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

async function openSiteTab(app: AppDriver, page: Page, siteName: string, tab = "environment") {
  const sitesResponse = page.waitForResponse(/\/sites$/);
  await app.signIn("supervisor");
  const sites: SiteResponse[] = (await (await sitesResponse).json()).items;
  await app.launch(`/sites/${sites.find(({ name }) => name === siteName)?.id}/${tab}`);
}

function transformSensors(
  api: ApiInterceptor,
  getChanges: (sensor: SensorSeries) => Partial<SensorSeries>,
) {
  return api.transformResponse<{ items: SensorSeries[] }>(
    "GET /sites/:id/readings",
    ({ items }) => ({
      items: items.map((sensor) => ({ ...sensor, ...getChanges(sensor) })),
    }),
  );
}

test("readings", async ({ app, page }) => {
  await openSiteTab(app, page, "Harbour Point Tower", "overview");
  await expect(page.getByText("Latest readings")).toBeVisible();
  await app.captureState("environment/overview");

  await page.getByRole("tab", { name: "Environment" }).click();
  const chart = page.getByRole("img", { name: /PM2.5 in the last 24 hours/ });
  await expect(chart).toBeVisible();
  await app.captureState("environment/readings");

  await chart.hover();
  await page.mouse.down();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + 0.7 * width, y + height / 2, { steps: 8 });
  await expect(page.getByText(/^(Today|Yesterday), \d\d:\d\d$/)).toBeVisible();
  await app.captureState("environment/drag");
  await page.mouse.up();
  await expect(page.getByText(/^(Today|Yesterday), /)).toHaveCount(0);
});

test("stale sensor with a gap, offline", async ({ app, api, page }) => {
  await transformSensors(api, ({ series }) => ({
    series: series.filter((_, index) => index < 120 || index === 140 || index > 160),
  }));
  await openSiteTab(app, page, "Millbrook Bridge");
  await expect(page.getByText("stale")).toBeVisible();
  await app.captureState("environment/stale");

  await page.getByRole("button", { name: /Noise/ }).click();
  await app.updateDevice({ isOnline: false });
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await app.captureState("environment/gap-offline");
});

test("forecast", async ({ app, api, page }) => {
  await openSiteTab(app, page, "Eastgate School");
  await expect(page.getByText("Forecast, not measured")).toBeVisible();
  await app.captureState("environment/forecast");

  await api.transformResponse<ForecastResponse>("GET /sites/:id/forecast", (body) => ({
    ...body,
    items: [],
  }));
  await page.reload();
  await expect(page.getByText("No forecast yet")).toBeVisible();
  await app.captureState("environment/no-forecast");
});

test("loading and empty", async ({ app, api, page }) => {
  await api.stallResponse("GET /sites/:id/readings");
  await openSiteTab(app, page, "Harbour Point Tower");
  await expect(page.getByRole("progressbar", { name: "Loading readings" })).toBeVisible();
  await app.captureState("environment/loading");

  await transformSensors(api, () => ({ latest: null, series: [] }));
  await page.reload();
  await expect(page.getByText("No readings in the last 24 hours")).toBeVisible();
  await app.captureState("environment/empty");
});

test.describe("small phone", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test("long names", async ({ app, api, page }) => {
    await transformSensors(api, ({ name }) => ({
      name: `${name} beside the temporary pedestrian footbridge on the north-eastern boundary`,
    }));
    await openSiteTab(app, page, "Harbour Point Tower");
    await expect(page.getByText("Above limit")).toBeVisible();
    await app.captureState("environment/small");

    await page.getByRole("button", { name: /^Wind/ }).scrollIntoViewIfNeeded();
    await app.captureState("environment/small-tiles");
    await page.getByRole("button", { name: /^Wind/ }).click();
    await expect(page.getByRole("heading", { name: "Wind" })).toBeInViewport();
  });
});
