import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SessionRejection } from "../api/createSessionApi";
import type { Profile, TokenPair } from "../api/generated";

export type Session = {
  /** Distinguishes sign-ins within one run of the app, including two of the same user. */
  id: string;
  /** The profile at sign-in. `useCurrentUser` returns the current one. */
  user: Profile;
  tokens: TokenPair;
};

type SessionState = {
  current: Session | null;
  /** Why the server ended the previous session, if it did. */
  rejection: SessionRejection | null;
};

const initialState: SessionState = { current: null, rejection: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<Session>) => ({
      current: payload,
      rejection: null,
    }),
    sessionEnded: (_, { payload }: PayloadAction<SessionRejection | null>) => ({
      current: null,
      rejection: payload,
    }),
    tokensRotated(state, { payload }: PayloadAction<TokenPair>) {
      if (state.current) state.current.tokens = payload;
    },
  },
});

export const { sessionStarted, sessionEnded, tokensRotated } = sessionSlice.actions;
