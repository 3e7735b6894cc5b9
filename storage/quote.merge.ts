import { applyReaction } from '@/rules/reactions';
import type { Quote } from '@/types/quote';

export interface MergeCounts {
  added: number;
  updated: number;
}

/** The newer edit wins and reactions join by emoji. Gives `kept` itself when nothing changes. */
function mergeQuote(kept: Quote, incoming: Quote): Quote {
  const { conversationId, reactions } = kept;
  const newer =
    incoming.updatedAt > kept.updatedAt ? { ...incoming, conversationId, reactions } : kept;
  return incoming.reactions.reduce(
    (quote, reaction) => applyReaction(quote, { reaction, isOn: true }),
    newer,
  );
}

/** What a merge into a hall has to write. Ids are kept and nothing is deleted, so it is safe to repeat. */
export function planMerge(
  hallId: string,
  findKept: (quoteId: string) => Quote | undefined,
  incoming: readonly Quote[],
): { changes: Quote[]; counts: MergeCounts } {
  const changes = new Map<string, Quote>();
  let added = 0;
  for (const quote of incoming) {
    const kept = changes.get(quote.id) ?? findKept(quote.id);
    const merged = mergeQuote(kept ?? { ...quote, conversationId: hallId, reactions: [] }, quote);
    if (merged !== kept) changes.set(quote.id, merged);
    if (!kept) added += 1;
  }
  return { changes: [...changes.values()], counts: { added, updated: changes.size - added } };
}
