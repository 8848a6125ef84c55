import { act, fireEventAsync, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Marker } from "react-native-maps";
import { buildAlert, buildSite } from "../../../tests/support/builders/coreBuilders";
import { emitMapReady } from "../../../tests/support/emitMapReady";
import {
  createTestApp,
  enterText,
  pressControl,
  restartApp,
  setOnline,
} from "../../../tests/support/renderApp";

const QUAY = buildSite({ name: "North Quay", lat: 60.175, status: "normal" });
const TOWER = buildSite({ name: "Töölö Tower", lat: 60.167, status: "critical" });
const SEARCH_LABEL = "Search by site name";

async function launchMap(sites) {
  const app = createTestApp({ sites });
  await app.launchSignedIn();
  await emitMapReady();
  if (sites.length > 0) await screen.findByLabelText(/^Sites: /);
  return app;
}

async function publishSites({ api, socketServer }, sites) {
  api.setResponse("GET /sites", { items: sites });
  await socketServer.emitEvent("site:updated", { id: sites[0].id });
}

async function pressMarker(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function panToEquator() {
  const region = { latitude: 0, longitude: 0, latitudeDelta: 20, longitudeDelta: 10 };
  await fireEventAsync(screen.getByTestId("map"), "regionChangeComplete", {
    nativeEvent: { region },
  });
}

function getLabels(elements) {
  return elements.map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
}

function getPinLabels() {
  return getLabels(screen.queryAllByTestId("site-pin"));
}

async function findListedNames() {
  const rows = await screen.findAllByRole("button", { name: /, No open alerts$/ });
  return getLabels(rows).map((label) => label.split(",")[0]);
}

describe("pins", () => {
  test("shows one pin per site, named with its status", async () => {
    await launchMap([QUAY, TOWER]);

    expect(getPinLabels()).toEqual(["North Quay, Normal", "Töölö Tower, Critical"]);
  });

  test("updates a pin when its site's status changes", async () => {
    const app = await launchMap([QUAY]);

    await publishSites(app, [{ ...QUAY, status: "warning" }]);

    expect(await screen.findByLabelText("North Quay, Warning")).toBeOnTheScreen();
  });

  test("counts the sites by status", async () => {
    await launchMap([QUAY, TOWER]);

    expect(
      screen.getByLabelText("Sites: 1 Critical, 0 Warning, 1 Normal, 0 Closed"),
    ).toBeOnTheScreen();
  });

  test("zooms in on a pressed cluster", async () => {
    await launchMap([QUAY, TOWER, buildSite({ name: "Annex", lat: TOWER.lat + 0.0005 })]);

    await pressMarker("2 sites, worst status Critical");

    expect(getPinLabels()).toEqual(["Töölö Tower, Critical", "Annex, Normal"]);
  });

  test("lists the sites of a cluster with identical coordinates", async () => {
    await launchMap([QUAY, TOWER, buildSite({ name: "Annex", lat: TOWER.lat })]);

    await pressMarker("2 sites, worst status Critical");

    expect(await findListedNames()).toEqual(["Töölö Tower", "Annex"]);
  });

  test("keeps the user's view when a site is added", async () => {
    const app = await launchMap([QUAY]);
    await panToEquator();

    await publishSites(app, [QUAY, TOWER]);

    await screen.findByText("Search your 2 sites");
    expect(getPinLabels()).toEqual([]);
  });

  test("returns to the sites after a pan away from them", async () => {
    await launchMap([QUAY, TOWER]);
    await panToEquator();
    expect(getPinLabels()).toEqual([]);

    await pressControl("Show all sites");

    expect(getPinLabels()).toHaveLength(2);
  });
});

describe("site sheet", () => {
  function buildReading(overrides) {
    const at = new Date().toISOString();
    return { metric: "pm25", unit: "µg/m³", value: 82, level: "normal", at, ...overrides };
  }

  async function openSheet(overrides = {}) {
    const app = await launchMap([{ ...TOWER, ...overrides }]);
    await pressMarker("Töölö Tower, Critical");
    await screen.findByText("Open site");
    return app;
  }

  test("counts the open alerts by severity", async () => {
    await openSheet({ openAlertCount: 3, criticalAlertCount: 2 });

    expect(screen.getByText("2 critical, 1 info")).toBeOnTheScreen();
  });

  test("shows the reading that exceeds its limit", async () => {
    await openSheet({
      latestReadings: [
        buildReading({ value: 10 }),
        buildReading({ value: 130, level: "critical" }),
      ],
    });

    expect(screen.getByText("130 µg/m³")).toBeOnTheScreen();
  });

  test("marks an old reading as stale", async () => {
    await openSheet({ latestReadings: [buildReading({ at: "2020-01-01T00:00:00Z" })] });

    expect(screen.getByText(/^PM2.5 · stale/)).toBeOnTheScreen();
  });

  test("opens Site Detail without covering it", async () => {
    await openSheet();

    await pressControl("Open site");

    expect(await screen.findByRole("button", { name: "Back" })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Open site")).not.toBeOnTheScreen());
  });

  test("opens the most severe alert", async () => {
    const alert = buildAlert({ message: "Gas leak" });
    const { api } = await openSheet({ mostSevereAlert: alert });

    await pressControl(/Gas leak/);

    await waitFor(() => expect(api.listRequests(`GET /alerts/${alert.id}`)).toHaveLength(1));
  });

  test("closes when the site is unassigned", async () => {
    const app = await openSheet();

    await publishSites(app, [QUAY]);

    await waitFor(() => expect(screen.queryByText("Open site")).not.toBeOnTheScreen());
  });
});

describe("site list", () => {
  beforeEach(async () => {
    await launchMap([QUAY, TOWER]);
    await pressControl("Search your 2 sites");
  });

  test("lists the worst status first", async () => {
    expect(await findListedNames()).toEqual(["Töölö Tower", "North Quay"]);
  });

  test("searches names without regard to case or accents", async () => {
    await enterText(SEARCH_LABEL, "toolo ");

    expect(await findListedNames()).toEqual(["Töölö Tower"]);
  });

  test("reports a search without matches", async () => {
    await enterText(SEARCH_LABEL, "airport");

    expect(screen.getByText("No matching sites")).toBeOnTheScreen();
  });

  test("opens the sheet of a pressed site", async () => {
    await pressControl("North Quay, Normal, No open alerts");

    expect(await screen.findByRole("heading", { name: "North Quay" })).toBeOnTheScreen();
  });
});

describe("own position", () => {
  test("follows the phone", async () => {
    const { dependencies } = await launchMap([]);
    await pressControl("Show my position");
    await screen.findByLabelText("Your position");

    await act(async () => dependencies.location.setPosition({ lat: 60.1, lng: 24.9 }));

    expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({
      latitude: 60.1,
      longitude: 24.9,
    });
  });

  test("is hidden by a second press", async () => {
    await launchMap([QUAY]);
    await pressControl("Show my position");
    await screen.findByLabelText("Your position");

    await pressControl("Show my position");

    expect(screen.queryByLabelText("Your position")).not.toBeOnTheScreen();
  });

  test("stays off with an explanation when permission is denied", async () => {
    const { dependencies } = await launchMap([QUAY]);
    dependencies.permissions.location.setStatus("denied");

    await pressControl("Show my position");

    expect(await screen.findByText("Location permission is needed")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Show my position" })).not.toBeSelected();
  });

  test("explains that no position is available", async () => {
    const { dependencies } = await launchMap([QUAY]);
    dependencies.location.setPosition(null);

    await pressControl("Show my position");

    expect(await screen.findByText(/^Couldn’t find your position/)).toBeOnTheScreen();
  });
});

describe("states", () => {
  test("tells a user without sites that none is assigned", async () => {
    await launchMap([]);

    expect(await screen.findByText("No worksites assigned")).toBeOnTheScreen();
  });

  test("shows pins when Retry succeeds after a 500 response", async () => {
    const { api, launchSignedIn } = createTestApp();
    api.setError("GET /sites", 500);
    await launchSignedIn();
    await emitMapReady();
    await screen.findByText("Couldn’t load your sites");

    api.setResponse("GET /sites", { items: [QUAY] });
    await pressControl("Retry");

    expect(await screen.findByLabelText("North Quay, Normal")).toBeOnTheScreen();
  });

  test("draws the cached pins at start, before any response arrives", async () => {
    const { dependencies } = await launchMap([QUAY]);

    await restartApp({ ...dependencies, httpAdapter: () => new Promise(() => {}) });
    await emitMapReady();

    expect(getPinLabels()).toEqual(["North Quay, Normal"]);
  });

  test("keeps the pins while offline", async () => {
    const { dependencies } = await launchMap([QUAY]);

    await setOnline(dependencies, false);

    expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
    expect(getPinLabels()).toEqual(["North Quay, Normal"]);
  });

  test("lists the sites in a build without a map", async () => {
    const { dependencies, launchSignedIn } = createTestApp({ sites: [QUAY, TOWER] });
    dependencies.MapView = null;

    await launchSignedIn();

    expect(await findListedNames()).toEqual(["Töölö Tower", "North Quay"]);
  });
});
