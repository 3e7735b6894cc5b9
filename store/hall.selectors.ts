import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { summarize } from '@/rules/halls';
import { rankByScore } from '@/rules/ranking';
import { applyReaction } from '@/rules/reactions';
import { speakersOf } from '@/rules/speakers';
import type { Hall } from '@/types/hall';

import type { RootState } from './store.types';

// Only the latest result is kept: each one may be the size of the hall.
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();

/** Newest first, with the reactions that are still being written. */
export const selectQuotes = createSelector(
  [(state) => state.hall.quotes, (state) => state.hall.pendingReactions],
  (quotes, pending) =>
    pending.length > 0 ? quotes.map((quote) => pending.reduce(applyReaction, quote)) : quotes,
);

export const selectQuote = (state: RootState, quoteId: string | undefined) =>
  quoteId === undefined ? undefined : selectQuotes(state).find(({ id }) => id === quoteId);

const selectRanked = createSelector([selectQuotes], (quotes) => rankByScore(quotes));

export const selectRank = (state: RootState, quoteId: string) =>
  selectRanked(state).findIndex(({ id }) => id === quoteId) + 1;

/** Most recently quoted first. */
export const selectSpeakers = createSelector([(state) => state.hall.quotes], speakersOf);

/** The record, with the cached summary until the quotes are in and a live one from then on. */
export const selectHall = createSelector(
  [(state) => state.hall.record, (state) => state.hall.status, selectQuotes],
  (record, status, quotes): Hall | null =>
    record && status === 'ready' ? { ...record, summary: summarize(quotes) } : record,
);
