import { millisecondsInDay } from 'date-fns/constants';

import type { Quote, QuoteFields } from '@/types/quote';

import { speakerKey } from './speakers';

/** Whether another quote with this text and speaker was saved in the last 24 hours. */
export function repeatsRecentQuote(
  quotes: readonly Quote[],
  quoteId: string,
  fields: QuoteFields,
): boolean {
  const since = Date.now() - millisecondsInDay;
  return quotes.some(
    (quote) =>
      quote.createdAt >= since &&
      quote.text === fields.text &&
      quote.id !== quoteId &&
      speakerKey(quote.speakerName) === speakerKey(fields.speakerName),
  );
}
