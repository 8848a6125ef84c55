import { use } from "react";
import { SPACING } from "../theme/layout";
import { ScreenInsetsContext } from "./ScreenInsetsContext";

/** Returns the `contentContainerStyle` of a scrollable. Call it in a descendant of `Screen`. */
export function useScreenContentInsets(): { paddingHorizontal: number; paddingBottom: number } {
  return {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: use(ScreenInsetsContext).contentBottom,
  };
}
