import { addDays } from 'date-fns/addDays';

import type { Day } from '@/types/quote';

import { toDate, toDay } from '../../days';

const pad = (value: number, length: number): string => String(value).padStart(length, '0');

export function gregorianDay(year: number, month: number, day: number): Day | null {
  // In UTC, where no day was ever skipped.
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return null;
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

const LEAP_YEAR_GAP = 4;

/** The last time that this day of this month came round. */
export function latestDay(month: number, day: number, today: Day): Day | null {
  const thisYear = Number(today.slice(0, 4));
  for (let year = thisYear; year >= thisYear - LEAP_YEAR_GAP; year -= 1) {
    const found = gregorianDay(year, month, day);
    if (found && found <= today) return found;
  }
  return null;
}

const BUDDHIST_LEAD = 543;

/** Thai phones write 2024 as 2567, or as 67. */
export function gregorianYear(written: string, mayBeBuddhist: boolean): number {
  const year = Number(written);
  if (written.length === 4) return year >= 2500 ? year - BUDDHIST_LEAD : year;
  if (year < 50) return 2000 + year;
  return mayBeBuddhist && year < 90 ? 2500 + year - BUDDHIST_LEAD : 1900 + year;
}

export const isPersianYear = (year: number): boolean => year >= 1300 && year < 1500;

// Eight leap years in every 33.
const daysBeforePersianYear = (year: number): number =>
  365 * year + Math.floor((8 * year + 21) / 33);
const KNOWN_NEW_YEAR = { year: 1403, day: '2024-03-20' };

export function persianDay(year: number, month: number, day: number): Day | null {
  if (month < 1 || month > 12 || day < 1 || day > (month <= 6 ? 31 : 30)) return null;
  const toNewYear = daysBeforePersianYear(year) - daysBeforePersianYear(KNOWN_NEW_YEAR.year);
  const intoYear = 30 * (month - 1) + Math.min(month - 1, 6) + day - 1;
  return toDay(addDays(toDate(KNOWN_NEW_YEAR.day), toNewYear + intoYear));
}
