import * as Haptics from "expo-haptics";

const HAPTIC_TRIGGERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticType = keyof typeof HAPTIC_TRIGGERS;

export function triggerHaptic(type: HapticType): void {
  // A device without a vibration motor may reject; the action that it accompanies is unaffected.
  HAPTIC_TRIGGERS[type]().catch(() => undefined);
}
