import { screen } from "@testing-library/react-native";
import { buildAlert, buildPage } from "../../../tests/support/builders/coreBuilders";
import { createTestApp, pressControl } from "../../../tests/support/renderApp";

test("Restart recovers from a render error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { api, launchSignedIn } = createTestApp();
  api.setResponse("GET /alerts", buildPage([buildAlert({ severity: "unknown" })]));
  await launchSignedIn("alerts");
  await screen.findByText("Something went wrong");

  api.setResponse("GET /alerts", buildPage([]));
  await pressControl("Restart");
  await pressControl("Alerts", "tab");

  expect(await screen.findByText("No alerts")).toBeOnTheScreen();
});
