import { render, screen, userEvent } from "@testing-library/react-native";
import { Button } from "./Button";

test.each([
  [{}, 1],
  [{ isBusy: true }, 0],
  [{ isDisabled: true }, 0],
])("with props %j, a press calls onPress %i times", async (props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Send code" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole("button", { name: "Send code" }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
