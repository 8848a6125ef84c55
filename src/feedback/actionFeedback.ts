import { isCancel } from "axios";
import { getErrorMessage } from "../api/errorMessages";
import { getErrorStatus } from "../api/errors";
import { triggerHaptic } from "./haptics";
import { showToast } from "./toasts";

export function reportSuccess(message: string): void {
  triggerHaptic("success");
  showToast({ tone: "success", message });
}

export function reportFailure(error: unknown): void {
  // The user discarded the action, or the session ended and Sign-in explains why.
  if (isCancel(error) || getErrorStatus(error) === 401) return;
  triggerHaptic("error");
  showToast({ tone: "critical", message: getErrorMessage(error) });
}
