import { screen } from "@testing-library/react-native";
import { buildProfile, buildSite } from "../../../tests/support/builders/coreBuilders";
import { buildIssuedDevice } from "../../../tests/support/builders/deviceBuilders";
import { buildStatistics } from "../../../tests/support/builders/hoursBuilders";
import { createTestApp, pressControl } from "../../../tests/support/renderApp";

const EQUIPMENT_COUNTS = { issued: 14, available: 5, repair: 2, retired: 1 };

async function launchWithStatistics(
  statistics,
  sites = [buildSite({ features: ["stats", "equipment"] })],
) {
  const app = createTestApp({ user: buildProfile({ role: "supervisor" }), sites });
  app.api.setResponse("GET /stats", statistics);
  await app.launchSignedIn("hours/statistics");
  await screen.findByText("Statistics · 7–13 May");
  return app;
}

test("shows total and overtime hours", async () => {
  await launchWithStatistics(buildStatistics({ totalHours: 812.5, overtimeHours: 52.25 }));

  expect(screen.getByLabelText("Total hours: 812.50")).toBeOnTheScreen();
  expect(screen.getByLabelText("Overtime: 52.25")).toBeOnTheScreen();
});

test("shows the headcount of each trade and their sum", async () => {
  const headcountByTrade = [
    { trade: "Welder", count: 8 },
    { trade: "Plumber", count: 2 },
  ];

  await launchWithStatistics(buildStatistics({ headcountByTrade }));

  expect(screen.getByLabelText("Welder: 8")).toBeOnTheScreen();
  expect(screen.getByText("10 people")).toBeOnTheScreen();
});

test("keeps the equipment counts in a period without activity", async () => {
  await launchWithStatistics(
    buildStatistics({ headcountByTrade: [], equipmentByStatus: EQUIPMENT_COUNTS }),
  );

  expect(screen.getByText("No activity in this period")).toBeOnTheScreen();
  expect(screen.getByLabelText("Repair: 2")).toBeOnTheScreen();
  expect(screen.getByLabelText("22 devices")).toBeOnTheScreen();
});

test("omits equipment at a site without that feature", async () => {
  await launchWithStatistics(buildStatistics(), [buildSite({ features: ["stats"] })]);

  expect(screen.queryByText("Equipment by status")).toBeNull();
});

test("loads the selected period", async () => {
  const { api } = await launchWithStatistics(buildStatistics());
  api.setHandler("GET /stats", ({ query }) => ({
    body: buildStatistics({ totalHours: query.period === "30d" ? 3200 : 0 }),
  }));

  await pressControl("Period: 7 days");
  await pressControl("30 days", "radio");

  expect(await screen.findByLabelText("Total hours: 3,200.00")).toBeOnTheScreen();
});

test("offers only the sites that have statistics", async () => {
  await launchWithStatistics(buildStatistics(), [
    buildSite({ name: "Bridge", features: ["timesheets"] }),
    buildSite({ name: "Tower", features: ["stats"] }),
  ]);

  await pressControl("Site: Tower");

  expect(await screen.findAllByRole("radio")).toHaveLength(1);
});

test("updates the equipment counts after a live device event", async () => {
  const { api, socketServer } = await launchWithStatistics(buildStatistics());
  api.setResponse("GET /stats", buildStatistics({ equipmentByStatus: EQUIPMENT_COUNTS }));

  await socketServer.emitEvent("device:updated", buildIssuedDevice());

  expect(await screen.findByLabelText("Issued: 14")).toBeOnTheScreen();
});
