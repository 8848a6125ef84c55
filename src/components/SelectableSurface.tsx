import { use, type ComponentProps } from "react";
import { createStylesHook } from "../theme/createStylesHook";
import { IsInsideSheetContext } from "./IsInsideSheetContext";
import { SpringPressable } from "./SpringPressable";

type Props = ComponentProps<typeof SpringPressable> & { isSelected: boolean };

/** The background and outline that chips and tiles share. */
export function SelectableSurface({ isSelected, style, ...pressableProps }: Props) {
  const styles = useStyles();
  const isInsideSheet = use(IsInsideSheetContext);
  return (
    <SpringPressable
      aria-selected={isSelected}
      haptic="selection"
      {...pressableProps}
      style={[styles.surface, isInsideSheet && styles.muted, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  surface: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  selected: {
    backgroundColor: colors.accentSurface,
    boxShadow: `inset 0 0 0 1.5px ${colors.accentStroke}`,
  },
}));
