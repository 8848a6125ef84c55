import { act, screen, waitFor } from "@testing-library/react-native";
import { FAKE_PUSH_TOKEN } from "../../dev/fakePush";
import {
  ingestReadings,
  listAlerts,
  listSites,
  type AlertResponse,
  type SiteResponse,
} from "../../src/api/generated";
import { setUpRealServer } from "../support/realServer";
import { launchApp, pressControl } from "../support/renderApp";

const server = setUpRealServer();
let sites: SiteResponse[];
let criticalAlert: AlertResponse;

beforeAll(async () => {
  const client = await server.createUserClient("supervisor");
  sites = (await listSites({ client })).data.items;
  [criticalAlert] = (await listAlerts({ client, query: { severity: "critical" } })).data.items;
});

function getEnvironmentPath(siteName: string): string {
  return `sites/${sites.find(({ name }) => name === siteName).id}/environment`;
}

async function expectAlertDetail(): Promise<void> {
  expect(await screen.findByRole("heading", { name: criticalAlert.message })).toBeOnTheScreen();
}

test("check 7: a site without sensors shows values labelled as a forecast", async () => {
  await server.launchSignedIn("supervisor", getEnvironmentPath("Eastgate School"));

  expect(await screen.findByText("Forecast, not measured")).toBeOnTheScreen();
  expect(screen.getAllByText(/^[\d.]+ (°C|%|m\/s|µg\/m³)$/)).toHaveLength(4);
});

test("a reading above the limit appears live", async () => {
  const client = await server.createBackOfficeClient();
  await server.launchSignedIn("supervisor", getEnvironmentPath("Central Station Annex"));
  await screen.findByText("Limit 85");
  const reading = {
    sensorExternalId: "central-station-noise",
    at: new Date().toISOString(),
    value: 91,
  };

  await act(() => ingestReadings({ client, body: { items: [reading] } }));

  expect(await screen.findByText("91 dB")).toBeOnTheScreen();
  expect(screen.getByText("Above limit")).toBeOnTheScreen();
});

test("a sensor's alert links to its chart", async () => {
  await server.launchSignedIn("supervisor", `alerts/${criticalAlert.id}`);

  await pressControl(/View readings/);

  expect(await screen.findByRole("img", { name: /^PM2.5 in the last 24 hours/ })).toBeOnTheScreen();
});

describe("push", () => {
  test("the server accepts the token after sign-in", async () => {
    const dependencies = server.createDependencies();
    const httpAdapter = jest.fn(dependencies.httpAdapter);
    await launchApp({ ...dependencies, httpAdapter });

    await server.signIn("worker");

    await waitFor(async () => {
      const index = httpAdapter.mock.calls.findIndex(([{ data }]) =>
        data?.includes(FAKE_PUSH_TOKEN),
      );
      expect(await httpAdapter.mock.results[index].value).toMatchObject({ status: 200 });
    });
  });

  test("opens Alert Detail while the app is running", async () => {
    const { push } = await server.launchSignedIn("worker");

    await act(async () => push.emitOpen(criticalAlert.id));

    await expectAlertDetail();
  });

  test("opens Alert Detail at a cold start", async () => {
    const dependencies = await server.launchSignedIn("worker");
    await screen.unmountAsync();

    dependencies.push.emitOpen(criticalAlert.id);
    await launchApp(dependencies);

    await expectAlertDetail();
  });

  test("opens Alert Detail after sign-in if the user was signed out", async () => {
    const dependencies = server.createDependencies();
    dependencies.push.emitOpen(criticalAlert.id);
    await launchApp(dependencies);

    await server.signIn("worker");

    await expectAlertDetail();
  });
});
