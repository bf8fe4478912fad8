import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DisplaySettings } from '../utils/scene/types';
import {
  DEFAULT_SETTINGS,
  type ThemePreference,
} from '../utils/storage/settingsRepository';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    defaultDisplayChanged(
      state,
      { payload: changes }: PayloadAction<Partial<DisplaySettings>>,
    ) {
      Object.assign(state.display, changes);
    },
    themeChanged(state, { payload: theme }: PayloadAction<ThemePreference>) {
      state.theme = theme;
    },
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { defaultDisplayChanged, themeChanged } = settingsSlice.actions;
