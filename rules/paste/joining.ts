import { LIMITS } from '@/constants/limits';
import type { PastedQuote } from '@/types/paste';

import { speakerKey } from '../speakers';
import { tidyName, tidyText } from '../text';
import { quoteLength } from '../validation';

/** A set-up with its punchline. Where people take turns, each line keeps its speaker's name. */
export function joinQuotes(quotes: readonly PastedQuote[]): PastedQuote {
  const names = quotes.map(({ speakerName }) => tidyName(speakerName));
  const speakers = [
    ...new Map(names.filter(Boolean).map((name) => [speakerKey(name), name])).values(),
  ];
  const lines = quotes.map(({ text }, at) =>
    speakers.length > 1 && names[at] ? `${names[at]}: ${tidyText(text)}` : tidyText(text),
  );
  const dated = quotes.findLast(({ saidOn }) => saidOn);
  return {
    text: lines.join('\n'),
    speakerName: speakers.join(speakers.length > 2 ? ', ' : ' & '),
    saidOn: dated?.saidOn ?? null,
    otherDay: dated?.otherDay ?? null,
    doubt: null,
  };
}

// Each takes a character and a line break at the least.
const MOST_PARTS = LIMITS.quoteCharacters / 2;

export const fitInOneQuote = (quotes: readonly PastedQuote[]): boolean =>
  quotes.length > 1 &&
  quotes.length <= MOST_PARTS &&
  quoteLength(joinQuotes(quotes).text) <= LIMITS.quoteCharacters;
