import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Fault = 'unread' | 'damaged' | 'unsaved';

/** What is wrong with the stored copy of each persisted slice, by the slice's name. */
export type FaultsState = Record<string, Fault | undefined>;

const initialState: FaultsState = {};

export const faultsSlice = createSlice({
  name: 'faults',
  initialState,
  reducers: {
    faultChanged(state, { payload }: PayloadAction<{ name: string; fault?: Fault }>) {
      if (state[payload.name] !== payload.fault) state[payload.name] = payload.fault;
    },
  },
});

export const { faultChanged } = faultsSlice.actions;
