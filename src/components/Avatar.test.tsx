import { render, screen } from "@testing-library/react-native";
import { Avatar } from "./Avatar";

test.each([
  ["Wanda Rebar", "WR"],
  ["  maria de la cruz ", "MC"],
  ["Otto", "O"],
  ["𠮷田 太郎", "𠮷太"],
])("shows the initials of %j as %s", (name, expectedInitials) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
