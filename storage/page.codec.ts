import * as z from 'zod/mini';

import { utf8Length } from '@/rules/text';
import { quoteSchema, reactionSchema, type Quote } from '@/types/quote';

import { encodeRecord, openRecord } from './record.codec';

const PAGE_BYTES = 64_000;
/** Room for the envelope and some fifty participant ids. */
const HEADER_BYTES = 2_000;
/** Room for all five reactions, so that a reaction never overflows its page. */
const REACTIONS_BYTES = 5 * 66;

export interface Page {
  quotes: readonly Quote[];
  /** Records that failed their schema, written back as they were found. */
  damaged: readonly unknown[];
  /** Only ever added to, because damaged records may point into it. */
  participants: readonly string[];
}

export const EMPTY_PAGE: Page = { quotes: [], damaged: [], participants: [] };

const reaction = reactionSchema.shape;
const storedQuoteSchema = z.extend(z.omit(quoteSchema, { conversationId: true }), {
  reactions: z.array(z.tuple([reaction.emoji, reaction.id, z.int(), reaction.createdAt])),
});
type StoredQuote = z.infer<typeof storedQuoteSchema>;

const storedPageSchema = z.object({
  participants: z.array(z.string()),
  quotes: z.array(z.unknown()),
});

function pack({ conversationId, ...quote }: Quote, participants: readonly string[]): StoredQuote {
  return {
    ...quote,
    reactions: quote.reactions.map(({ emoji, id, participantId, createdAt }) => [
      emoji,
      id,
      participants.indexOf(participantId),
      createdAt,
    ]),
  };
}

function unpack(
  stored: StoredQuote,
  conversationId: string,
  participants: readonly string[],
): Quote {
  return {
    ...stored,
    conversationId,
    reactions: stored.reactions.map(([emoji, id, participant, createdAt]) => ({
      id,
      quoteId: stored.id,
      participantId: participants[participant] ?? '',
      emoji,
      createdAt,
    })),
  };
}

export function encodePage(page: Page): string {
  const reactors = page.quotes.flatMap(({ reactions }) =>
    reactions.map((each) => each.participantId),
  );
  const participants = [...new Set([...page.participants, ...reactors])];
  const packed = page.quotes.map((quote) => pack(quote, participants));
  return encodeRecord({ participants, quotes: [...packed, ...page.damaged] });
}

/** Null when the page as a whole is damaged. */
export function decodePage(stored: string, hallId: string): Page | null {
  const page = openRecord(stored, storedPageSchema);
  if (!page) return null;

  const quotes: Quote[] = [];
  const damaged: unknown[] = [];
  for (const record of page.quotes) {
    const { data } = storedQuoteSchema.safeParse(record);
    if (data) quotes.push(unpack(data, hallId, page.participants));
    else damaged.push(record);
  }
  return { quotes, damaged, participants: page.participants };
}

const reservedBytes = new WeakMap<Quote, number>();

function bytesFor(quote: Quote): number {
  let bytes = reservedBytes.get(quote);
  if (bytes === undefined) {
    bytes = utf8Length(JSON.stringify(pack({ ...quote, reactions: [] }, []))) + REACTIONS_BYTES;
    reservedBytes.set(quote, bytes);
  }
  return bytes;
}

export function isWithinSize({ quotes, damaged }: Page): boolean {
  const fixed = HEADER_BYTES + (damaged.length && utf8Length(JSON.stringify(damaged)));
  return quotes.reduce((bytes, quote) => bytes + bytesFor(quote), fixed) <= PAGE_BYTES;
}
