import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildProfile, buildSite } from "../../../tests/support/builders/coreBuilders";
import { buildPersonOnSite } from "../../../tests/support/builders/hoursBuilders";
import {
  createTestApp,
  pressControl,
  restartApp,
  setOnline,
} from "../../../tests/support/renderApp";
import { MINUTE_MS } from "../../utils/instants";

const NOW = Date.parse("2026-05-13T09:00Z");
const SITE = buildSite({ timezone: "Europe/Helsinki" });
const OVERVIEW_PATH = `sites/${SITE.id}`;
const LIST_PATH = `sites/${SITE.id}/people`;

beforeEach(() => jest.spyOn(Date, "now").mockReturnValue(NOW));
afterEach(() => jest.mocked(Date.now).mockRestore());

async function launchWithPeople(path, people) {
  const app = createTestApp({ user: buildProfile({ role: "supervisor" }), sites: [SITE] });
  app.api.setResponse("GET /sites/:id/presence", { items: people, crewCount: 24 });
  await app.launchSignedIn(path);
  return app;
}

test("opens the list from the Overview card", async () => {
  await launchWithPeople(OVERVIEW_PATH, [buildPersonOnSite({ displayName: "Gus Girder" })]);

  await pressControl("People on site now: 1 of 24");

  expect(await screen.findByText("Gus Girder")).toBeOnTheScreen();
});

test("shows the age of a headcount that cannot be refreshed", async () => {
  const { dependencies } = await launchWithPeople(OVERVIEW_PATH, [buildPersonOnSite()]);
  await screen.findByText("Clocked in or located here");

  await setOnline(dependencies, false);
  jest.mocked(Date.now).mockReturnValue(NOW + 3 * MINUTE_MS);
  await restartApp(dependencies, OVERVIEW_PATH);

  expect(await screen.findByText("As of 3 min ago")).toBeOnTheScreen();
});

test.each([
  ["Overview", OVERVIEW_PATH],
  ["the list", LIST_PATH],
])("says on %s that nobody is on site", async (_, path) => {
  await launchWithPeople(path, []);

  expect(await screen.findByText("Nobody is on site right now")).toBeOnTheScreen();
});

test("lists the site-local clock-in time and the age of the position", async () => {
  const times = { clockedInAt: "2026-05-13T04:02:00Z", locatedAt: "2026-05-13T08:55:00Z" };

  await launchWithPeople(LIST_PATH, [buildPersonOnSite(times)]);

  expect(await screen.findByText(/Clocked in · 07:02/)).toBeOnTheScreen();
  expect(screen.getByText(/Located · 5 min ago/)).toBeOnTheScreen();
});

test("dials a phone number without its separators", async () => {
  const openUrl = jest.mocked(Linking.openURL).mockResolvedValue(true);
  await launchWithPeople(LIST_PATH, [buildPersonOnSite({ phone: "+358 40 123-4567" })]);

  await pressControl("Call Alex Mason");

  expect(openUrl).toHaveBeenCalledWith("tel:+358401234567");
});

test("shows the number on a device that cannot call", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No handler for tel:"));
  await launchWithPeople(LIST_PATH, [buildPersonOnSite({ phone: "0401234567" })]);

  await pressControl("Call Alex Mason");

  expect(await screen.findByText("No call was made to 0401234567")).toBeOnTheScreen();
});

test("omits the call button of a person without a phone number", async () => {
  await launchWithPeople(LIST_PATH, [buildPersonOnSite({ displayName: "Gus", phone: null })]);

  await screen.findByText("Gus");
  expect(screen.queryByRole("button", { name: /^Call/ })).toBeNull();
});

test("omits the Overview card for a worker", async () => {
  const { api, launchSignedIn } = createTestApp({ sites: [SITE] });

  await launchSignedIn(OVERVIEW_PATH);

  await screen.findByText("Open alerts");
  expect(api.listRequests("GET /sites/:id/presence")).toEqual([]);
});

test("restricts a worker's link to the list", async () => {
  const { api, launchSignedIn } = createTestApp({ sites: [SITE] });
  api.setError("GET /sites/:id/presence", 403, "forbidden");

  await launchSignedIn(LIST_PATH);

  expect(await screen.findByText("Not available for your role")).toBeOnTheScreen();
});
