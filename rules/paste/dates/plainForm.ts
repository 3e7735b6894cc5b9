import { fold } from '../../folding';

const OTHER_DIGIT = /(?!\d)\p{Nd}/gu;
const INVISIBLE = /\p{Cf}/gu;

function asciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  // Each script's zero is at a code point ending in 0, or in 6 from Devanagari to Sinhala.
  const zero = code >= 0x966 && code <= 0xdef ? 6 : 0;
  return String((code % 16) - zero);
}

/** The form in which a date is read: folded, without direction marks, and `٢٥` as `25`. */
export const plainForm = (date: string): string =>
  fold(date).replace(INVISIBLE, '').replace(OTHER_DIGIT, asciiDigit);
