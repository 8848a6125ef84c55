import { render, screen, userEvent } from "@testing-library/react-native";
import { SegmentedControl } from "./SegmentedControl";

function renderControl({ badgeCount = 0, onChange = jest.fn() }) {
  const options = [
    { value: "mine", label: "My devices" },
    { value: "requests", label: "Requests", badgeCount },
  ];
  render(<SegmentedControl options={options} value="mine" onChange={onChange} />);
}

test("marks the segment of value as selected", () => {
  renderControl({});

  expect(screen.getByRole("tab", { selected: true })).toHaveTextContent("My devices");
});

test("reports the value of a pressed segment", async () => {
  const onChange = jest.fn();
  renderControl({ onChange });

  await userEvent.press(screen.getByRole("tab", { name: "Requests" }));

  expect(onChange).toHaveBeenCalledWith("requests");
});

test.each([
  [0, "Requests"],
  [99, "Requests99"],
  [100, "Requests99+"],
])("shows badgeCount %i as %s", (badgeCount, expectedText) => {
  renderControl({ badgeCount });

  expect(screen.getByRole("tab", { selected: false })).toHaveTextContent(expectedText);
});
