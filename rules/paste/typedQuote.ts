import type { PasteContext } from './context';
import { LONGEST_DATE, readDate } from './dates/writtenDate';
import { type Entry, recognizedEntry } from './entry';
import { DASH, fitsOnePair, isPair, QUOTATION_MARK } from './marks';
import { couldBeName } from './names';
import { readSignature } from './signature';

const OPENING = new RegExp(`^${QUOTATION_MARK}`);
const CLOSING = new RegExp(`(${QUOTATION_MARK})[.,。]?[\\s\\p{Cf}]*${DASH}\\s*`, 'gu');
const DATE_FIRST = new RegExp(
  `^[[(]?(.{3,${LONGEST_DATE}}?)[\\])]?(?:[:,]|\\s${DASH})? (?=${QUOTATION_MARK})`,
  'u',
);
// "cool"-ish
const SUFFIXED_WORD = /^\S+-\p{Ll}/u;

/** `"We ride at dawn" - Sam`, with any marks and dash, and perhaps a date. */
export function readTypedQuote(source: string, context: PasteContext): Entry | null {
  if (!OPENING.test(source)) return null;
  const closing = [...source.matchAll(CLOSING)].pop();
  if (!closing || !isPair(source.charAt(0), closing[1] ?? '')) return null;

  const signatureAt = closing.index + closing[0].length;
  if (SUFFIXED_WORD.exec(source)?.[0].length === signatureAt + 1) return null;
  const text = source.slice(1, closing.index);
  if (!fitsOnePair(text)) return null;

  const { name, date } = readSignature(source.slice(signatureAt), context);
  const entry = recognizedEntry(text, name, date);
  return entry.text && couldBeName(name) ? entry : null;
}

/** `3/5/24: "We ride at dawn" - Sam` */
export function readDatedQuote(source: string, context: PasteContext): Entry | null {
  const [lead = '', written = ''] = DATE_FIRST.exec(source) ?? [];
  const date = readDate(written, context);
  // With a time it is a chat message, whose sender is the speaker.
  if (!date || date.hasTime) return null;
  const entry = readTypedQuote(source.slice(lead.length), context);
  return entry && !entry.date ? { ...entry, date } : null;
}
