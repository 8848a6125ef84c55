import { act, render, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { showToast } from "../feedback/toasts";
import { ToastHost } from "./ToastHost";

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
});

afterEach(() => jest.useRealTimers());

test("announces the message to screen readers", () => {
  act(() => showToast({ tone: "success", message: "Alert acknowledged" }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Alert acknowledged");
});

test.each([
  ["success", 3000],
  ["critical", 5000],
])("shows a %s toast for %i ms", (tone, durationMs) => {
  act(() => showToast({ tone, message: "Message" }));

  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(screen.getByText("Message")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText("Message")).not.toBeOnTheScreen();
});

test("calls onPress when the toast is pressed", async () => {
  const onPress = jest.fn();
  act(() => showToast({ tone: "critical", message: "Wind above 12 m/s", onPress }));

  await userEvent.press(screen.getByRole("button", { name: "Wind above 12 m/s" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
