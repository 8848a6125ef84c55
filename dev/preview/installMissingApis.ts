import { Appearance, Linking, TextInput } from "react-native";

/** Defines the React Native functions that the app needs and react-native-web lacks. */
export function installMissingApis(): void {
  // It restyles only system UI, such as the keyboard, which the preview does not have.
  Appearance.setColorScheme = () => {};
  Linking.openSettings = async () =>
    window.alert("A phone opens its Settings here. Change permissions in the preview's panel.");
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
