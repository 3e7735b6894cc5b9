import { randomUUID } from 'expo-crypto';

import { explainUnread } from '@/rules/failure';
import type { MergeCounts } from '@/storage/quote.merge';
import type { OnProgress } from '@/storage/quote.pages';
import type { HallDetails } from '@/types/hall';
import type { Quote } from '@/types/quote';

import { draftChanged, selectDraft } from './drafts.slice';
import { hallRead, hallUnreadable, recordRead } from './hall.slice';
import type { Thunk } from './store.types';

export const afterNextPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Shows what storage now holds of this hall. Never rejects: a failure becomes the hall's state. */
export const readHall =
  (): Thunk =>
  async (dispatch, _, { storage, hallId }) => {
    try {
      dispatch(hallRead(await storage.halls.change(hallId, (hall) => hall.contents())));
    } catch (error) {
      dispatch(hallUnreadable(explainUnread(error)));
    }
  };

/** Paints the cached summary first, so that a large hall opens as fast as a small one. */
export const openHall =
  (): Thunk =>
  async (dispatch, _, { storage, hallId }) => {
    const record = await storage.halls.peek(hallId).catch(() => null);
    if (record?.summary?.count) {
      dispatch(recordRead(record));
      await afterNextPaint();
    }
    await dispatch(readHall());
  };

export const retryReading =
  (): Thunk =>
  async (dispatch, _, { persistence }) => {
    await persistence.rereadUnread();
    await dispatch(readHall());
  };

/** For work on any hall that may stop part of the way: afterwards the screen shows what was done. */
const thenReadHall =
  <Result>(work: Thunk<Result>): Thunk<Result> =>
  (dispatch) =>
    dispatch(work).finally(() => dispatch(readHall()));

/** Copies quotes into this hall by id, so it is safe to repeat or interrupt. */
export const mergeQuotes = (quotes: readonly Quote[], onProgress?: OnProgress) =>
  thenReadHall((_dispatch, _, { storage, hallId }) =>
    storage.halls.change(hallId, (hall) => hall.merge(quotes, onProgress)),
  );

export const previewBringOver =
  (sourceId: string): Thunk<MergeCounts> =>
  async (_dispatch, _, { storage, hallId }) => {
    const { quotes } = await storage.halls.read(sourceId);
    return storage.halls.change(hallId, (hall) => hall.planMerge(quotes).counts);
  };

export const bringOver =
  (sourceId: string): Thunk<MergeCounts> =>
  async (dispatch, _, { storage }) =>
    dispatch(mergeQuotes((await storage.halls.read(sourceId)).quotes));

export const updateHall = (hallId: string, details: Partial<HallDetails>) =>
  thenReadHall((_dispatch, _, { storage }) =>
    storage.halls.change(hallId, (hall) => hall.update(details)),
  );

export const deleteHall = (hallId: string) =>
  thenReadHall(async (dispatch, getState, { storage, services }) => {
    await storage.halls.remove(hallId);
    // The chat outlasts its hall, so its unfinished quote is stored again.
    const draft = selectDraft(getState());
    if (draft && hallId === services.host.getConversationId()) dispatch(draftChanged(draft));
  });

export const createHall =
  (name: string): Thunk<string> =>
  async (dispatch) => {
    const hallId = randomUUID();
    await dispatch(updateHall(hallId, { name }));
    return hallId;
  };
