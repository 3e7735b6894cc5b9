import { randomUUID } from 'expo-crypto';

import { hasReacted } from '@/rules/reactions';
import type { Quote, QuoteFields, ReactionEmoji } from '@/types/quote';

import { draftDropped } from './drafts.slice';
import { selectQuote } from './hall.selectors';
import {
  quoteHighlighted,
  quoteRemoved,
  quoteSaved,
  reactionBegun,
  reactionEnded,
} from './hall.slice';
import { retryReading } from './hall.thunks';
import type { Thunk } from './store.types';

/** Saves a draft as a new quote, in this hall or in `targetId`. */
export const addQuote =
  (draftId: string, fields: QuoteFields, targetId: string): Thunk<Quote> =>
  async (dispatch, getState, { storage, hallId }) => {
    const quote = await storage.halls.change(targetId, (hall) => hall.addQuote(draftId, fields));
    dispatch(draftDropped(draftId));
    if (targetId !== hallId) return quote;

    if (getState().hall.status === 'ready') dispatch(quoteSaved(quote));
    else await dispatch(retryReading());
    dispatch(quoteHighlighted(quote.id));
    return quote;
  };

export const editQuote =
  (quoteId: string, fields: QuoteFields): Thunk<Quote> =>
  async (dispatch, _, { storage, hallId }) => {
    const quote = await storage.halls.change(hallId, (hall) => hall.editQuote(quoteId, fields));
    dispatch(draftDropped(quoteId));
    dispatch(quoteSaved(quote));
    return quote;
  };

export const deleteQuote =
  (quoteId: string): Thunk =>
  async (dispatch, _, { storage, hallId }) => {
    await storage.halls.change(hallId, (hall) => hall.removeQuote(quoteId));
    dispatch(quoteRemoved(quoteId));
  };

export const moveQuote =
  (quoteId: string, targetId: string): Thunk =>
  async (dispatch, _, { storage, hallId }) => {
    await storage.halls.move(quoteId, hallId, targetId);
    dispatch(quoteRemoved(quoteId));
  };

export const toggleReaction =
  (quoteId: string, emoji: ReactionEmoji): Thunk =>
  async (dispatch, getState, { storage, hallId, services }) => {
    const shown = selectQuote(getState(), quoteId);
    if (!shown) return;
    const participantId = services.host.getLocalParticipantId();
    const reaction = { id: randomUUID(), quoteId, participantId, emoji, createdAt: Date.now() };
    const change = { reaction, isOn: !hasReacted(shown, emoji) };

    dispatch(reactionBegun(change));
    let stored: Quote | undefined;
    try {
      stored = await storage.halls.change(hallId, (hall) => hall.react(change));
    } finally {
      dispatch(reactionEnded({ reactionId: reaction.id, stored }));
    }
  };
