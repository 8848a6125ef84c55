import { useAlertToast } from "../pages/alerts/useAlertToast";
import { useLiveEvents } from "../services/realtime/useLiveEvents";

/** Runs the work that continues on every screen while a user is signed in. */
export function SessionEffects(): null {
  useLiveEvents(useAlertToast());
  return null;
}
