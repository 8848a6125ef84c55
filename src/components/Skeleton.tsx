import { useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { RADII } from "../theme/layout";
import { MOTION } from "../theme/motion";
import { useTheme } from "../theme/ThemeProvider";

const MIN_OPACITY = 0.4;

type Props = { width?: DimensionValue; height?: number; borderRadius?: number };

export function Skeleton({ width = "100%", height = 14, borderRadius = RADII.icon }: Props) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(MIN_OPACITY, MOTION.pulse), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor: colors.neutralSurface },
        animatedStyle,
      ]}
    />
  );
}
