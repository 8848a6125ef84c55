import { render, screen } from "@testing-library/react-native";
import { TextField } from "./TextField";

test("counts the characters against characterLimit", () => {
  render(<TextField label="Note" value="Dust" characterLimit={2000} />);

  expect(screen.getByText("4 / 2,000")).toBeOnTheScreen();
});

test("replaces the hint with the error", () => {
  render(<TextField label="Note" value="" hint="At least 5 characters" error="Write a note" />);

  expect(screen.getByRole("alert")).toHaveTextContent("Write a note");
  expect(screen.queryByText("At least 5 characters")).not.toBeOnTheScreen();
});
