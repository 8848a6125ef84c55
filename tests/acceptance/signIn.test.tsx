import { screen } from "@testing-library/react-native";
import { TEST_LOGINS } from "../../dev/testLogins";
import { setUpRealServer } from "../support/realServer";
import { enterText, launchApp, pressControl, restartApp, setOnline } from "../support/renderApp";

const server = setUpRealServer();

test("check 1: an inactive account is not authorized and stays on Sign-in", async () => {
  await launchApp(server.createDependencies());

  await enterText("Work email", TEST_LOGINS.inactive);
  await pressControl("Send code");

  expect(await screen.findByText("Account not authorized")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen();
});

test("a restored session shows cached alerts without a network", async () => {
  const dependencies = await server.launchSignedIn("worker", "alerts");
  await screen.findByText("Hoist 2 inspection due");

  await setOnline(dependencies, false);
  await restartApp(dependencies, "alerts");

  expect(await screen.findByText("Hoist 2 inspection due")).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated .*\d\d:\d\d$/)).toBeOnTheScreen();
});
