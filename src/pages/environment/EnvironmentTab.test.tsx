import { act, fireEvent, screen } from "@testing-library/react-native";
import { CartesianChart, Line } from "victory-native";
import { buildProfile, buildSite } from "../../../tests/support/builders/coreBuilders";
import {
  buildMetricForecast,
  buildReading,
  buildSensorSeries,
} from "../../../tests/support/builders/environmentBuilders";
import { createTestApp, pressControl, setOnline } from "../../../tests/support/renderApp";
import { MINUTE_MS } from "../../utils/instants";

const NOISE = { name: "Main gate", metric: "noise", unit: "dB", value: 70 } as const;

afterEach(() => jest.useRealTimers());

async function launchWithSensors(
  sensors,
  { path = "environment", user = buildProfile({ role: "supervisor" }), ...siteOverrides } = {},
) {
  const site = buildSite({
    sensorIds: sensors.map(({ sensorId }) => sensorId),
    latestReadings: sensors.flatMap(({ latest }) => latest ?? []),
    ...siteOverrides,
  });
  const app = createTestApp({ user, sites: [site] });
  app.api.setResponse("GET /sites/:id/readings", { items: sensors });
  await app.launchSignedIn(`sites/${site.id}/${path}`);
  return { ...app, site };
}

async function launchWithForecast(items) {
  const site = buildSite();
  const app = createTestApp({ user: buildProfile({ role: "supervisor" }), sites: [site] });
  app.api.setResponse("GET /sites/:id/forecast", {
    sourceSiteCount: 3,
    nearestDistanceKm: 12.3,
    items,
  });
  await app.launchSignedIn(`sites/${site.id}/environment`);
  return app;
}

/** Leaves timeouts and frames real, so that advancing the clock computes no animation. */
function installFakeClock() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      "setTimeout",
      "clearTimeout",
      "setImmediate",
      "nextTick",
      "queueMicrotask",
      "requestAnimationFrame",
      "cancelAnimationFrame",
      "performance",
    ],
  });
}

async function advanceMinutes(minutes) {
  await act(async () => jest.advanceTimersByTime(minutes * MINUTE_MS));
}

async function measureChart() {
  await screen.findByRole("img", { name: /last 24 hours/ });
  const [container] = screen
    .UNSAFE_getByType(CartesianChart)
    .findAll(({ props }) => props.onLayout);
  await act(async () =>
    fireEvent(container, "layout", { nativeEvent: { layout: { width: 300, height: 156 } } }),
  );
}

function buildSeries(agesInMinutes) {
  return agesInMinutes.map((age) => ({
    at: new Date(Date.now() - age * MINUTE_MS).toISOString(),
    value: 7.7,
  }));
}

