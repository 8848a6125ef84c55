import { use, type Ref } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { ScreenInsetsContext } from "./ScreenInsetsContext";

export type KeyboardScrollViewProps = ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> };

/** Scrolls the focused input clear of the keyboard and of the footer above it. */
export function KeyboardScrollView(props: KeyboardScrollViewProps) {
  const { keyboardOffset } = use(ScreenInsetsContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
