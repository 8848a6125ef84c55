import { act, screen } from "@testing-library/react-native";
import type { DeviceResponse } from "../../src/api/generated";
import { buildPage, buildProfile, buildUserSummary } from "./builders/coreBuilders";
import { createTestApp } from "./renderApp";

export const COLLEAGUE = buildUserSummary({ displayName: "Kim Park" });

/** Scripts a storekeeper's server that serves `devices`, including later changes to that array. */
export function createDeviceTestApp(
  devices: DeviceResponse[],
  user = buildProfile({ role: "storekeeper" }),
) {
  const app = createTestApp({ user });
  app.api.setResponse("GET /users", buildPage([user, COLLEAGUE]));
  app.api.setHandler("GET /devices", ({ query }) => ({
    body: buildPage(
      devices.filter(
        ({ assetTag, status, name }) =>
          (query.assetTag ?? assetTag) === assetTag &&
          (query.status ?? status) === status &&
          name.includes(query.search ?? ""),
      ),
    ),
  }));
  app.api.setHandler("GET /devices/:id", ({ path }) => ({
    body: devices.find(({ id }) => path.endsWith(id)),
  }));

  async function scanTag(assetTag: string): Promise<void> {
    await screen.findByTestId("scanner-view", { includeHiddenElements: true });
    await act(async () => app.dependencies.barcodeScanner.emitScan(assetTag));
  }
  return { ...app, scanTag };
}