describe("a site with sensors", () => {
  test("charts the sensor above its limit first, with its thresholds", async () => {
    const readings = [buildReading(NOISE), buildReading({ value: 13, level: "critical" })];

    await launchWithSensors(readings.map(buildSensorSeries));

    expect(await screen.findByRole("heading", { name: "Wind" })).toBeOnTheScreen();
    expect(screen.getByText("Above limit")).toBeOnTheScreen();
    expect(screen.getByText("Limit 12.5")).toBeOnTheScreen();
  });

  test("charts the sensor whose card is pressed", async () => {
    await launchWithSensors([buildReading(), buildReading(NOISE)].map(buildSensorSeries));

    await pressControl(/Noise/);

    expect(screen.getByRole("heading", { name: "Noise" })).toBeOnTheScreen();
  });

  test("names sensors that share a metric", async () => {
    await launchWithSensors(
      [buildReading(), buildReading({ name: "Roof" })].map(buildSensorSeries),
    );

    expect(await screen.findByText("Roof · just now")).toBeOnTheScreen();
  });

  test("leaves a gap in the line where readings are missing", async () => {
    await launchWithSensors([
      { ...buildSensorSeries(buildReading()), series: buildSeries([125, 120, 10, 5]) },
    ]);

    await measureChart();

    expect(screen.UNSAFE_getAllByType(Line).map(({ props }) => props.points.length)).toEqual([
      2, 3,
    ]);
  });

  test("shows the newest live reading without a request", async () => {
    const reading = buildReading();
    const { api, site, socketServer } = await launchWithSensors([buildSensorSeries(reading)]);
    await screen.findByText("4.2 m/s");
    const [olderPoint, newerPoint] = buildSeries([1, -1]);

    await socketServer.emitEvent("reading:new", { ...reading, siteId: site.id, ...newerPoint });
    await socketServer.emitEvent("reading:new", { ...reading, siteId: site.id, at: olderPoint.at });

    expect(await screen.findByText("7.7 m/s")).toBeOnTheScreen();
    expect(api.listRequests("GET /sites/:id/readings")).toHaveLength(1);
  });

  test("marks a reading stale after 31 minutes offline, without a refetch", async () => {
    installFakeClock();
    const { api, dependencies } = await launchWithSensors([buildSensorSeries(buildReading())]);
    await screen.findByText("4.2 m/s");
    await setOnline(dependencies, false);
    await advanceMinutes(29);
    expect(screen.queryByText("stale")).toBeNull();

    await advanceMinutes(2);

    expect(screen.getByText("stale")).toBeOnTheScreen();
    expect(api.listRequests("GET /sites/:id/readings")).toHaveLength(1);
  });

  test("keeps the last value of a sensor without readings in the last 24 hours", async () => {
    await launchWithSensors([buildSensorSeries(buildReading({ at: "2025-05-07T10:05:00Z" }))]);

    expect(await screen.findByText("No readings in the last 24 hours")).toBeOnTheScreen();
    expect(screen.getByText("4.2 m/s")).toBeOnTheScreen();
    expect(screen.getByText(/^Last reading 7 May.*13:05$/)).toBeOnTheScreen();
  });
});

describe("Overview", () => {
  test("opens the chart of a pressed reading", async () => {
    const sensors = [buildReading(), buildReading(NOISE)].map(buildSensorSeries);
    await launchWithSensors(sensors, { path: "overview" });

    await pressControl(/Noise/);

    expect(await screen.findByRole("heading", { name: "Noise" })).toBeOnTheScreen();
  });

  test("shows a worker live readings that do not link to Environment", async () => {
    const options = { path: "overview", user: buildProfile(), features: [] };
    const { site, socketServer } = await launchWithSensors([], options);
    await screen.findByText("Open alerts");

    await socketServer.emitEvent("reading:new", buildReading({ siteId: site.id }));

    expect(await screen.findByText("4.2 m/s")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Wind/ })).toBeNull();
  });
});

describe("a site without sensors", () => {
  test("states the forecast's range and basis", async () => {
    await launchWithForecast([buildMetricForecast([18, 22, 12])]);

    expect(await screen.findByText("Temperature · High 22, low 12")).toBeOnTheScreen();
    expect(screen.getByText("From 3 sites, nearest 12 km")).toBeOnTheScreen();
  });

  test("rates air quality by the mean of the PM2.5 forecast", async () => {
    await launchWithForecast([buildMetricForecast([4, 40], { metric: "pm25", unit: "µg/m³" })]);

    expect(await screen.findByText("Moderate")).toBeOnTheScreen();
  });

  test.each([
    [61, "22 °C"],
    [121, "This forecast has expired"],
  ])("after %i minutes offline shows %s", async (minutes, expectedText) => {
    installFakeClock();
    const { dependencies } = await launchWithForecast([buildMetricForecast([18, 22])]);
    await screen.findByText("18 °C");
    await setOnline(dependencies, false);

    await advanceMinutes(minutes);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("says so when no site nearby has sensors", async () => {
    await launchWithForecast([]);

    expect(await screen.findByText("No forecast yet")).toBeOnTheScreen();
  });
});
