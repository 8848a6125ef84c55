import { screen, waitFor } from "@testing-library/react-native";
import { buildProfile, buildSite } from "../../../tests/support/builders/coreBuilders";
import { createTestApp } from "../../../tests/support/renderApp";

test("offers a worker neither Crew nor Statistics", async () => {
  await createTestApp({ sites: [buildSite()] }).launchSignedIn("hours");

  await screen.findByText("Your timesheet");
  expect(screen.queryByRole("tab", { name: /My hours|Crew|Statistics/ })).toBeNull();
});

test.each(["hours/crew", "hours/statistics"])("restricts a worker's link to %s", async (path) => {
  await createTestApp({ sites: [buildSite()] }).launchSignedIn(path);

  expect(await screen.findByText("Not available for your role")).toBeOnTheScreen();
});

test("omits Statistics if none of a supervisor's sites has the feature", async () => {
  const sites = [buildSite({ features: ["timesheets"] })];

  await createTestApp({ user: buildProfile({ role: "supervisor" }), sites }).launchSignedIn(
    "hours",
  );

  await screen.findByText("Your timesheet");
  expect(screen.getByRole("tab", { name: "Crew" })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Statistics" })).toBeNull();
});

test("omits the Hours tab if no site has timesheets or statistics", async () => {
  await createTestApp({ sites: [buildSite({ features: ["updates"] })] }).launchSignedIn("alerts");

  await screen.findByRole("tab", { name: "Map" });
  await waitFor(() => expect(screen.queryByRole("tab", { name: "Hours" })).not.toBeOnTheScreen());
});
