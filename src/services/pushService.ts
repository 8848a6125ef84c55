import { useEffect } from "react";
import { updateProfile } from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";
import { useDependencies } from "../hooks/useDependencies";
import { useIsOnline } from "../hooks/useIsOnline";

export const REGISTRATION_RETRY_DELAY_MS = 30_000;

/** Attaches the phone's push token to the current sign-in, at start and on each reconnect. */
export function usePushRegistration(): void {
  const client = useApiClient();
  const { push } = useDependencies();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    let isActive = true;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;

    async function registerToken(): Promise<void> {
      try {
        const pushToken = await push.register();
        if (pushToken && isActive) await updateProfile({ client, body: { pushToken } });
      } catch {
        if (isActive)
          retryTimeout = setTimeout(() => void registerToken(), REGISTRATION_RETRY_DELAY_MS);
      }
    }

    void registerToken();
    return () => {
      isActive = false;
      clearTimeout(retryTimeout);
    };
  }, [client, push, isOnline]);
}
