import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { IosDatePicker } from "./IosDatePicker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

test("reports only the date that is selected when Done is pressed", async () => {
  const onSelect = jest.fn();
  render(<IosDatePicker value="2026-01-15" onSelect={onSelect} onDismiss={jest.fn()} />);

  fireEvent(screen.getByTestId("calendar"), "valueChange", {}, new Date(2027, 0, 15));
  fireEvent(screen.getByTestId("calendar"), "valueChange", {}, new Date(2027, 0, 20));
  await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onSelect.mock.calls).toEqual([["2027-01-20"]]);
});
