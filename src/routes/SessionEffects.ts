import { useAlertToast } from "../pages/alerts/useAlertToast";
import { useTimesheetPrefetch } from "../pages/hours/useTimesheetPrefetch";
import { useRevokedLocationToast } from "../pages/profile/useRevokedLocationToast";
import { usePostFailureToast } from "../pages/updates/usePostFailureToast";
import { useAlertsPrefetch } from "../services/alertService";
import { useDiaryPrefetch } from "../services/diaryService";
import { useLocationSharingSync } from "../services/locationSharing/useLocationSharingSync";
import { usePostSender } from "../services/postQueue/usePostSender";
import { usePushRegistration } from "../services/pushService";
import { useLiveEvents } from "../services/realtime/useLiveEvents";

/** Runs the work that continues on every screen while a user is signed in. */
export function SessionEffects(): null {
  useLiveEvents(useAlertToast());
  useAlertsPrefetch();
  useDiaryPrefetch();
  useTimesheetPrefetch();
  usePostSender(usePostFailureToast());
  useLocationSharingSync(useRevokedLocationToast());
  usePushRegistration();
  return null;
}
