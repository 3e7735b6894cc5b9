import type { UnknownAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { today } from '@/rules/days';
import { explain, Refusal } from '@/rules/failure';
import { phoneContext } from '@/rules/paste/context';
import { readPaste } from '@/rules/paste/readPaste';
import { newRow, quotesOf } from '@/rules/paste/review';

import { afterNextPaint, mergeQuotes, retryReading } from './hall.thunks';
import { selectListSource } from './listSource.slice';
import { selectReview } from './review.selectors';
import { addingAdvanced, listDropped, listFailed, listRead, readingBegun } from './review.slice';
import type { Thunk } from './store.types';

// These never reject: a failure becomes the list's state, as its screen may be gone by then.

export const reviewList =
  (source: string): Thunk =>
  async (dispatch) => {
    dispatch(readingBegun());
    await afterNextPaint();
    try {
      const context = phoneContext();
      const { quotes, guess } = readPaste(source, context);
      if (quotes.length === 0) throw new Refusal('There are no quotes in that text.');
      const rows = quotes.map((quote) => newRow(quote, randomUUID(), context.today));
      dispatch(listRead({ source, rows, guess }));
    } catch (error) {
      dispatch(listFailed(explain(error, "Couldn't read that text.")));
    }
  };

export const extendList =
  (pasted: string): Thunk =>
  (dispatch, getState) => {
    const source = selectListSource(getState());
    return dispatch(reviewList(source ? `${source}\n${pasted}` : pasted));
  };

/** Resolves to how many were added, or to null if it failed. */
export const addSelectedRows =
  (): Thunk<number | null> =>
  async (dispatch, getState, { hallId }) => {
    // Adding goes on without its screen, so another list may have taken this one's place.
    const { rows } = getState().review;
    const report = (news: UnknownAction) => getState().review.rows === rows && dispatch(news);
    try {
      // Repeats cannot be told until the hall has been read.
      if (getState().hall.status !== 'ready') await dispatch(retryReading());
      const { failure } = getState().hall;
      if (failure) throw new Refusal(`Couldn't open this hall. ${failure}`);

      const { selected } = selectReview(getState());
      const advance = (done: number, total: number) => report(addingAdvanced({ done, total }));
      advance(0, selected.length);
      await afterNextPaint();
      const quotes = quotesOf(selected, hallId, today(), Date.now());
      const { added } = await dispatch(mergeQuotes(quotes, advance));
      report(listDropped());
      return added;
    } catch (error) {
      report(
        listFailed(explain(error, "Couldn't add them all. Try again: none will be added twice.")),
      );
      return null;
    }
  };
