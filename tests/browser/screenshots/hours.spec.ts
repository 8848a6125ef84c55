import type {
  SiteResponse,
  StatisticsResponse,
  TimesheetResponse,
} from "../../../src/api/generated";
import { buildTimesheet } from "../../support/builders/hoursBuilders";
import { SMALL_PHONE, test } from "../support/fixtures";

const VIEWS = [
  { tab: "My hours", name: "my-hours", subject: "the timesheet", emptyTitle: "No hours" },
  { tab: "Crew", name: "crew", subject: "the timesheet", emptyTitle: "No hours" },
  { tab: "Statistics", name: "statistics", subject: "statistics", emptyTitle: "No activity" },
];

test("my hours", async ({ app }) => {
  await app.signIn("worker", "/hours");
  await app.waitForText("07:00–17:30");
  await app.captureState("hours/my-hours");

  await app.updateDevice({ isOnline: false });
  await app.pressButton("Previous week");
  await app.waitForText("Last week");
  await app.captureState("hours/my-hours-offline");
});

test("crew and statistics", async ({ app, page }) => {
  await app.signIn("supervisor", "/hours");
  await page.getByLabel(/^Total hours/).waitFor();
  await app.captureState("hours/my-hours-supervisor");

  await app.selectTab("Crew");
  await app.pressButton(/^Site: /);
  await app.captureState("hours/site-picker");

  await app.selectOption("Harbour Point Tower");
  await app.pressButton(/^Amir Hadi/);
  await app.captureState("hours/crew");

  await app.selectTab("Statistics");
  await app.waitForText("Headcount by trade");
  await app.captureState("hours/statistics");

  await app.scrollToText("Retired");
  await app.captureState("hours/statistics-equipment");

  await app.pressButton(/^Period: /);
  await app.captureState("hours/period-picker");
});

test("loading", async ({ app, api }) => {
  await api.stallResponse("GET /timesheets");
  await api.stallResponse("GET /stats");
  await app.signIn("supervisor", "/hours");
  for (const { tab, name, subject } of VIEWS) {
    await app.selectTab(tab);
    await app.waitForSkeleton(subject);
    await app.captureState(`hours/${name}-loading`);
  }
});

test("empty", async ({ app, api }) => {
  await api.replaceResponse("GET /timesheets", buildTimesheet());
  await api.transformResponse<StatisticsResponse>("GET /stats", (body) => ({
    ...body,
    headcountByTrade: [],
  }));
  await app.signIn("supervisor", "/hours");
  for (const { tab, name, emptyTitle } of VIEWS) {
    await app.selectTab(tab);
    await app.waitForText(emptyTitle);
    await app.captureState(`hours/${name}-empty`);
  }
});

test.describe("small phone", () => {
  test.use(SMALL_PHONE);

  test("long text and large figures", async ({ app, api, page }) => {
    const siteName = "Northern Ring Road Interchange and Service Tunnel, Phase 2";
    const displayName = "Maximiliana Featherstonehaugh-Virtanen";
    const trade = "Heating and ventilation commissioning engineer";
    const totals = { totalHours: 12345.75, overtimeHours: 1234.5 };
    await api.transformResponse<{ items: SiteResponse[] }>("GET /sites", ({ items }) => ({
      items: items.map((site) => ({
        ...site,
        name: siteName,
        features: [...site.features, "equipment"],
      })),
    }));
    await api.transformResponse<TimesheetResponse>("GET /timesheets", (body) => ({
      ...body,
      items: body.items.map((entry) => ({ ...entry, siteName })),
      totalsByUser: body.totalsByUser.map((row) => ({
        ...row,
        user: { ...row.user, displayName, trade },
      })),
    }));
    await api.transformResponse<StatisticsResponse>("GET /stats", (body) => ({
      ...body,
      ...totals,
      headcountByTrade: [{ trade, count: 120 }, ...body.headcountByTrade],
    }));
    await app.signIn("supervisor", "/hours");
    await page.getByLabel(/^Total hours/).waitFor();
    await app.captureState("hours/my-hours-small");

    await app.scrollToText("Entries");
    await app.captureState("hours/my-hours-entries-small");

    await app.selectTab("Crew");
    const memberRow = page.getByRole("button", { name: displayName }).first();
    await memberRow.click();
    await memberRow.evaluate((element) => element.scrollIntoView());
    await app.captureState("hours/crew-small");

    await app.selectTab("Statistics");
    await app.waitForText("Headcount by trade");
    await app.captureState("hours/statistics-small");

    await app.scrollToText("Retired");
    await app.captureState("hours/statistics-equipment-small");
  });
});
