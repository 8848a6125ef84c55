import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { triggerHaptic, type HapticType } from "../feedback/haptics";
import { MOTION, PRESSED_SCALES } from "../theme/motion";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY = 0.8;

type Props = Omit<PressableProps, "style" | "onPress" | "onPressIn" | "onPressOut"> & {
  onPress: () => void;
  scale?: keyof typeof PRESSED_SCALES;
  haptic?: HapticType;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control. It scales and dims while pressed; with Reduce Motion it only dims. */
export function SpringPressable({
  onPress,
  scale = "button",
  haptic,
  style,
  ...pressableProps
}: Props) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALES[scale];
  const idleOpacity =
    pressableProps.disabled && !pressableProps["aria-busy"] ? DISABLED_OPACITY : 1;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: idleOpacity * interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function handlePress() {
    if (haptic) triggerHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, MOTION.press))}
      onPressOut={() => pressProgress.set(withSpring(0, MOTION.press))}
      style={[style, animatedStyle]}
    />
  );
}
