import { useEffect } from "react";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { MOTION } from "../theme/motion";

/** Animates a ring or bar from 0 to `target` on mount, and to each later `target`. */
export function useFillAnimation(target: number): SharedValue<number> {
  const animatedValue = useSharedValue(0);
  useEffect(() => {
    animatedValue.set(withTiming(target, MOTION.fill));
  }, [animatedValue, target]);
  return animatedValue;
}
