import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance } from "react-native";
import { preferencesChanged, type Preferences } from "./preferencesSlice";
import type { AppThunk } from "./store";

const PREFERENCES_KEY = "preferences";

export function restorePreferences(): AppThunk {
  return async (dispatch) => {
    const storedPreferences = await AsyncStorage.getItem(PREFERENCES_KEY);
    if (storedPreferences) dispatch(applyPreferences(JSON.parse(storedPreferences)));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState) => {
    dispatch(applyPreferences(changes));
    await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(getState().preferences));
  };
}

export function setLocationOptOutPending(userId: string, isPending: boolean): AppThunk {
  return (dispatch, getState) => {
    const otherIds = getState().preferences.pendingOptOutUserIds.filter((id) => id !== userId);
    const pendingOptOutUserIds = isPending ? [...otherIds, userId] : otherIds;
    return dispatch(updatePreferences({ pendingOptOutUserIds }));
  };
}

function applyPreferences(changes: Partial<Preferences>): AppThunk<void> {
  return (dispatch) => {
    const { appearance } = changes;
    // Native pickers, dialogs and the iOS keyboard follow this instead of the app's theme.
    if (appearance) Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
    dispatch(preferencesChanged(changes));
  };
}
