import { StackActions, useNavigation } from "@react-navigation/native";
import type { AlertPayload } from "../../api/generated";
import { SEVERITIES } from "../../domain/statusLabels";
import { triggerHaptic } from "../../feedback/haptics";
import { showToast } from "../../feedback/toasts";

/** Returns a function that announces a new warning or critical alert. The toast opens the alert. */
export function useAlertToast(): (alert: AlertPayload) => void {
  const navigation = useNavigation();
  return (alert) => {
    if (alert.severity === "info") return;
    if (alert.severity === "critical") triggerHaptic("warning");
    showToast({
      tone: SEVERITIES[alert.severity].tone,
      message: `${alert.siteName}: ${alert.message}`,
      onPress: () => navigation.dispatch(StackActions.push("AlertDetail", { alertId: alert.id })),
    });
  };
}
