import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { DEFAULT_PREFERENCES, type Preferences } from "@/lib/services/preferences";
import type { AppThunk } from "./store";

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (_state, action: PayloadAction<Preferences>) => action.payload,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return (dispatch, _getState, { preferenceService, syncService }) => {
    const write = preferenceService.updatePreferences(changes);
    dispatch(preferencesChanged(preferenceService.getPreferences()));
    if (changes.isWifiOnly === false) void syncService.sendQueuedResponses();
    return write;
  };
}
