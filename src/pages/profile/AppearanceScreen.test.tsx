import { screen } from "@testing-library/react-native";
import { Appearance } from "react-native";
import { createTestApp, pressControl, restartApp } from "../../../tests/support/renderApp";
import { DARK_COLORS } from "../../theme/colors";

async function selectDarkAppearance() {
  const app = createTestApp();
  await app.launchSignedIn("profile");
  await pressControl(/^Appearance/);
  await pressControl(/^Dark/, "radio");
  return app;
}

test("keeps the dark appearance after a restart", async () => {
  const { dependencies } = await selectDarkAppearance();

  await restartApp(dependencies, "profile");

  const title = await screen.findByRole("heading", { name: "Profile" });
  expect(title).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

test("passes each choice on to native controls", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  await selectDarkAppearance();
  await pressControl(/^System/, "radio");

  expect(setColorScheme.mock.calls).toEqual([["dark"], ["unspecified"]]);
});
