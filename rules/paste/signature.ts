import type { PasteContext } from './context';
import { LONGEST_DATE, readDate, unreadableDate, type WrittenDate } from './dates/writtenDate';
import { LONGEST_NAME } from './names';

const GAP = /\s*[,،，([（|·@]\s*|\s+(?:\p{Pd}\s+|on\s+)?/gu;
const YEAR = /^(?:19|20)\d\d$/;
const MOST_GAPS_IN_A_DATE = 8;

/** What follows a quote: `Sam`, `Sam, 3/5/24`, `Sam (March 5)`. */
export function readSignature(
  text: string,
  context: PasteContext,
): { name: string; date: WrittenDate | null } {
  const mayHoldDate = text.length <= LONGEST_NAME + LONGEST_DATE && /\p{Nd}/u.test(text);
  const gaps = mayHoldDate ? [...text.matchAll(GAP)].slice(-MOST_GAPS_IN_A_DATE) : [];
  for (const { 0: gap, index } of gaps) {
    const rest = text.slice(index + gap.length).replace(/[)\]）]$/, '');
    const date = YEAR.test(rest) ? unreadableDate(rest) : readDate(rest, context);
    // After a mere space, as in "Theresa May 2019", only a whole date is parted from the name.
    if (date && (gap.trim() || Object.values(date.readings).some(Boolean))) {
      return { name: text.slice(0, index), date };
    }
  }
  return { name: text, date: null };
}
