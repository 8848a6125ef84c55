import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQueryClient } from "@tanstack/react-query";
import { getErrorCode } from "../../api/errors";
import { recordLocation } from "../../api/generated";
import { useApiClient } from "../../api/SessionApiContext";
import { useDependencies } from "../../hooks/useDependencies";
import { MINUTE_MS } from "../../utils/instants";
import { useCurrentUser } from "../CurrentUserProvider";
import { PROFILE_QUERY_KEY } from "../profileService";
import { useForegroundTask } from "./useForegroundTask";

const MIN_SEND_INTERVAL_MS = 5 * MINUTE_MS;

/** Sends the user's position at most once every 5 minutes, across restarts too. */
export function usePositionSender(isEnabled: boolean): void {
  const { location } = useDependencies();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const sentAtKey = `position-sent-at:${useCurrentUser().id}`;

  useForegroundTask(isEnabled, async (signal) => {
    const elapsedMs = Date.now() - Number(await AsyncStorage.getItem(sentAtKey));
    // elapsedMs is negative after the phone's clock is set back.
    if (Math.abs(elapsedMs) < MIN_SEND_INTERVAL_MS) return;
    const position = await location.getPosition();
    if (!position || signal.aborted) return;

    // Stored first, because a request whose response is lost counts too.
    await AsyncStorage.setItem(sentAtKey, String(Date.now()));
    try {
      await recordLocation({ client, body: position, signal });
    } catch (error) {
      if (getErrorCode(error) !== "location_sharing_off") throw error;
      // The user turned sharing off on another phone.
      await queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    }
  });
}
