import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type Settings} from './settingsSchema';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSettings: settings => settings,
    selectIsPro: settings => settings.isPro,
    selectIsDarkMode: settings => settings.isPro && settings.darkMode,
    /** The name that replaces the app mark on shares, or null. */
    selectShareName: settings => (settings.isPro ? settings.shareName : null),
  },
});

export const {settingsChanged} = settingsSlice.actions;
export const {selectSettings, selectIsPro, selectIsDarkMode, selectShareName} =
  settingsSlice.selectors;
