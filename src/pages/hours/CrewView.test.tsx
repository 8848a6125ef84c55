import { screen } from "@testing-library/react-native";
import {
  buildProfile,
  buildSite,
  buildUserSummary,
} from "../../../tests/support/builders/coreBuilders";
import { buildTimesheet, buildTimesheetEntry } from "../../../tests/support/builders/hoursBuilders";
import { createTestApp, pressControl } from "../../../tests/support/renderApp";

const SITES = [buildSite({ name: "Bridge" }), buildSite({ name: "Tower" })];

async function launchCrew(getTimesheet) {
  const app = createTestApp({ user: buildProfile({ role: "supervisor" }), sites: SITES });
  app.api.setHandler("GET /timesheets", ({ query }) => ({ body: getTimesheet(query.siteId) }));
  await app.launchSignedIn("hours/crew");
}

test("expands a person into their entries only", async () => {
  const users = [
    buildUserSummary({ displayName: "Gus" }),
    buildUserSummary({ displayName: "Polly" }),
  ];
  await launchCrew(() =>
    buildTimesheet({
      totalsByUser: users.map((user) => ({ user, totalHours: 10, overtimeHours: 2 })),
      items: [
        buildTimesheetEntry({ userId: users[0].id, breakMinutes: 30 }),
        buildTimesheetEntry({ userId: users[1].id, breakMinutes: 45 }),
      ],
    }),
  );

  await pressControl("Polly, Carpenter, 10.00 hours, 2.00 overtime");

  expect(screen.getByText("45 min")).toBeOnTheScreen();
  expect(screen.queryByText("30 min")).toBeNull();
});

test("shows the totals of the selected site", async () => {
  await launchCrew((siteId) => buildTimesheet({ totalHours: siteId === SITES[1].id ? 586.25 : 0 }));

  await pressControl("Site: Bridge");
  await pressControl("Tower", "radio");

  expect(await screen.findByLabelText("Total hours: 586.25")).toBeOnTheScreen();
});
