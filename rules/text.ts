// Spaces, controls, and what draws nothing: direction marks, fillers, attachment marks, blank Braille.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffc]/u;
// Leaves out joiners, variation selectors and tags, which end emoji, flags and Indic words.
const PADDING = /[\s\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u2800\u3164]/;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const DEBRIS = /(?![\n\t])[\p{Cc}\p{Cs}\ufeff\ufffc]/gu;

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

// A scan, because a `+$` pattern is quadratic on a long run of spaces.
function trimPadding(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && PADDING.test(text.charAt(start))) start += 1;
  while (end > start && PADDING.test(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

/** Text as it is stored: one kind of line break, no copy-and-paste debris, trimmed. */
export function tidyText(text: string): string {
  const tidy = trimPadding(text.replace(LINE_BREAK, '\n').replace(DEBRIS, ''));
  return isBlank(tidy) ? '' : tidy;
}

/** Like `tidyText`, on one line. */
export const tidyName = (name: string): string => tidyText(name).replace(/\s+/g, ' ');

export const utf8Length = (text: string): number => new TextEncoder().encode(text).length;

/** `1 quote`, `2,500 quotes` */
export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
