import { screen, within } from "@testing-library/react-native";
import { setUpRealServer } from "../support/realServer";
import { pressControl } from "../support/renderApp";

const server = setUpRealServer();

test("check 6: 07:00 to 17:30 with a 30-minute break shows 10.00 hours with 2.00 overtime", async () => {
  await server.launchSignedIn("worker");

  await pressControl("Hours", "tab");

  const row = within(await screen.findByLabelText(/07:00–17:30, 30 minute break/));
  expect(row.getByText("10.00 h")).toBeOnTheScreen();
  expect(row.getByText("2.00 overtime")).toBeOnTheScreen();
});

test("a supervisor sees the same figures in the crew timesheet", async () => {
  await server.launchSignedIn("supervisor", "hours/crew");

  await pressControl(/^Site: /);
  await pressControl("Harbour Point Tower", "radio");
  await pressControl(/^Wanda Rebar/);

  expect(
    await screen.findByLabelText(/07:00–17:30, 30 minute break, 10.00 hours, 2.00 overtime/),
  ).toBeOnTheScreen();
});
