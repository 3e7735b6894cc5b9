import { tidyName } from '../../text';
import type { PasteContext } from '../context';
import { readFigures, type Readings } from './figures';
import { readNamedMonth } from './namedMonth';
import { plainForm } from './plainForm';
import { withoutTime } from './timeOfDay';

export const LONGEST_DATE = 60;

export interface WrittenDate {
  source: string;
  /** Holds no day when the date is incomplete or does not exist. */
  readings: Readings;
  hasTime: boolean;
}

export const unreadableDate = (source: string): WrittenDate => ({
  source,
  readings: {},
  hasTime: false,
});

/** Null unless all of the text is shaped like a date, with or without a time. */
export function readDate(source: string, context: PasteContext): WrittenDate | null {
  if (source.length > LONGEST_DATE || !/\p{Nd}/u.test(source)) return null;
  const part = withoutTime(plainForm(source));
  const readings = part && (readFigures(part, context) ?? readNamedMonth(part, context));
  return readings && { source: tidyName(source), readings, hasTime: part.timeAt !== null };
}
