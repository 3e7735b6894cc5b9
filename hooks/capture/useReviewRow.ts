import { fieldsOf } from '@/rules/drafts';
import { fitInOneQuote } from '@/rules/paste/joining';
import { lacksSpeaker } from '@/rules/paste/review';
import { quoteProblems } from '@/rules/validation';
import { rowsChanged, rowsJoined, rowSplit } from '@/store/review.slice';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import type { RowChange } from '@/types/paste';

import { useToday } from '../useToday';

/** One row of Add many, changed in the store as it is typed. Null once the list is gone. */
export function useReviewRow(rowId: string) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const rows = useAppSelector(({ review }) => review.rows);
  const at = rows.findIndex(({ id }) => id === rowId);
  const row = rows[at];
  if (!row) return null;

  const fields = fieldsOf(row, today);
  const { speakerName, speakerContactId } = fields;
  const withNext = rows.slice(at, at + 2);
  const unnamedIds = rows.filter(lacksSpeaker).map(({ id }) => id);
  const change = (ids: string[], given: RowChange) =>
    dispatch(rowsChanged({ ids, change: given, today }));

  return {
    row,
    day: fields.saidOn,
    problems: quoteProblems(fields, today),
    change: (given: RowChange) => change([rowId], given),
    unnamedCount: unnamedIds.length,
    nameTheUnnamed: () => change(unnamedIds, { speakerName, speakerContactId }),
    canJoinNext: fitInOneQuote(withNext),
    joinNext: () => dispatch(rowsJoined({ parts: withNext, today })),
    split: () => dispatch(rowSplit(rowId)),
  };
}
