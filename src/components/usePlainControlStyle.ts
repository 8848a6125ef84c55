import { use } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { MIN_TOUCH_TARGET, RADII, SPACING } from "../theme/layout";
import { IsInsideSheetContext } from "./IsInsideSheetContext";

/** Returns the frame of a search field or picker that is not part of a form. */
export function usePlainControlStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.control, use(IsInsideSheetContext) && styles.muted];
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  control: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SPACING.rowPadding,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  muted: { backgroundColor: colors.surfaceMuted },
}));
