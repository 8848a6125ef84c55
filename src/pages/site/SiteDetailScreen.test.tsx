import { screen } from "@testing-library/react-native";
import { buildAlert, buildPage, buildSite } from "../../../tests/support/builders/coreBuilders";
import { createTestApp, pressControl } from "../../../tests/support/renderApp";

const site = buildSite({ features: ["diary"], openAlertCount: 2 });

test("shows only the tabs of the site's features", async () => {
  await createTestApp({ sites: [site] }).launchSignedIn(`sites/${site.id}`);

  expect(await screen.findByRole("tab", { name: "Diary" })).toBeOnTheScreen();
  expect(screen.getAllByRole("tab")).toHaveLength(2);
});

test.each([
  ["a hidden tab", `sites/${site.id}/equipment`],
  ["an unassigned site", "sites/1"],
])("a deep link to %s is restricted", async (_, path) => {
  await createTestApp({ sites: [site] }).launchSignedIn(path);

  expect(await screen.findByText("Not available for your role")).toBeOnTheScreen();
});

test("Back to map leaves a restricted screen", async () => {
  await createTestApp().launchSignedIn("sites/1");

  await pressControl("Back to map");

  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

test("lists open alerts from the cached list, most severe first", async () => {
  const { api, launchSignedIn } = createTestApp({ sites: [site] });
  const page = buildPage([
    buildAlert({ siteId: site.id, severity: "warning", message: "Alert: gate" }),
    buildAlert({ siteId: site.id, severity: "critical", message: "Alert: gas" }),
    buildAlert({ siteId: site.id, state: "resolved", message: "Alert: resolved" }),
  ]);
  api.setHandler("GET /alerts", ({ query }) =>
    query.siteId ? new Promise(() => {}) : { body: page },
  );

  await launchSignedIn(`sites/${site.id}`);

  const titles = await screen.findAllByText(/^Alert: /);
  expect(titles.map((title) => title.props.children)).toEqual(["Alert: gas", "Alert: gate"]);
});
