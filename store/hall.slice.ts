import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { ReactionChange } from '@/rules/reactions';
import type { Hall, HallContents } from '@/types/hall';
import type { Quote } from '@/types/quote';

export interface HallState {
  status: 'loading' | 'ready' | 'failed';
  failure: string | null;
  /** Arrives ahead of the quotes, so that its summary can be shown while they load. */
  record: Hall | null;
  /** As stored, newest first. */
  quotes: Quote[];
  /** Shown on top of `quotes` until their writes end, so a failed one rolls back by leaving. */
  pendingReactions: ReactionChange[];
  damagedCount: number;
  highlightedId: string | null;
}

const initialState: HallState = {
  status: 'loading',
  failure: null,
  record: null,
  quotes: [],
  pendingReactions: [],
  damagedCount: 0,
  highlightedId: null,
};

// Reducers read `current(state.quotes)`: scanning the draft itself would wrap every quote in a proxy.
function putQuote(state: HallState, quote: Quote) {
  const quotes = current(state.quotes).map((kept) => (kept.id === quote.id ? quote : kept));
  state.quotes = quotes.includes(quote) ? quotes : [quote, ...quotes];
}

export const hallSlice = createSlice({
  name: 'hall',
  initialState,
  reducers: {
    recordRead(state, { payload }: PayloadAction<Hall>) {
      state.record = payload;
    },
    hallRead(state, { payload: { hall, ...contents } }: PayloadAction<HallContents>) {
      return { ...state, ...contents, record: hall, status: 'ready', failure: null };
    },
    hallUnreadable(state, { payload }: PayloadAction<string>) {
      return { ...state, status: 'failed', failure: payload, record: null, quotes: [] };
    },
    quoteSaved(state, { payload }: PayloadAction<Quote>) {
      putQuote(state, payload);
    },
    quoteRemoved(state, { payload: quoteId }: PayloadAction<string>) {
      state.quotes = current(state.quotes).filter(({ id }) => id !== quoteId);
    },
    quoteHighlighted(state, { payload }: PayloadAction<string | null>) {
      state.highlightedId = payload;
    },
    reactionBegun(state, { payload }: PayloadAction<ReactionChange>) {
      state.pendingReactions.push(payload);
    },
    reactionEnded(state, { payload }: PayloadAction<{ reactionId: string; stored?: Quote }>) {
      state.pendingReactions = state.pendingReactions.filter(
        ({ reaction }) => reaction.id !== payload.reactionId,
      );
      if (payload.stored) putQuote(state, payload.stored);
    },
  },
});

export const {
  recordRead,
  hallRead,
  hallUnreadable,
  quoteSaved,
  quoteRemoved,
  quoteHighlighted,
  reactionBegun,
  reactionEnded,
} = hallSlice.actions;
