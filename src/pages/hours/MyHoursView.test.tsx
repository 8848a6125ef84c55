import { screen, waitFor } from "@testing-library/react-native";
import { buildSite } from "../../../tests/support/builders/coreBuilders";
import { buildTimesheet, buildTimesheetEntry } from "../../../tests/support/builders/hoursBuilders";
import {
  createTestApp,
  pressControl,
  restartApp,
  setOnline,
} from "../../../tests/support/renderApp";

// Monday 11 May at the site, while it is still Sunday in UTC.
beforeEach(() => jest.spyOn(Date, "now").mockReturnValue(Date.parse("2026-05-10T22:00Z")));
afterEach(() => jest.mocked(Date.now).mockRestore());

async function launchWithTimesheet(timesheet) {
  const { api, launchSignedIn } = createTestApp({ sites: [buildSite()] });
  api.setResponse("GET /timesheets", timesheet);
  await launchSignedIn("hours");
}

/** Each week has one entry, whose site name is the requested range. */
function createAppWithWeeks() {
  const app = createTestApp({ sites: [buildSite({ timezone: "Europe/Helsinki" })] });
  app.api.setHandler("GET /timesheets", ({ query }) => ({
    body: buildTimesheet({
      items: [buildTimesheetEntry({ siteName: `${query.from} to ${query.to}` })],
    }),
  }));
  return app;
}

test("opens the week that is current at the site", async () => {
  await createAppWithWeeks().launchSignedIn("hours");

  expect(await screen.findByText(/2026-05-11 to 2026-05-17/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();
});

test("shows the totals of the week and of each day", async () => {
  const totals = { totalHours: 10, overtimeHours: 2 };

  await launchWithTimesheet(
    buildTimesheet({ ...totals, totalsByDate: [{ date: "2026-05-11", ...totals }] }),
  );

  expect(await screen.findByLabelText("Total hours: 10.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Monday: 10.00 hours, 2.00 overtime")).toBeOnTheScreen();
  expect(screen.getByLabelText("Tuesday: 0.00 hours")).toBeOnTheScreen();
});

test("marks an entry without a clock-out as in progress", async () => {
  const entry = buildTimesheetEntry({ clockOut: null, hours: null, overtimeHours: null });

  await launchWithTimesheet(buildTimesheet({ items: [entry] }));

  expect(await screen.findByText("In progress")).toBeOnTheScreen();
});

test("says that a week has no hours", async () => {
  await launchWithTimesheet(buildTimesheet());

  expect(await screen.findByText("No hours this week")).toBeOnTheScreen();
});

describe("after an offline restart, with Hours never opened", () => {
  beforeEach(async () => {
    const { api, dependencies, launchSignedIn } = createAppWithWeeks();
    await launchSignedIn("alerts");
    await waitFor(() => expect(api.listRequests("GET /timesheets").length).toBeGreaterThan(1));
    await setOnline(dependencies, false);
    await restartApp(dependencies, "hours");
  });

  test("shows the current week below the offline banner", async () => {
    expect(await screen.findByText(/2026-05-11 to 2026-05-17/)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
  });

  test("shows the previous week", async () => {
    await pressControl("Previous week");

    expect(await screen.findByText(/2026-05-04 to 2026-05-10/)).toBeOnTheScreen();
  });

  test("keeps the stepper on an earlier week that needs a connection", async () => {
    await pressControl("Previous week");
    await pressControl("Previous week");

    expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next week" })).toBeEnabled();
  });
});
