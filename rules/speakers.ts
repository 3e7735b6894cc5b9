import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Quote } from '@/types/quote';

interface Speaker {
  key: string;
  name: string;
  contactId: string | null;
  count: number;
}

/** "sam" is the same speaker as "Sam". */
export const speakerKey = (name: string): string => name.normalize().toLowerCase();

/** Each speaker once, in the order of the quotes, with capitals if any of their quotes has them. */
export function speakersOf(quotes: readonly Quote[]): Speaker[] {
  const byKey = new Map<string, Speaker>();
  const bySpelling = new Map<string, Speaker>();

  function meet({ speakerName: name, speakerContactId: contactId }: Quote) {
    const key = speakerKey(name);
    const speaker = byKey.get(key) ?? { key, name, contactId, count: 0 };
    if (speaker.name === key) speaker.name = name;
    byKey.set(key, speaker);
    bySpelling.set(name, speaker);
    return speaker;
  }

  for (const quote of quotes) (bySpelling.get(quote.speakerName) ?? meet(quote)).count += 1;
  return [...byKey.values()];
}

export const mostQuotedFirst = (speakers: readonly Speaker[]): Speaker[] =>
  [...speakers].sort((a, b) => b.count - a.count);

export function initialsOf(name: string): string {
  const words = name.match(/\p{L}\S*/gu) ?? [name];
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word = '') => splitGraphemes(word.toUpperCase()).next().value ?? '').join('');
}
