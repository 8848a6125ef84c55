import { screen, within } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { LIGHT_COLORS } from "../../src/theme/colors";
import { emitMapReady } from "../support/emitMapReady";
import { setUpRealServer } from "../support/realServer";

const server = setUpRealServer();

function getPinColor(name) {
  return within(screen.getByRole("button", { name })).UNSAFE_getAllByType(Path)[0].props.fill;
}

test("check 2: a worker with 2 sites sees exactly 2 pins, coloured by status", async () => {
  await server.launchSignedIn("worker");

  await emitMapReady();

  expect(await screen.findAllByTestId("site-pin")).toHaveLength(2);
  expect(getPinColor("Harbour Point Tower, Critical")).toBe(LIGHT_COLORS.criticalFill);
  expect(getPinColor("Millbrook Bridge, Warning")).toBe(LIGHT_COLORS.warningFill);
});

test("a user without sites sees that none is assigned", async () => {
  await server.launchSignedIn("unassigned");

  expect(await screen.findByText("No worksites assigned")).toBeOnTheScreen();
});
