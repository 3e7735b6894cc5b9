import { countGraphemes } from 'unicode-segmenter/grapheme';

import { LIMITS } from '@/constants/limits';
import type { Day, QuoteContent } from '@/types/quote';

import { counted, tidyName, tidyText } from './text';

/** A quote's length as a person counts it: a family emoji is one character. */
export const quoteLength = (text: string): number => countGraphemes(tidyText(text));

function lengthProblem(subject: string, tidy: string, limit: number): string | null {
  const excess = tidy.length > limit ? countGraphemes(tidy) - limit : 0;
  if (excess > 0) return `${subject} is ${counted(excess, 'character')} over the limit of ${limit}`;
  if (tidy.length > LIMITS.storedUnits) {
    return `${subject} piles up too many marks: the limit is ${counted(LIMITS.storedUnits, 'letter')} and marks`;
  }
  return null;
}

function textProblem(text: string): string | null {
  const tidy = tidyText(text);
  return tidy ? lengthProblem('The quote', tidy, LIMITS.quoteCharacters) : 'Add what was said';
}

function speakerProblem(speakerName: string): string | null {
  const tidy = tidyName(speakerName);
  return tidy ? lengthProblem('The name', tidy, LIMITS.speakerCharacters) : 'Add who said it';
}

type QuoteProblems = Record<keyof QuoteContent, string | null>;

/** Why each field cannot be saved, or null where it can. */
export function quoteProblems(quote: QuoteContent, latestDay: Day): QuoteProblems {
  return {
    text: textProblem(quote.text),
    speakerName: speakerProblem(quote.speakerName),
    saidOn: quote.saidOn > latestDay ? "The date can't be in the future" : null,
  };
}

export const firstProblem = ({ text, speakerName, saidOn }: QuoteProblems): string | null =>
  text ?? speakerName ?? saidOn;

/** For the name of a hall or a template. */
export function nameProblem(name: string): string | null {
  const tidy = tidyName(name);
  return tidy ? lengthProblem('The name', tidy, LIMITS.nameCharacters) : 'Add a name';
}

/** For a template's own words, which may be blank. */
export const staticTextProblem = (text: string): string | null =>
  lengthProblem('The text', text, LIMITS.quoteCharacters);
