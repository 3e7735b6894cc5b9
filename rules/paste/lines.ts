import { tidyText } from '../text';
import { messageEntry, type MessageStart, readMessageStart } from './chatMessage';
import type { PasteContext } from './context';
import { type Entry, plainEntry } from './entry';
import { isFurniture, withoutListMarker } from './listMarker';
import { DASH, QUOTATION_MARK } from './marks';
import { readQuoted } from './quoted';

const OPENS_QUOTE = new RegExp(`^(?:[^"]*: )?${QUOTATION_MARK}`);
const CLOSES_QUOTE = new RegExp(`${QUOTATION_MARK}\\s*${DASH}|" \\(`, 'u');
const ENDS_IN_MARK = new RegExp(`${QUOTATION_MARK}$`);
const STARTS_WITH_DASH = new RegExp(`^\\s*${DASH}`, 'u');
const MOST_LINES_IN_A_QUOTE = 20;

interface Line {
  raw: string;
  /** Trimmed, and without its bullet or number. */
  bare: string;
  isItem: boolean;
  start: MessageStart | null;
  quoted: Entry | null;
}

/** The lines below one line, up to the next message or the first that `stops`. */
type LinesBelow = (stops: (line: Line, above: Line[]) => boolean) => Line[];

interface Taken {
  entry: Entry;
  moreLines: number;
}

function readLine(raw: string, context: PasteContext): Line {
  const tidy = tidyText(raw);
  // The "25." of "25. 3. 2024" is not numbering.
  const start = readMessageStart(tidy, context);
  if (start) return { raw, bare: tidy, isItem: false, start, quoted: null };
  const bare = withoutListMarker(tidy);
  const isItem = bare !== tidy;
  const itemStart = isItem ? readMessageStart(bare, context) : null;
  return { raw, bare, isItem, start: itemStart, quoted: readQuoted(bare, context) };
}

function takeMessage({ start, isItem }: Line, below: LinesBelow, isChat: boolean): Taken | null {
  if (!start) return null;
  const more = below((line, above) => {
    if (start.body === '' && above.length === 0) return false;
    const standsApart = !isChat || above.at(-1)?.bare === '';
    return (line.quoted !== null && standsApart) || (isItem && line.isItem);
  }).map(({ raw }) => raw);
  return { entry: messageEntry(start, more), moreLines: more.length };
}

/** A quote of several lines, or one with its name on the line below. */
function takeLongQuote(first: Line, below: LinesBelow, context: PasteContext): Taken | null {
  if (first.quoted || !OPENS_QUOTE.test(first.bare)) return null;
  const more = below(
    (line, above) => line.quoted !== null || above.length >= MOST_LINES_IN_A_QUOTE,
  );
  const dashesAreBullets = STARTS_WITH_DASH.test(first.raw);
  const last = more.findIndex(({ raw }, index) => {
    const mayBeSigned = !dashesAreBullets && ENDS_IN_MARK.test((more[index - 1] ?? first).bare);
    return CLOSES_QUOTE.test(raw) || (mayBeSigned && STARTS_WITH_DASH.test(raw));
  });
  if (last < 0) return null;
  const source = [first.bare, ...more.slice(0, last + 1).map(({ raw }) => raw)].join('\n');
  const entry = readQuoted(tidyText(source), context);
  return entry && { entry, moreLines: last + 1 };
}

/** Parts text into its messages, its quotes, and the lines that are neither. */
export function readLines(text: string, context: PasteContext): Entry[] {
  const lines = text.split('\n').map((raw) => readLine(raw, context));
  const isChat =
    lines.filter((line) => line.start).length >= lines.filter((line) => line.quoted).length;
  const entries: Entry[] = [];
  let next = 0;
  for (const [at, line] of lines.entries()) {
    if (at < next || !line.bare || isFurniture(line.bare)) continue;
    const below: LinesBelow = (stops) => {
      const found: Line[] = [];
      for (let other = lines[at + 1]; other; other = lines[at + 1 + found.length]) {
        if (other.start || stops(other, found)) break;
        found.push(other);
      }
      return found;
    };
    const taken = takeMessage(line, below, isChat) ?? takeLongQuote(line, below, context);
    entries.push(taken?.entry ?? line.quoted ?? plainEntry(line.bare));
    next = at + 1 + (taken?.moreLines ?? 0);
  }
  return entries;
}
