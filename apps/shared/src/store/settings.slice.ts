import { DEFAULT_CURRENCY } from '@nightpin/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredState } from '../storage/storedState.schemas';

type SettingsState = StoredState['settings'];

const initialState: SettingsState = { theme: 'system', currency: DEFAULT_CURRENCY };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectCurrency: state => state.currency,
    selectThemePreference: state => state.theme,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectCurrency, selectThemePreference } = settingsSlice.selectors;
