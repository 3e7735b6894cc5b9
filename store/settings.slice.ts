import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '@/types/settings';

export interface SettingsState {
  value: Settings;
}

const initialState: SettingsState = { value: { citationStyle: 'dash', defaultSort: 'top' } };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.value, payload);
    },
  },
  selectors: { selectSettings: ({ value }) => value },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
