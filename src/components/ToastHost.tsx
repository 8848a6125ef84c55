import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { TOAST_TYPE, type ToastContent } from "../feedback/toasts";
import { ToastCard } from "./ToastCard";

const TOAST_CONFIG: ToastConfig = {
  // Until the first toast, the library mounts its default type: an unnamed control off screen.
  success: () => null,
  [TOAST_TYPE]: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} onDismiss={hide} />
  ),
};

const NO_ANIMATION = { type: "timing", duration: 0 } as const;

/** Displays the toasts of `showToast`. Render it once, after the navigator and the sheet provider. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + 4}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}
