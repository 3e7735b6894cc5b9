import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Quote } from '@/types/quote';

import { fold } from './folding';
import { speakerKey } from './speakers';
import { tidyName } from './text';

export const searchTerms = (query: string): string[] =>
  fold(tidyName(query)).split(' ').filter(Boolean);

const foldedQuotes = new WeakMap<Quote, string>();

/** Folded once per quote, so that a keystroke only has to compare. */
export function searchableText(quote: Quote): string {
  let folded = foldedQuotes.get(quote);
  if (folded === undefined) {
    folded = `${fold(quote.text)} ${fold(quote.speakerName)}`;
    foldedQuotes.set(quote, folded);
  }
  return folded;
}

/** The quotes that hold every term, in their text or their speaker. */
export function findQuotes(quotes: readonly Quote[], terms: readonly string[]): readonly Quote[] {
  return terms.reduce(
    (found, term) => found.filter((quote) => searchableText(quote).includes(term)),
    quotes,
  );
}

export const quotesBy = (quotes: readonly Quote[], key: string): Quote[] =>
  quotes.filter((quote) => speakerKey(quote.speakerName) === key);

interface Run {
  text: string;
  isMatch: boolean;
}

/** The text cut into matching and other runs, never inside a character. */
export function markMatches(text: string, terms: readonly string[]): Run[] {
  const characters = [...splitGraphemes(text)].map((shown) => ({ shown, folded: fold(shown) }));
  const folded = characters.map((character) => character.folded).join('');

  const covered = new Uint8Array(folded.length);
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      covered.fill(1, at, at + term.length);
    }
  }

  const runs: Run[] = [];
  let offset = 0;
  for (const character of characters) {
    const end = offset + character.folded.length;
    const isMatch = covered.subarray(offset, end).includes(1);
    const last = runs.at(-1);
    if (last?.isMatch === isMatch) last.text += character.shown;
    else runs.push({ text: character.shown, isMatch });
    offset = end;
  }
  return runs;
}
