import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StudioDraft } from '@/types/studio';

/** One for all halls, as the templates are. */
export interface StudioDraftState {
  value: StudioDraft | null;
}

const initialState: StudioDraftState = { value: null };

export const studioDraftSlice = createSlice({
  name: 'studioDraft',
  initialState,
  reducers: {
    studioDraftChanged(state, { payload }: PayloadAction<StudioDraft | null>) {
      state.value = payload;
    },
  },
});

export const { studioDraftChanged } = studioDraftSlice.actions;
