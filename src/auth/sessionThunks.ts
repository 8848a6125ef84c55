import { nanoid } from "@reduxjs/toolkit";
import { Image } from "expo-image";
import type { SessionRejection } from "../api/createSessionApi";
import type { SignInResult, TokenPair } from "../api/generated";
import { hideToast } from "../feedback/toasts";
import { sessionEnded, sessionStarted, tokensRotated } from "../redux/sessionSlice";
import type { AppThunk } from "../redux/store";
import { deleteStoredQueries } from "../services/queryCache/queryStorage";
import { enqueueRevocation, sendQueuedRevocations } from "./revocationQueue";
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
  writeStoredTokens,
} from "./sessionStorage";

/** Resumes the stored session without a request. */
export function restoreSession(): AppThunk {
  return async (dispatch, _, { secureStorage }) => {
    const storedSession = await readStoredSession(secureStorage);
    if (storedSession) dispatch(sessionStarted({ id: nanoid(), ...storedSession }));
    // Completes a sign-out that the app's termination interrupted.
    else await dispatch(endSession(null));
  };
}

export function startSession({ user, ...tokens }: SignInResult): AppThunk {
  return async (dispatch, _, { secureStorage }) => {
    await writeStoredSession(secureStorage, { user, tokens });
    dispatch(sessionStarted({ id: nanoid(), user, tokens }));
  };
}

export function saveTokens(tokens: TokenPair): AppThunk {
  return async (dispatch, _, { secureStorage }) => {
    dispatch(tokensRotated(tokens));
    await writeStoredTokens(secureStorage, tokens);
  };
}

/** Removes the user's tokens and cached data from the phone. Queued posts remain. */
export function endSession(rejection: SessionRejection | null): AppThunk {
  return async (dispatch, _, { secureStorage, files }) => {
    dispatch(sessionEnded(rejection));
    hideToast();
    await Promise.all([
      deleteStoredSession(secureStorage),
      deleteStoredQueries(),
      files.clearCache(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  };
}

/** Ends the session on the phone at once, and on the server as soon as it is reachable. */
export function signOut(): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const session = getState().session.current;
    if (!session) return;
    await Promise.all([
      enqueueRevocation(dependencies.secureStorage, session.tokens.refreshToken),
      dispatch(endSession(null)),
      dependencies.push.dismissNotifications(),
    ]);
    await sendQueuedRevocations(dependencies);
  };
}
