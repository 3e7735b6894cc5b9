import type { Day } from './quote';

/** Which part of a date in figures is written first. */
export type DateOrder = 'day' | 'month' | 'year';

/** Dates that could be read either way, and the way that was taken. */
export interface OrderGuess {
  example: string;
  taken: DateOrder;
  other: DateOrder;
}

/** Why a row needs a look before it is added. */
export interface Doubt {
  about: 'row' | 'date';
  cause: string;
}

export interface PastedQuote {
  text: string;
  /** Empty when the text names nobody. */
  speakerName: string;
  saidOn: Day | null;
  /** The day in the order that was not taken, if the order was a guess. */
  otherDay: Day | null;
  doubt: Doubt | null;
}

export interface PastedList {
  quotes: PastedQuote[];
  guess: OrderGuess | null;
}
