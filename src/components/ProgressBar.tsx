import { View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";
import type { ColorName } from "../theme/colors";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII } from "../theme/layout";
import { useTheme } from "../theme/ThemeProvider";
import { useFillAnimation } from "./useFillAnimation";

type Props = {
  /** For screen readers only. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ label, fraction, color = "accent", style }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  const animatedPercentage = useFillAnimation(percentage);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 10,
    overflow: "hidden",
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: "100%", borderRadius: RADII.pill },
}));
