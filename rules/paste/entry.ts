import { tidyName, tidyText } from '../text';
import type { WrittenDate } from './dates/writtenDate';

/** One message or row as read, before the order of day and month is settled. */
export interface Entry {
  text: string;
  speakerName: string;
  date: WrittenDate | null;
  /** Its form is one that ordinary text does not take by accident. */
  recognized: boolean;
  /** Why it is probably not a quote. */
  aside: string | null;
}

export const recognizedEntry = (
  text: string,
  speakerName = '',
  date: WrittenDate | null = null,
): Entry => ({
  text: tidyText(text),
  speakerName: tidyName(speakerName),
  date,
  recognized: true,
  aside: null,
});

export const plainEntry = (text: string, aside: string | null = null): Entry => ({
  ...recognizedEntry(text),
  recognized: false,
  aside,
});

export const titleEntry = (text: string): Entry => plainEntry(text, 'Looks like a title');

export const mostly = <Item>(items: Item[], test: (item: Item) => unknown): boolean =>
  items.filter(test).length * 2 > items.length;
