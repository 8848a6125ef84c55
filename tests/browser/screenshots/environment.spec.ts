import type { ForecastResponse, SensorSeries } from "../../../src/api/generated";
import type { ApiInterceptor } from "../support/ApiInterceptor";
import { expect, SMALL_PHONE, test } from "../support/fixtures";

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
  await app.signInAtSite("supervisor", "environment");
  const chart = page.getByRole("img", { name: /PM2.5 in the last 24 hours/ });
  await expect(chart).toBeVisible();
  await app.captureState("environment/readings");

  await chart.hover();
  await page.mouse.down();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + 0.7 * width, y + height / 2, { steps: 8 });
  await app.waitForText(/^(Today|Yesterday), \d\d:\d\d$/);
  await app.captureState("environment/drag");
  await page.mouse.up();
  await expect(page.getByText(/^(Today|Yesterday), /)).toHaveCount(0);
});

test("stale sensor with a gap, offline", async ({ app, api }) => {
  await transformSensors(api, ({ series }) => ({
    series: series.filter((_, index) => index < 120 || index === 140 || index > 160),
  }));
  await app.signInAtSite("supervisor", "environment", "Millbrook Bridge");
  await app.waitForText("stale");
  await app.captureState("environment/stale");

  await app.pressButton(/Noise/);
  await app.updateDevice({ isOnline: false });
  await app.waitForText(/^Offline/);
  await app.captureState("environment/gap-offline");
});

test("forecast", async ({ app, api, page }) => {
  await app.signInAtSite("supervisor", "environment", "Eastgate School");
  await app.waitForText("Forecast, not measured");
  await app.captureState("environment/forecast");

  await api.transformResponse<ForecastResponse>("GET /sites/:id/forecast", (body) => ({
    ...body,
    items: [],
  }));
  await page.reload();
  await app.waitForText("No forecast yet");
  await app.captureState("environment/no-forecast");
});

test("loading and empty", async ({ app, api, page }) => {
  await api.stallResponse("GET /sites/:id/readings");
  await app.signInAtSite("supervisor", "environment");
  await app.waitForSkeleton("readings");
  await app.captureState("environment/loading");

  await transformSensors(api, () => ({ latest: null, series: [] }));
  await page.reload();
  await app.waitForText("No readings in the last 24 hours");
  await app.captureState("environment/empty");
});

test.describe("small phone", () => {
  test.use(SMALL_PHONE);

  test("long names", async ({ app, api, page }) => {
    await transformSensors(api, ({ name }) => ({
      name: `${name} beside the temporary pedestrian footbridge on the north-eastern boundary`,
    }));
    await app.signInAtSite("supervisor", "environment");
    await app.waitForText("Above limit");
    await app.captureState("environment/readings-small");

    await page.getByRole("button", { name: /^Wind/ }).scrollIntoViewIfNeeded();
    await app.captureState("environment/tiles-small");
    await app.pressButton(/^Wind/);
    await expect(page.getByRole("heading", { name: "Wind" })).toBeInViewport();
  });
});
