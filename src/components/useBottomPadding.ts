import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../theme/layout";

/** Returns the padding that keeps a footer or sheet clear of the home bar and the window's edge. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
}
