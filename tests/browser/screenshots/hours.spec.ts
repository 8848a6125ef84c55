import type { Locator, Page } from "@playwright/test";
import type {
  SiteResponse,
  StatisticsResponse,
  TimesheetResponse,
} from "../../../src/api/generated";
import { buildTimesheet } from "../../support/builders/hoursBuilders";
import { SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).click();
}

test("my hours", async ({ app, page }) => {
  await app.signIn("worker");
  await openTab(page, "Hours");
  await page.getByText("07:00–17:30").waitFor();
  await app.captureState("hours/my-hours");

  await app.updateDevice({ isOnline: false });
  await page.getByRole("button", { name: "Previous week" }).click();
  await page.getByText("Last week").waitFor();
  await app.captureState("hours/my-hours-offline");

  await page.getByRole("button", { name: "Previous week" }).click();
  await page.getByText("Needs a connection").waitFor();
  await app.captureState("hours/my-hours-needs-connection");
});

test("crew and statistics", async ({ app, page }) => {
  await app.signIn("supervisor");
  await openTab(page, "Hours");
  await page.getByLabel(/^Total hours/).waitFor();
  await app.captureState("hours/my-hours-supervisor");

  await openTab(page, "Crew");
  await page.getByRole("button", { name: /^Site: / }).click();
  await app.captureState("hours/site-picker");

  await page.getByRole("radio", { name: "Harbour Point Tower" }).click();
  await page.getByRole("button", { name: /^Amir Hadi/ }).click();
  await app.captureState("hours/crew");

  await openTab(page, "Statistics");
  await page.getByText("Headcount by trade").waitFor();
  await app.captureState("hours/statistics");

  await page.getByText("Retired").evaluate((element) => element.scrollIntoView());
  await app.captureState("hours/statistics-equipment");

  await page.getByRole("button", { name: /^Period: / }).click();
  await app.captureState("hours/period-picker");
});

test("loading, error and empty states", async ({ app, api, page }) => {
  test.slow();

  async function captureViews(state: string, expectedContent: Locator): Promise<void> {
    await app.launch("/hours");
    for (const name of ["My hours", "Crew", "Statistics"]) {
      await openTab(page, name);
      await expectedContent.waitFor();
      await app.captureState(`hours/${name.toLowerCase().replace(" ", "-")}-${state}`);
    }
  }

  await api.stallResponse("GET /timesheets");
  await api.stallResponse("GET /stats");
  await app.signIn("supervisor");
  await captureViews("loading", page.getByLabel(/^Loading (the timesheet|statistics)/));

  await api.failResponse("GET /timesheets");
  await api.failResponse("GET /stats");
  await captureViews("error", page.getByText(/^Couldn’t load/));

  await api.replaceResponse("GET /timesheets", buildTimesheet());
  await api.transformResponse<StatisticsResponse>("GET /stats", (body) => ({
    ...body,
    headcountByTrade: [],
  }));
  await captureViews("empty", page.getByText(/^No (hours|activity)/));
});

test.describe("small phone", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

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
    await app.signIn("supervisor");

    await openTab(page, "Hours");
    await page.getByLabel(/^Total hours/).waitFor();
    await app.captureState("hours/my-hours-small");

    await page.getByText("Entries").evaluate((element) => element.scrollIntoView());
    await app.captureState("hours/my-hours-entries-small");

    await openTab(page, "Crew");
    const memberRow = page.getByRole("button", { name: displayName }).first();
    await memberRow.click();
    await memberRow.evaluate((element) => element.scrollIntoView());
    await app.captureState("hours/crew-small");

    await openTab(page, "Statistics");
    await page.getByText("Headcount by trade").waitFor();
    await app.captureState("hours/statistics-small");

    await page.getByText("Retired").evaluate((element) => element.scrollIntoView());
    await app.captureState("hours/statistics-equipment-small");
  });
});
