import { createSlice } from '@reduxjs/toolkit';

import { listDropped, listRead, sourceChanged } from './review.slice';

/** The text of Add many's list, which is stored so that it outlasts the process. */
export interface ListSourceState {
  value: string;
}

const initialState: ListSourceState = { value: '' };

export const listSourceSlice = createSlice({
  name: 'listSource',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(sourceChanged, (_, { payload }) => ({ value: payload }))
      .addCase(listRead, (_, { payload }) => ({ value: payload.source }))
      .addCase(listDropped, () => initialState);
  },
  selectors: {
    selectListSource: ({ value }) => value,
    selectHasList: ({ value }) => value !== '',
  },
});

export const { selectListSource, selectHasList } = listSourceSlice.selectors;
