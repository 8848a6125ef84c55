import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { AndroidDatePicker } from "./AndroidDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function buildPicker(onSelect = jest.fn()) {
  return <AndroidDatePicker value="2026-01-15" onSelect={onSelect} onDismiss={jest.fn()} />;
}

test("reports the selected calendar date", () => {
  const onSelect = jest.fn();
  render(buildPicker(onSelect));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2026, 0, 20));

  expect(onSelect).toHaveBeenCalledWith("2026-01-20");
});

test("does not reset the open dialog when its parent renders again", () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
