import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { Day } from '@/types/quote';

export const toDay = (date: Date): Day => format(date, 'yyyy-MM-dd');

/** Local midnight. `new Date(day)` is UTC, which is the day before in the Americas. */
export const toDate = (day: Day): Date => parseISO(day);

export const today = (): Day => toDay(new Date());

export const dayBefore = (day: Day): Day => toDay(subDays(toDate(day), 1));

/** `Mar 5, 2024` */
export const formatDay = (day: Day): string => format(toDate(day), 'MMM d, yyyy');

export function formatRecentDay(day: Day, currentDay: Day): string {
  if (day === currentDay) return 'Today';
  return day === dayBefore(currentDay) ? 'Yesterday' : formatDay(day);
}
