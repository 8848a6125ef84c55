import { screen, waitFor } from "@testing-library/react-native";
import { buildProfile, buildSite } from "../../../tests/support/builders/coreBuilders";
import { createTestApp, pressControl, setOnline } from "../../../tests/support/renderApp";

const site = buildSite({ timezone: "Europe/Berlin" });
const ENTRY = { weather: "Cloudy", headcount: 23, workDone: "Poured level 6", incidents: "" };

beforeEach(() => jest.spyOn(Date, "now").mockReturnValue(Date.parse("2026-01-14T00:15+01:00")));
afterEach(() => jest.mocked(Date.now).mockRestore());

function createSupervisorApp() {
  return createTestApp({ user: buildProfile({ role: "supervisor" }), sites: [site] });
}

async function launchDiary() {
  const app = createSupervisorApp();
  app.api.setError("GET /sites/:id/diary", 404, "diary_entry_not_found");
  await app.launchSignedIn(`sites/${site.id}/diary`);
  await screen.findByText("No diary for this date");
  return app;
}

function getRequestedDate(api) {
  return api.listRequests("GET /sites/:id/diary").at(-1).query.date;
}

test("opens on the site's current date", async () => {
  const { api } = await launchDiary();

  expect(getRequestedDate(api)).toBe("2026-01-14");
});

test("requests the date that is picked at 00:15 in UTC+1", async () => {
  const { api, dependencies } = await launchDiary();
  dependencies.datePicker.setNextDate("2026-01-05");

  await pressControl(/choose a date/i);

  expect(getRequestedDate(api)).toBe("2026-01-05");
});

test("steps to the previous day", async () => {
  const { api } = await launchDiary();

  await pressControl("Previous day");

  expect(getRequestedDate(api)).toBe("2026-01-13");
});

test("disables future days", async () => {
  await launchDiary();

  expect(screen.getByRole("button", { name: "Next day" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Thursday 15 January" })).toBeDisabled();
});

test("shows a prefetched day offline without an earlier visit", async () => {
  const { api, dependencies, launchSignedIn } = createSupervisorApp();
  const day = { siteId: site.id, date: "2026-01-13", entry: ENTRY };
  api.setResponse("GET /diary/recent", { items: [day] });
  await launchSignedIn(`sites/${site.id}`);
  await waitFor(() => expect(api.listRequests("GET /diary/recent")).toHaveLength(1));
  await setOnline(dependencies, false);

  await pressControl("Diary", "tab");
  await pressControl("Previous day");

  expect(await screen.findByText("Poured level 6")).toBeOnTheScreen();
});
