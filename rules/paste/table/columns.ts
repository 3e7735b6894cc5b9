import { addDays } from 'date-fns/addDays';

import type { Cells } from './cells';
import { toDate, toDay } from '../../days';
import { fold } from '../../folding';
import type { PasteContext } from '../context';
import { inAnyOrder } from '../dates/figures';
import { readDate, type WrittenDate } from '../dates/writtenDate';
import { mostly } from '../entry';
import { withoutListMarker } from '../listMarker';
import { couldBeName, looksLikeName } from '../names';

type Role = 'text' | 'speaker' | 'date';
export type Columns = Partial<Record<Role, number>>;

// For each role, sure labels and then weaker ones: a form has both "Date said" and "Timestamp".
const LABELS: Record<Role, RegExp[]> = {
  text: [
    /^(?:(?:the )?quot(?:e|ation)s?|what (?:was|they) said|zitat|citation|cita(?:at|cao|zione)?|frase)$/,
    /^(?:(?:quote )?text|message|line|what|said|saying|content|spruch|texte|texto)$/,
  ],
  speaker: [
    /^(?:speaker|who(?: said it)?|said by|aut(?:h?or|eur|ore)|wer|qui|quien|quem|wie|chi)$/,
    /^(?:name|persona?|by|from|sender|source|nom(?:bre|e)?|naam)$/,
  ],
  date: [/^(?:date(?: said)?|said on|when|day|datum|fecha|data)$/, /^(?:time(?:stamp)?|year)$/],
};
const SAMPLED_ROWS = 200;
const MOST_COLUMNS = 50;

export const countRoles = (columns: Columns): number =>
  Object.values(columns).filter((at) => at !== undefined).length;

export function labeledColumns(cells: Cells): Columns {
  const labels = cells.slice(0, MOST_COLUMNS).map((cell) => fold(cell).replace(/[?:*]/g, ''));
  const find = (role: Role): number | undefined =>
    LABELS[role]
      .map((known) => labels.findIndex((label) => known.test(label)))
      .find((at) => at >= 0);
  return { text: find('text'), speaker: find('speaker'), date: find('date') };
}

// An unformatted date cell counts days from here. These figures span 1982 to 2064.
const SERIAL_DAY_ZERO = '1899-12-30';
const SERIAL_DAY = /^[3-5]\d{4}(?:[.,]\d+)?$/;

export function readDateCell(cell: string, context: PasteContext): WrittenDate | null {
  if (!SERIAL_DAY.test(cell)) return readDate(cell, context);
  const day = toDay(addDays(toDate(SERIAL_DAY_ZERO), parseInt(cell, 10)));
  return { source: cell, readings: inAnyOrder(day), hasTime: false };
}

/** Finds, from what the cells hold, each column that no label names. */
export function inferColumns(rows: Cells[], labeled: Columns, context: PasteContext): Columns {
  const sample = rows.slice(0, SAMPLED_ROWS);
  const free = Array.from({ length: MOST_COLUMNS }, (_, at) => {
    const cells = sample.flatMap((row) => row[at] || []);
    return { at, cells, length: cells.join('').length };
  }).filter(({ at, cells }) => cells.length && !Object.values(labeled).includes(at));

  const dates = free.filter(({ cells }) => mostly(cells, (cell) => readDateCell(cell, context)));
  const wordy = free
    .filter((column) => !dates.includes(column))
    .filter(({ cells }) => mostly(cells, (cell) => /[^\d\s:./-]/.test(withoutListMarker(cell))))
    .sort((a, b) => a.length - b.length);

  // Names look like names, and they repeat.
  const nameScore = (cells: Cells) => 2 * cells.filter(looksLikeName).length - new Set(cells).size;
  const [names] = wordy
    .filter(({ cells }) => mostly(cells, couldBeName))
    .sort((a, b) => nameScore(b.cells) - nameScore(a.cells));
  const hasSpareColumn = labeled.text !== undefined || wordy.length > 1;
  const speaker = labeled.speaker ?? (hasSpareColumn ? names?.at : undefined);
  return {
    text: labeled.text ?? wordy.findLast(({ at }) => at !== speaker)?.at,
    speaker,
    date: labeled.date ?? dates[0]?.at,
  };
}
