import { fold } from '../folding';
import type { PasteContext } from './context';
import { readDate, type WrittenDate } from './dates/writtenDate';
import { type Entry, plainEntry, recognizedEntry, titleEntry } from './entry';
import { DASH, QUOTATION_MARK, unquote } from './marks';
import { LONGEST_NAME, looksLikeName } from './names';
import { readSignature } from './signature';

// Sam: text, or Sam - text
const NAME_FIRST = new RegExp(`^(.{1,${LONGEST_NAME}}?)(?::\\s|：|\\s${DASH}\\s)(.+)`, 'u');
// text - Sam, or "text" (Sam)
const BEFORE_NAME = new RegExp(`\\s${DASH}|(?<=${QUOTATION_MARK}),?\\s`, 'gu');
const BRACKETS_AT_END = /\(([^()]+)\)$/;

function looseEntry(text: string, name: string, date: WrittenDate | null): Entry | null {
  const entry = recognizedEntry(unquote(text.trim()), name, date);
  return entry.text && looksLikeName(entry.speakerName) ? { ...entry, recognized: false } : null;
}

function readNameFirst(line: string, context: PasteContext): Entry | null {
  const [, name = '', text = ''] = NAME_FIRST.exec(line) ?? [];
  const date = readDate(BRACKETS_AT_END.exec(text)?.[1] ?? '', context);
  return looseEntry(date ? text.replace(BRACKETS_AT_END, '') : text, name, date);
}

function readNameLast(line: string, context: PasteContext): Entry | null {
  // The last gap may be the one before a date.
  for (const { 0: gap, index } of [...line.matchAll(BEFORE_NAME)].slice(-2).reverse()) {
    const signature = line.slice(index + gap.length).replace(/^\((.*)\)$/, '$1');
    const { name, date } = readSignature(signature, context);
    const entry = looseEntry(line.slice(0, index), name, date);
    if (entry) return entry;
  }
  return null;
}

const countRead = (read: (Entry | null)[]): number => read.filter(Boolean).length;
// Where both sides of a dash could be names, the names are on the side that repeats.
const countNames = (read: (Entry | null)[]): number =>
  new Set(read.map((entry) => entry?.speakerName)).size;

/**
 * Reads `Sam: text` and `text - Sam`, which ordinary text resembles. They count only where most of
 * the list is written that way, or where another row has the same speaker.
 */
export function readLooseLines(entries: Entry[], context: PasteContext): Entry[] {
  const [usual = [], unusual = []] = [readNameLast, readNameFirst]
    .map((read) => entries.map((entry) => (entry.recognized ? null : read(entry.text, context))))
    .sort((a, b) => countRead(b) - countRead(a) || countNames(a) - countNames(b));
  const isListStyle = countRead(usual) * 2 > Math.max(entries.length, 2);
  const named = entries.map((entry, at) => (isListStyle && usual[at]) || entry);

  const speakers = new Set(named.map(({ speakerName }) => fold(speakerName)));
  const firstNamed = named.findIndex((entry) => entry.speakerName);
  return named.map((entry, at) => {
    if (entry.recognized || entry.speakerName) return entry;
    const known = [usual[at], unusual[at]].find((it) => it && speakers.has(fold(it.speakerName)));
    const text = unquote(entry.text);
    const isTitle = (at === 0 && firstNamed > 0) || /^#+\s|:$/.test(text);
    return known ?? (isTitle && text === entry.text ? titleEntry(text) : plainEntry(text));
  });
}
