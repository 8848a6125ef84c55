import { combineSlices, configureStore, type Action, type ThunkAction } from "@reduxjs/toolkit";
import { useDispatch, useSelector, useStore } from "react-redux";
import type { AppDependencies } from "../domain/dependencies/AppDependencies";
import { locationPermissionSlice } from "./locationPermissionSlice";
import { postQueueSlice } from "./postQueueSlice";
import { preferencesSlice } from "./preferencesSlice";
import { sessionSlice } from "./sessionSlice";

/** By default these checks also warn about their own duration, which depends on the CPU load. */
const DEVELOPMENT_CHECK_OPTIONS = { warnAfter: Infinity };

const rootReducer = combineSlices(
  locationPermissionSlice,
  postQueueSlice,
  preferencesSlice,
  sessionSlice,
);

export function createAppStore(dependencies: AppDependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: DEVELOPMENT_CHECK_OPTIONS,
        serializableCheck: DEVELOPMENT_CHECK_OPTIONS,
      }),
  });
}

type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  Action
>;

export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
