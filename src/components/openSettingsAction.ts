import { Linking } from "react-native";

/** The action of a message about a denied permission. */
export const OPEN_SETTINGS_ACTION = {
  label: "Open Settings",
  onPress: () => void Linking.openSettings(),
};
