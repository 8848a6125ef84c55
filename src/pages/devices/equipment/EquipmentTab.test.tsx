import { screen } from "@testing-library/react-native";
import { buildPage, buildSite } from "../../../../tests/support/builders/coreBuilders";
import { buildIssuedDevice } from "../../../../tests/support/builders/deviceBuilders";
import { createTestApp } from "../../../../tests/support/renderApp";

test("shows the site's counts and each device's holder", async () => {
  const site = buildSite();
  const { api, launchSignedIn } = createTestApp({ sites: [site] });
  const counts = { available: 2, issued: 1, repair: 0, retired: 0 };
  api.setResponse("GET /sites/:id/equipment", { ...buildPage([buildIssuedDevice()]), counts });

  await launchSignedIn(`sites/${site.id}/equipment`);

  expect(await screen.findByRole("button", { name: "All, 3" })).toBeOnTheScreen();
  expect(await screen.findByText("DR-01 · Robin Taylor")).toBeOnTheScreen();
});
