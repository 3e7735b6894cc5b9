const DOUBLE_MARKS = '"“”„‟«»＂〝〞〟❝❞″״「」『』《》｢｣﹁﹂﹃﹄⹂';
const SINGLE_MARKS = "'‘’‚‛‹›＇❛❜`´〈〉";

export const QUOTATION_MARK = `[${DOUBLE_MARKS}${SINGLE_MARKS}]`;
export const DASH = '[\\p{Pd}−~～ー─]{1,3}';

const DOUBLE_MARK = new RegExp(`[${DOUBLE_MARKS}]`, 'g');
const ALWAYS_OPENS = /[„‟〝❝「『《｢﹁﹃⹂]/;
const BEFORE_OPENING = /[\s([]/;

const countMarks = (text: string): number => text.match(DOUBLE_MARK)?.length ?? 0;

/** Keyboards mix straight and curly marks, so any two of the same weight make a pair. */
export const isPair = (opening: string, closing: string): boolean =>
  [DOUBLE_MARKS, SINGLE_MARKS].some((marks) => marks.includes(opening) && marks.includes(closing));

/** Whether each double mark that opens also closes. Single marks are apostrophes too. */
export function isBalanced(text: string): boolean {
  let depth = 0;
  for (const { 0: mark, index } of text.matchAll(DOUBLE_MARK)) {
    const afterGap = index === 0 || BEFORE_OPENING.test(text.charAt(index - 1));
    // French sets a space inside both marks.
    const beforeWord = /[\p{L}\p{N}]/u.test(text.charAt(index + 1));
    const opens = depth === 0 ? afterGap || mark === '“' : afterGap && beforeWord;
    depth += opens || ALWAYS_OPENS.test(mark) ? 1 : -1;
    if (depth < 0) return false;
  }
  return depth === 0;
}

/** Takes off one pair of marks that encloses all of the text. */
export function unquote(text: string): string {
  const inside = text.slice(1, -1);
  return inside && isPair(text.charAt(0), text.slice(-1)) && isBalanced(inside) ? inside : text;
}

/**
 * Whether marks at both ends of this text are one pair, as those of `"Yes" or "no"` are not.
 * A lone mark inside stands for inches, or lost its partner when the message was cut short.
 */
export const fitsOnePair = (text: string): boolean => isBalanced(text) || countMarks(text) === 1;
