import { useEffect, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION } from "../theme/motion";

const AMPLITUDE = 10;

type Props = {
  /** The content shakes once each time this count changes. */
  rejectionCount: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Shake({ rejectionCount, style, children }: Props) {
  const cycleCount = useSharedValue(rejectionCount);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.round(AMPLITUDE * Math.sin(2 * Math.PI * cycleCount.get())) }],
  }));

  useEffect(() => {
    cycleCount.set(withTiming(rejectionCount, MOTION.shake));
  }, [cycleCount, rejectionCount]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
