import { useEffect, useState, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { MOTION } from "../theme/motion";

const RISE_DISTANCE = 18;
const STAGGER_MS = 70;
const STAGGERED_ITEM_COUNT = 6;

type Props = {
  /** The position among its siblings. Items after the first six appear immediately. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Animates on mount only, so a recycled or reordered list item does not fade in again. */
export function FadeIn({ index = 0, style, children }: Props) {
  const [initialIndex] = useState(index);
  const progress = useSharedValue(initialIndex < STAGGERED_ITEM_COUNT ? 0 : 1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    if (initialIndex >= STAGGERED_ITEM_COUNT) return;
    progress.set(withDelay(initialIndex * STAGGER_MS, withTiming(1, MOTION.fadeIn)));
  }, [initialIndex, progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
