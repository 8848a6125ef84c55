import type { ColorName } from "../theme/colors";
import { createStylesHook } from "../theme/createStylesHook";
import { getHitSlop, MIN_TOUCH_TARGET, RADII } from "../theme/layout";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { SpringPressable } from "./SpringPressable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "surface" | "muted" | "accent" | "floating";
  size?: number;
  iconColor?: ColorName;
  /** The state of a toggle; a selected button has the bold icon. */
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  size = MIN_TOUCH_TARGET,
  iconColor = variant === "accent" ? "onAccent" : "textPrimary",
  isSelected,
  isDisabled,
}: Props) {
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      haptic="impact"
      hitSlop={getHitSlop(size)}
      onPress={onPress}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={22} color={iconColor} isBold={isSelected} />
    </SpringPressable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  muted: { backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accent },
  floating: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.floating },
}));
