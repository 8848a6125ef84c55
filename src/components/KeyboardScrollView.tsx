import { use } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { ScreenInsetsContext } from "./ScreenInsetsContext";

/** Scrolls the focused input clear of the keyboard and of the footer above it. */
export function KeyboardScrollView(props: ScrollViewProps) {
  const { keyboardOffset } = use(ScreenInsetsContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
