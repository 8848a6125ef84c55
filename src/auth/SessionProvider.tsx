import { useCallback, useMemo, type ReactNode } from "react";
import { createSessionApi } from "../api/createSessionApi";
import { SessionApiContext } from "../api/SessionApiContext";
import { useDependencies } from "../hooks/useDependencies";
import type { Session } from "../redux/sessionSlice";
import { useAppStore } from "../redux/store";
import { CurrentUserProvider } from "../services/CurrentUserProvider";
import { QueryCacheProvider } from "../services/queryCache/QueryCacheProvider";
import { endSession, saveTokens } from "./sessionThunks";

type Props = { session: Session; children: ReactNode };

/** Provides one session's API client, query cache and user. Key it by `session.id`. */
export function SessionProvider({ session: { id, user }, children }: Props) {
  const dependencies = useDependencies();
  const store = useAppStore();

  const getTokens = useCallback(() => {
    const { current } = store.getState().session;
    return current?.id === id ? current.tokens : null;
  }, [store, id]);
  const isSessionActive = useCallback(() => getTokens() !== null, [getTokens]);
  const api = useMemo(
    () =>
      createSessionApi(dependencies, {
        getTokens,
        saveTokens: (tokens) => store.dispatch(saveTokens(tokens)),
        endSession: (rejection) => void store.dispatch(endSession(rejection)),
      }),
    [dependencies, getTokens, store],
  );

  return (
    <SessionApiContext value={api}>
      <QueryCacheProvider userId={user.id} isSessionActive={isSessionActive}>
        <CurrentUserProvider initialUser={user}>{children}</CurrentUserProvider>
      </QueryCacheProvider>
    </SessionApiContext>
  );
}
