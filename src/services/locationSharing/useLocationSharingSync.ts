import { useEffect } from "react";
import { useDependencies } from "../../hooks/useDependencies";
import { useIsOnline } from "../../hooks/useIsOnline";
import {
  locationPermissionDenied,
  locationPermissionGranted,
} from "../../redux/locationPermissionSlice";
import { setLocationOptOutPending } from "../../redux/preferencesThunks";
import { useAppDispatch } from "../../redux/store";
import { useCurrentUser } from "../CurrentUserProvider";
import { useUpdateProfileMutation } from "../profileService";
import { useForegroundTask } from "./useForegroundTask";
import { useLocationSharing } from "./useLocationSharing";
import { usePositionSender } from "./usePositionSender";

/** Sends positions and opt-outs, and turns sharing off when the permission is revoked. */
export function useLocationSharingSync(onPermissionRevoked: () => void): void {
  const dispatch = useAppDispatch();
  const { location } = useDependencies();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const optOutMutation = useUpdateProfileMutation();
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

  // The new profile renders after the request resolves; clearing earlier would resume sharing.
  const isOptOutConfirmed = isOptOutPending && optOutMutation.isSuccess && !user.shareLocation;
  useEffect(() => {
    if (isOptOutConfirmed) dispatch(setLocationOptOutPending(user.id, false)).catch(console.warn);
  }, [dispatch, isOptOutConfirmed, user.id]);

  useForegroundTask(isSharing || isPermissionDenied, checkPermission);
  useForegroundTask(isOptOutPending && isOnline, () =>
    optOutMutation.mutateAsync({ shareLocation: false }),
  );
  usePositionSender(isSharing && isOnline);
}
