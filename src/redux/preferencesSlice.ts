import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ColorScheme } from "../theme/ThemeProvider";

export type AppearancePreference = "system" | ColorScheme;

/** Belongs to the phone, and outlasts restarts and sign-outs. */
export type Preferences = {
  appearance: AppearancePreference;
  /** The users who have turned location sharing off without the server's confirmation. */
  pendingOptOutUserIds: string[];
};

const initialState: Preferences = { appearance: "system", pendingOptOutUserIds: [] };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
