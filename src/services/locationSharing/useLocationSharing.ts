import { useMutation } from "@tanstack/react-query";
import { useDependencies } from "../../hooks/useDependencies";
import {
  locationPermissionDenied,
  locationPermissionGranted,
} from "../../redux/locationPermissionSlice";
import { setLocationOptOutPending } from "../../redux/preferencesThunks";
import { useAppDispatch, useAppSelector } from "../../redux/store";
import { useCurrentUser } from "../CurrentUserProvider";
import { useUpdateProfileMutation } from "../profileService";

export function useLocationSharing() {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isPermissionDenied = useAppSelector((state) => state.locationPermission.isDenied);
  const isOptOutPending = useAppSelector((state) =>
    state.preferences.pendingOptOutUserIds.includes(user.id),
  );
  return {
    isSharing: user.shareLocation && !isOptOutPending,
    isOptOutPending,
    isPermissionDenied,
    /** Takes effect at once, offline too. `useLocationSharingSync` informs the server. */
    disableSharing: () => dispatch(setLocationOptOutPending(user.id, true)),
  };
}

/** Asks for the permission, and leaves sharing off if it is denied. */
export function useEnableSharingMutation() {
  const dispatch = useAppDispatch();
  const { location } = useDependencies();
  const user = useCurrentUser();
  const profileMutation = useUpdateProfileMutation();
  return useMutation({
    async mutationFn() {
      const isGranted = (await location.requestPermission()) === "granted";
      dispatch(isGranted ? locationPermissionGranted() : locationPermissionDenied());
      if (!isGranted) return;
      await profileMutation.mutateAsync({ shareLocation: true });
      await dispatch(setLocationOptOutPending(user.id, false));
    },
  });
}
