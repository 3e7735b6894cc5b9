import type { Day, QuoteFields } from './quote';

/** Which part of a date in figures is written first. */
export type DateOrder = 'day' | 'month' | 'year';

/** Dates that could be read either way, and the way that was taken. */
export interface OrderGuess {
  example: string;
  taken: DateOrder;
  other: DateOrder;
}

/** Why a row needs a look before it is added. */
interface Doubt {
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

/** A row of Add many. Its id becomes the quote's, so it cannot be added twice. */
export interface ReviewRow extends PastedQuote {
  id: string;
  speakerContactId: string | null;
  /** Null until the user selects or skips the row. */
  choice: boolean | null;
  /** The rows that were joined to make this one. */
  parts: ReviewRow[];
  /** Why it cannot be saved as it is. */
  problem: string | null;
  /** The same for rows and quotes that repeat each other. */
  repeatKey: string;
}

export type RowChange = Partial<QuoteFields>;

/** A row as it stands against the hall and the rows above it. */
export interface JudgedRow {
  row: ReviewRow;
  /** Why it is not selected by default. */
  cause: string | null;
  isSelected: boolean;
  /** By an earlier attempt that did not finish. */
  wasAdded: boolean;
}

/** What one paste does to Capture's form. */
export interface Fill {
  /** What the user had typed, which stays above the pasted text. */
  typed: string;
  text: string;
  /** The text had nothing been recognized. */
  asPasted: string;
  /** Empty or null where the message has none, or the user has set their own. */
  speakerName: string;
  saidOn: Day | null;
  /** Null for ordinary text. */
  note: string | null;
}
