import { screen } from "@testing-library/react-native";
import { pressControl } from "./renderApp";

export async function signOut(): Promise<void> {
  await pressControl("Profile", "tab");
  await pressControl("Sign out");
  await pressControl(/^Sign out (now|anyway)$/);
  await screen.findByLabelText("Work email");
}
