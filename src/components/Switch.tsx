import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createStylesHook } from "../theme/createStylesHook";
import { getHitSlop, RADII } from "../theme/layout";
import { MOTION } from "../theme/motion";
import { SpringPressable } from "./SpringPressable";

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 28;

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** Has the same size on both platforms; Android's own switch is too small for a gloved finger. */
export function Switch({ label, value, onChange, isDisabled }: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRACK_WIDTH - TRACK_HEIGHT : 0, MOTION.slide) }],
  }));
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      haptic="selection"
      hitSlop={getHitSlop(TRACK_HEIGHT)}
      onPress={() => onChange(!value)}
      style={[styles.track, value && styles.checkedTrack]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </SpringPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.accentStroke },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.onFill,
  },
}));
