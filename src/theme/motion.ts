import { Easing } from "react-native-reanimated";

const EASE_OUT_CUBIC = Easing.out(Easing.cubic);

/** With Reduce Motion enabled, Reanimated completes each of these animations immediately. */
export const MOTION = {
  press: { damping: 20, stiffness: 400, mass: 0.6 },
  slide: { duration: 180, easing: EASE_OUT_CUBIC },
  fadeIn: { duration: 380, easing: EASE_OUT_CUBIC },
  fill: { duration: 720, easing: EASE_OUT_CUBIC },
  pulse: { duration: 700 },
  shake: { duration: 170, easing: Easing.linear },
} as const;

export const PRESSED_SCALES = { button: 0.97, card: 0.98, row: 0.99 } as const;
