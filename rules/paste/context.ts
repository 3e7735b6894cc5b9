import type { DateOrder } from '@/types/paste';
import type { Day } from '@/types/quote';

import { today as currentDay } from '../days';
import { plainForm } from './dates/plainForm';

/** What the phone contributes to reading a date. */
export interface PasteContext {
  today: Day;
  language: string;
  /** Most likely first. Year first is here only where the locale writes it so. */
  orders: [DateOrder, ...DateOrder[]];
}

const SAMPLE_DAY = 22;
const SAMPLE = new Date(2033, 10, SAMPLE_DAY, 12);

function placeOfDay(locale: string, options: Intl.DateTimeFormatOptions): number {
  const written = SAMPLE.toLocaleDateString(locale, {
    day: 'numeric',
    month: 'numeric',
    ...options,
  });
  return plainForm(written).match(/\d+/g)?.indexOf(String(SAMPLE_DAY)) ?? 0;
}

export function pasteContext(locale: string, today: Day): PasteContext {
  const orders: PasteContext['orders'] =
    placeOfDay(locale, {}) === 0 ? ['day', 'month'] : ['month', 'day'];
  return {
    today,
    language: locale.replace(/-.*/, ''),
    orders: placeOfDay(locale, { year: 'numeric' }) === 2 ? ['year', ...orders] : orders,
  };
}

export const phoneContext = (): PasteContext =>
  pasteContext(new Intl.DateTimeFormat().resolvedOptions().locale, currentDay());
