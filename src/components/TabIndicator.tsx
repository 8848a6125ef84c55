import type { LayoutRectangle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createStylesHook } from "../theme/createStylesHook";
import { MOTION } from "../theme/motion";

export const TAB_INDICATOR_INSET = 4;

type Props = { tabLayout: LayoutRectangle; trackRadius: number };

export function TabIndicator({ tabLayout: { x, width }, trackRadius }: Props) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(width, MOTION.slide),
    transform: [{ translateX: withTiming(x, MOTION.slide) }],
  }));
  return (
    <Animated.View
      style={[styles.indicator, { borderRadius: trackRadius - TAB_INDICATOR_INSET }, animatedStyle]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  indicator: {
    position: "absolute",
    top: TAB_INDICATOR_INSET,
    bottom: TAB_INDICATOR_INSET,
    left: 0,
    backgroundColor: colors.primary,
  },
}));
