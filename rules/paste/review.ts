import type { JudgedRow, PastedQuote, ReviewRow, RowChange } from '@/types/paste';
import type { Day, Quote } from '@/types/quote';

import { fieldsOf } from '../drafts';
import { fold } from '../folding';
import { firstProblem, quoteProblems } from '../validation';

/** Leaves out the date: an undated list, added again next week, holds the same quotes. */
const repeatKeyOf = ({ text, speakerName }: Pick<Quote, 'text' | 'speakerName'>): string =>
  `${fold(speakerName)}\n${fold(text)}`;

function checked(row: Omit<ReviewRow, 'problem' | 'repeatKey'>, today: Day): ReviewRow {
  const fields = fieldsOf(row, today);
  return {
    ...row,
    problem: firstProblem(quoteProblems(fields, today)),
    repeatKey: repeatKeyOf(fields),
  };
}

export const newRow = (quote: PastedQuote, id: string, today: Day): ReviewRow =>
  checked({ ...quote, id, speakerContactId: null, choice: null, parts: [] }, today);

/** A change answers the row's doubt, unless the doubt is about a date that stays as it was. */
export function changedRow(row: ReviewRow, change: RowChange, today: Day): ReviewRow {
  const keepsDate = change.saidOn === undefined;
  const doubt = keepsDate && row.doubt?.about === 'date' ? row.doubt : null;
  return checked({ ...row, ...change, doubt, otherDay: keepsDate ? row.otherDay : null }, today);
}

export const inOtherOrder = (row: ReviewRow): ReviewRow => ({
  ...row,
  ...(row.otherDay && { saidOn: row.otherDay, otherDay: row.saidOn }),
  parts: row.parts.map(inOtherOrder),
});

export const isAside = ({ doubt }: ReviewRow): boolean => doubt?.about === 'row';

export const lacksSpeaker = (row: ReviewRow): boolean => !row.speakerName && !isAside(row);

export const indexOfHall = (quotes: readonly Quote[]) => ({
  ids: new Set(quotes.map(({ id }) => id)),
  repeatKeys: new Set(quotes.map(repeatKeyOf)),
});

export function judgeRows(
  rows: readonly ReviewRow[],
  hall: ReturnType<typeof indexOfHall>,
): JudgedRow[] {
  const above = new Set<string>();

  function causeOf(row: ReviewRow): string | null {
    const doubt = row.doubt?.cause ?? null;
    if (isAside(row)) return doubt;
    if (row.problem) return row.problem;
    if (hall.repeatKeys.has(row.repeatKey)) return 'Already in this hall';
    if (above.has(row.repeatKey)) return 'Repeats a row above';
    above.add(row.repeatKey);
    return doubt;
  }

  return rows.map((row) => {
    const wasAdded = hall.ids.has(row.id);
    const cause = wasAdded ? 'Already added' : causeOf(row);
    return {
      row,
      cause,
      wasAdded,
      isSelected: !wasAdded && !row.problem && (row.choice ?? !cause),
    };
  });
}

/** "Select all" takes in a row whose date is in doubt, but no repeat and no title. */
export const isAmongAll = ({ row, cause }: JudgedRow): boolean =>
  !cause || (cause === row.doubt?.cause && !isAside(row));

export function withAllChosen(judged: readonly JudgedRow[], choice: boolean): ReviewRow[] {
  if (!choice) return judged.map(({ row }) => ({ ...row, choice }));
  // A row with no cause goes back to its default, so that it drops out if it turns into a repeat.
  return judged.map((it) =>
    isAmongAll(it) ? { ...it.row, choice: it.cause ? true : null } : it.row,
  );
}

/** The last row is the newest, so the hall keeps the list's order. */
export function quotesOf(
  rows: readonly ReviewRow[],
  hallId: string,
  today: Day,
  now: number,
): Quote[] {
  return rows.map((row, at) => {
    const createdAt = now - rows.length + at;
    const stamps = { createdAt, updatedAt: createdAt };
    return {
      id: row.id,
      conversationId: hallId,
      ...fieldsOf(row, today),
      ...stamps,
      reactions: [],
    };
  });
}
