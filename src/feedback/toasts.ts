import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import type { StatusTone } from "../theme/tones";

export type ToastContent = { tone: StatusTone; message: string; onPress?: () => void };

export const TOAST_TYPE = "status";

const DEFAULT_DURATION_MS = 3000;
const CRITICAL_DURATION_MS = 5000;

/** Replaces the current toast in `ToastHost` and announces `message` to screen readers. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: content.tone === "critical" ? CRITICAL_DURATION_MS : DEFAULT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
