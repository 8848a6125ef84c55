import { createContext } from "react";
import { SPACING } from "../theme/layout";

type ScreenInsets = {
  /** Padding below the scroll content. */
  contentBottom: number;
  /** Distance kept between the focused input and the keyboard; it includes the footer. */
  keyboardOffset: number;
};

export const ScreenInsetsContext = createContext<ScreenInsets>({
  contentBottom: SPACING.contentEnd,
  keyboardOffset: SPACING.contentEnd,
});
