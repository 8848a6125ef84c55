import { useDependencies } from "../../hooks/useDependencies";
import { useIsOnline } from "../../hooks/useIsOnline";
import {
  locationPermissionDenied,
  locationPermissionGranted,
} from "../../redux/locationPermissionSlice";
import { setLocationOptOutPending } from "../../redux/preferencesThunks";
import { useAppDispatch } from "../../redux/store";
import { useUpdateProfileMutation } from "../profileService";
import { useForegroundTask } from "./useForegroundTask";
import { useLocationSharing } from "./useLocationSharing";
import { usePositionSender } from "./usePositionSender";

/** Sends positions and opt-outs, and turns sharing off when the permission is revoked. */
export function useLocationSharingSync(onPermissionRevoked: () => void): void {
  const dispatch = useAppDispatch();
  const { location } = useDependencies();
  const isOnline = useIsOnline();
  const profileMutation = useUpdateProfileMutation();
  const { isSharing, isOptOutPending, isPermissionDenied, disableSharing } = useLocationSharing();

  async function checkPermission(): Promise<void> {
    if ((await location.getPermission()) === "granted") {
      dispatch(locationPermissionGranted());
    } else if (isSharing) {
      dispatch(locationPermissionDenied());
      onPermissionRevoked();
      await disableSharing();
    }
  }

  async function sendOptOut(): Promise<void> {
    const profile = await profileMutation.mutateAsync({ shareLocation: false });
    await dispatch(setLocationOptOutPending(profile.id, false));
  }

  useForegroundTask(isSharing || isPermissionDenied, checkPermission);
  useForegroundTask(isOptOutPending && isOnline, sendOptOut);
  usePositionSender(isSharing && isOnline);
}
