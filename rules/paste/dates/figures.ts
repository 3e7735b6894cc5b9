import type { DateOrder } from '@/types/paste';
import type { Day } from '@/types/quote';

import type { PasteContext } from '../context';
import { gregorianDay, gregorianYear, isPersianYear, latestDay, persianDay } from './calendars';
import type { DatePart } from './timeOfDay';

/** The day that a date means in each order in which it can be read. */
export type Readings = Partial<Record<DateOrder, Day | null>>;

export const inAnyOrder = (day: Day | null): Readings => ({ day, month: day, year: day });

const FIGURES = /^(\D*)(\d{4}|\d\d?)([./-] ?)(\d\d?)(?:\3(\d{4}|\d\d?))?(\D*)$/;
// Bulgarian, Russian and Ukrainian end a date with a letter for "year".
const NO_WORDS = /^[ .,гр]*$/;

/** `25/03/2024`, `3/25/24`, `2024-03-25`, `24. 3. 25.`, `3/5` */
export function readFigures({ text, timeAt }: DatePart, context: PasteContext): Readings | null {
  const [, before = '', first, separator, second, third, after = ''] = FIGURES.exec(text) ?? [];
  if (!first || !second) return null;
  if (timeAt !== 'start' && !NO_WORDS.test(before)) return null;
  if (timeAt !== 'end' && !NO_WORDS.test(after)) return null;

  if (!third) {
    // Alone, 3.5 is a number and 3-5 a score.
    if (!timeAt && separator !== '/' && !after.startsWith('.')) return null;
    return {
      day: latestDay(Number(second), Number(first), context.today),
      month: latestDay(Number(first), Number(second), context.today),
    };
  }

  const dayOf = (writtenYear: string, month: string, day: string): Day | null => {
    if (writtenYear.length < 2) return null;
    const year = gregorianYear(writtenYear, timeAt !== null || context.language === 'th');
    return (isPersianYear(year) ? persianDay : gregorianDay)(year, Number(month), Number(day));
  };
  // No year before 2013 is taken from two leading figures, so 03/05/24 is never 2003.
  const yearFirst = Number(first) > 12 ? dayOf(first, second, third) : null;
  const isKorean = separator === '. ' && third.length <= 2 && after.startsWith('.');
  if (first.length === 4 || isKorean) return inAnyOrder(yearFirst);
  return { day: dayOf(third, second, first), month: dayOf(third, first, second), year: yearFirst };
}
