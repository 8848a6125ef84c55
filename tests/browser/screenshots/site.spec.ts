import type { DiaryEntryResponse, SiteResponse } from "../../../src/api/generated";
import { EMPTY_PAGE, SMALL_PHONE, test } from "../support/fixtures";
import { showDiaryEntry } from "../support/showDiaryEntry";

test("overview and diary", async ({ app, api }) => {
  await app.signInAtSite("supervisor", "overview");
  await app.waitForText("Latest readings");
  await app.waitUntilLoaded();
  await app.captureState("site/overview");

  await showDiaryEntry(app);
  await app.captureState("diary/entry");

  await app.pressButton(/choose a date/);
  await app.pickDate("2020-05-13");
  await app.waitForText("No diary for this date");
  await app.captureState("diary/empty");

  await api.stallResponse("GET /sites/:id/diary");
  await app.pressButton(/choose a date/);
  await app.pickDate("2020-09-30");
  await app.waitForSkeleton("the diary");
  await app.captureState("diary/loading");
});

test("loading site", async ({ app, api }) => {
  await api.stallResponse("GET /sites");
  await api.stallResponse("GET /sites/:id");
  await app.signInAtSite("supervisor", "overview");
  await app.waitForSkeleton("the site");
  await app.captureState("site/loading");
});

test("loading overview", async ({ app, api }) => {
  await api.stallResponse("GET /sites/:id/:section");
  await api.stallResponse("GET /alerts");
  await app.signInAtSite("supervisor", "overview");
  await app.waitForSkeleton("open alerts");
  await app.captureState("site/overview-loading");
});

test("empty overview", async ({ app, api }) => {
  await api.replaceResponse("GET /sites/:id/presence", { items: [], crewCount: 20 });
  await api.replaceResponse("GET /sites/:id/updates", EMPTY_PAGE);
  await app.signInAtSite("supervisor", "overview", "Eastgate School");
  await app.waitForText("No updates yet");
  await app.waitUntilLoaded();
  await app.captureState("site/overview-empty");
});

test.describe("small phone", () => {
  test.use(SMALL_PHONE);

  test("long text", async ({ app, api }) => {
    await api.transformResponse<{ items: SiteResponse[] }>("GET /sites", ({ items }) => ({
      items: items.map((site) => ({ ...site, name: `${site.name} and Underground Car Park` })),
    }));
    await api.replaceResponse("GET /diary/recent", { items: [] });
    const weather = "Sleet until noon, then gusts of 18 m/s, −4 °C";
    await api.transformResponse<DiaryEntryResponse>("GET /sites/:id/diary", (entry) => ({
      ...entry,
      weather,
    }));
    await app.signInAtSite("supervisor", "overview");
    await app.waitForText("Latest readings");
    await app.waitUntilLoaded();
    await app.captureState("site/overview-small");
    await app.scrollToText("Latest readings");
    await app.captureState("site/overview-end-small");

    await showDiaryEntry(app);
    await app.waitForText(weather);
    await app.captureState("diary/entry-small");
  });
});
