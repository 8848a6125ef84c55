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

test("Restart does not reopen the link that caused the error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { api, launchSignedIn } = createTestApp();
  api.setResponse("GET /alerts/:id", buildAlert({ severity: "unknown" }));
  await launchSignedIn("alerts/1");

  await pressControl("Restart");

  expect(await screen.findByText("No worksites assigned")).toBeOnTheScreen();
  expect(api.listRequests("GET /alerts/:id")).toHaveLength(1);
});
