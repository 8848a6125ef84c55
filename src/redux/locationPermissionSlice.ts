import { createSlice } from "@reduxjs/toolkit";
import { sessionEnded } from "./sessionSlice";

const initialState = { isDenied: false };

/** Whether a missing permission has turned location sharing off during this session. */
export const locationPermissionSlice = createSlice({
  name: "locationPermission",
  initialState,
  reducers: {
    locationPermissionDenied: () => ({ isDenied: true }),
    locationPermissionGranted: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { locationPermissionDenied, locationPermissionGranted } =
  locationPermissionSlice.actions;
