import type { Quote, Reaction, ReactionEmoji } from '@/types/quote';

/** States the outcome rather than a toggle, so applying it twice does no harm. */
export interface ReactionChange {
  reaction: Reaction;
  isOn: boolean;
}

/** Every stored reaction is this user's, even one made under an earlier participant id. */
export const hasReacted = (quote: Quote, emoji: ReactionEmoji): boolean =>
  quote.reactions.some((reaction) => reaction.emoji === emoji);

export function applyReaction(quote: Quote, { reaction, isOn }: ReactionChange): Quote {
  if (reaction.quoteId !== quote.id || hasReacted(quote, reaction.emoji) === isOn) return quote;
  const reactions = isOn
    ? [...quote.reactions, reaction]
    : quote.reactions.filter(({ emoji }) => emoji !== reaction.emoji);
  return { ...quote, reactions };
}
