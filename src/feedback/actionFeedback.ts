import { isCancel } from "axios";
import { getErrorMessage } from "../api/errorMessages";
import { triggerHaptic } from "./haptics";
import { showToast } from "./toasts";

export function reportSuccess(message: string): void {
  triggerHaptic("success");
  showToast({ tone: "success", message });
}

export function reportFailure(error: unknown): void {
  // The user discarded the action or signed out.
  if (isCancel(error)) return;
  triggerHaptic("error");
  showToast({ tone: "critical", message: getErrorMessage(error) });
}
