import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { joinQuotes } from '@/rules/paste/joining';
import { changedRow, inOtherOrder, newRow } from '@/rules/paste/review';
import type { OrderGuess, ReviewRow, RowChange } from '@/types/paste';
import type { Day } from '@/types/quote';

/** Add many's list. It is here, and not in its screen, so that it outlasts a collapsed drawer. */
export interface ReviewState {
  stage: 'source' | 'reading' | 'review' | 'adding';
  rows: ReviewRow[];
  guess: OrderGuess | null;
  /** Whether the user has turned the guess around. */
  isSwapped: boolean;
  /** Whether reading the source again would undo any work. */
  isEdited: boolean;
  progress: { done: number; total: number };
  failure: string | null;
}

const initialState: ReviewState = {
  stage: 'source',
  rows: [],
  guess: null,
  isSwapped: false,
  isEdited: false,
  progress: { done: 0, total: 0 },
  failure: null,
};

type ReadList = Pick<ReviewState, 'rows' | 'guess'> & { source: string };

function editRows(state: ReviewState, edit: (row: ReviewRow) => ReviewRow | ReviewRow[]) {
  state.rows = current(state.rows).flatMap(edit);
  state.isEdited = true;
}

export const reviewSlice = createSlice({
  name: 'review',
  initialState,
  reducers: {
    sourceChanged: (_, _source: PayloadAction<string>) => initialState,
    listDropped: () => initialState,
    readingBegun(state) {
      state.stage = 'reading';
    },
    listRead: (_, { payload: { rows, guess } }: PayloadAction<ReadList>) => ({
      ...initialState,
      rows,
      guess,
      stage: 'review' as const,
    }),
    addingAdvanced(state, { payload }: PayloadAction<ReviewState['progress']>) {
      Object.assign(state, { stage: 'adding', progress: payload, failure: null });
    },
    listFailed(state, { payload }: PayloadAction<string>) {
      state.stage = state.rows.length > 0 ? 'review' : 'source';
      state.failure = payload;
    },
    rowChosen(state, { payload: { id, choice } }: PayloadAction<{ id: string; choice: boolean }>) {
      editRows(state, (row) => (row.id === id ? { ...row, choice } : row));
    },
    allChosen(state, { payload }: PayloadAction<ReviewRow[]>) {
      state.rows = payload;
    },
    rowsChanged(
      state,
      { payload }: PayloadAction<{ ids: string[]; change: RowChange; today: Day }>,
    ) {
      const ids = new Set(payload.ids);
      editRows(state, (row) =>
        ids.has(row.id) ? changedRow(row, payload.change, payload.today) : row,
      );
    },
    /** The joined row takes the place and the id of the first. */
    rowsJoined(
      state,
      { payload: { parts, today } }: PayloadAction<{ parts: ReviewRow[]; today: Day }>,
    ) {
      const ids = new Set(parts.map(({ id }) => id));
      editRows(state, (row) => {
        if (row.id === parts[0]?.id) return { ...newRow(joinQuotes(parts), row.id, today), parts };
        return ids.has(row.id) ? [] : row;
      });
    },
    rowSplit(state, { payload: id }: PayloadAction<string>) {
      editRows(state, (row) => (row.id === id && row.parts.length > 0 ? row.parts : row));
    },
    orderSwapped(state) {
      if (!state.guess) return;
      state.guess = { ...state.guess, taken: state.guess.other, other: state.guess.taken };
      state.isSwapped = !state.isSwapped;
      editRows(state, inOtherOrder);
    },
  },
});

export const {
  sourceChanged,
  listDropped,
  readingBegun,
  listRead,
  addingAdvanced,
  listFailed,
  rowChosen,
  allChosen,
  rowsChanged,
  rowsJoined,
  rowSplit,
  orderSwapped,
} = reviewSlice.actions;
