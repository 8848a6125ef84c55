import { ActivityIndicator, View, type StyleProp, type ViewStyle } from "react-native";
import type { ColorName } from "../theme/colors";
import { createStylesHook } from "../theme/createStylesHook";
import { MIN_TOUCH_TARGET, RADII } from "../theme/layout";
import { useTheme } from "../theme/ThemeProvider";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

const VARIANT_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  accent: { background: "accent", foreground: "onAccent" },
  tinted: { background: "accentSurface", foreground: "accentText" },
  muted: { background: "surfaceMuted", foreground: "textPrimary" },
  destructive: { background: "criticalSurface", foreground: "critical" },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** A full-size primary button shows it in the accent square, and defaults to an arrow. */
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isBusy,
  isDisabled,
  "aria-label": accessibleName = label,
  style,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const hasIconSquare = variant === "primary" && !isCompact;

  function renderIcon(name: IconName | undefined, color: ColorName) {
    if (isBusy) return <ActivityIndicator aria-hidden color={colors[color]} />;
    return name && <Icon name={name} color={color} />;
  }

  return (
    <SpringPressable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      haptic="impact"
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        hasIconSquare && styles.withIconSquare,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {!hasIconSquare && renderIcon(icon, foreground)}
      <Text
        variant={isCompact ? "body" : "headline"}
        weight="700"
        color={foreground}
        align={hasIconSquare ? undefined : "center"}
        style={styles.label}
      >
        {label}
      </Text>
      {hasIconSquare && (
        <View style={styles.iconSquare}>{renderIcon(icon ?? "ArrowRight", "onAccent")}</View>
      )}
    </SpringPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 12, borderRadius: RADII.compact },
  withIconSquare: { justifyContent: "space-between", paddingRight: 10 },
  label: { flexShrink: 1 },
  iconSquare: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    backgroundColor: colors.accent,
  },
}));
