import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { readsTheSame } from '@/rules/drafts';
import type { Draft } from '@/types/draft';
import type { Quote } from '@/types/quote';

import { hallRead, quoteRemoved } from './hall.slice';

/** At most one new quote, and an edit for any saved one. The latest is last. */
export interface DraftsState {
  value: Draft[];
}

const initialState: DraftsState = { value: [] };

/** The process can end between saving or deleting a quote and dropping its draft. */
function isSpent(draft: Draft, quotes: readonly Quote[]) {
  const quote = quotes.find(({ id }) => id === draft.quoteId);
  return draft.isEdit ? !quote || readsTheSame(quote, draft) : Boolean(quote);
}

function dropWhere(state: DraftsState, isDropped: (draft: Draft) => boolean) {
  if (state.value.some(isDropped)) state.value = state.value.filter((draft) => !isDropped(draft));
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<Draft>) {
      dropWhere(
        state,
        ({ quoteId, isEdit }) => quoteId === payload.quoteId || (!isEdit && !payload.isEdit),
      );
      state.value.push(payload);
    },
    draftDropped(state, { payload }: PayloadAction<string>) {
      dropWhere(state, ({ quoteId }) => quoteId === payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(hallRead, (state, { payload }) =>
      dropWhere(state, (draft) => isSpent(draft, payload.quotes)),
    );
    builder.addCase(quoteRemoved, (state, { payload }) =>
      dropWhere(state, ({ quoteId }) => quoteId === payload),
    );
  },
  selectors: {
    /** The edit of a quote, or with no id the new quote. */
    selectDraft: ({ value }, editedId?: string) =>
      value.find(({ quoteId, isEdit }) => (editedId ? quoteId === editedId : !isEdit)),
  },
});

export const { draftChanged, draftDropped } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
