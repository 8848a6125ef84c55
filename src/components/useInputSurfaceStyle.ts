import type { ViewStyle } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII } from "../theme/layout";

type InputState = { isFocused?: boolean; isInvalid: boolean };

/** Returns an input's background and outline. The outline is inset, so its width moves no content. */
export function useInputSurfaceStyle({ isFocused, isInvalid }: InputState): ViewStyle {
  const styles = useStyles();
  if (isInvalid) return styles.invalid;
  return isFocused ? styles.focused : styles.idle;
}

function buildSurface(
  backgroundColor: string,
  outlineWidth: number,
  outlineColor: string,
): ViewStyle {
  return {
    backgroundColor,
    borderRadius: RADII.control,
    boxShadow: `inset 0 0 0 ${outlineWidth}px ${outlineColor}`,
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  idle: buildSurface(colors.surfaceMuted, 1, colors.borderStrong),
  focused: buildSurface(colors.surface, 2, colors.accentStroke),
  invalid: buildSurface(colors.surface, 2, colors.critical),
}));
