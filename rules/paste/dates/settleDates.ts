import type { DateOrder, OrderGuess, PastedList, PastedQuote } from '@/types/paste';
import type { Day } from '@/types/quote';

import type { PasteContext } from '../context';
import type { Entry } from '../entry';
import type { WrittenDate } from './writtenDate';

// Enough of a time stamp to show which date is meant.
const FIGURES = /\d+(?:[./-]\d+){2}|\d+\/\d+/;

/** The orders that suit every date. If the dates disagree, all stay open. */
function narrow(orders: DateOrder[], dates: WrittenDate[], suits: (day: Day) => boolean) {
  const fits = ({ readings }: WrittenDate, order: DateOrder): boolean => {
    const day = readings[order];
    return !!day && suits(day);
  };
  const telling = dates.filter((date) => orders.some((order) => fits(date, order)));
  const left = orders.filter((order) => telling.every((date) => fits(date, order)));
  return left.length ? left : orders;
}

/** Gives each entry its day. One date that reads only one way settles the order for the rest. */
export function settleDates(entries: Entry[], context: PasteContext): PastedList {
  const isPast = (day: Day): boolean => day <= context.today;
  const dates = entries.flatMap(({ date }) => date ?? []);
  const possible = narrow(context.orders, dates, () => true);
  const orders = narrow(possible, dates, isPast);

  let guess: OrderGuess | null = null;
  const quotes = entries.map(({ text, speakerName, date, aside }): PastedQuote => {
    const doubt = aside ? ({ about: 'row', cause: aside } as const) : null;
    const quote = { text, speakerName, saidOn: null, otherDay: null, doubt };
    if (!date) return quote;

    const readings = orders.flatMap((order) => {
      const day = date.readings[order];
      return day ? { order, day } : [];
    });
    const [taken, other] = readings.filter(({ day }) => isPast(day));
    if (!taken) {
      const cause = `“${date.source}” ${readings.length ? 'is in the future' : "can't be read as a day"}`;
      return { ...quote, doubt: doubt ?? { about: 'date', cause } };
    }
    if (!other || other.day === taken.day) return { ...quote, saidOn: taken.day };
    guess ??= {
      example: FIGURES.exec(date.source)?.[0] ?? date.source,
      taken: taken.order,
      other: other.order,
    };
    return { ...quote, saidOn: taken.day, otherDay: other.day };
  });
  return { quotes, guess };
}
