import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { blankDraft, draftOf, fieldsOf, readsTheSame } from '@/rules/drafts';
import { withFill } from '@/rules/paste/filling';
import { quoteProblems } from '@/rules/validation';
import { draftChanged, draftDropped, selectDraft } from '@/store/drafts.slice';
import { selectQuote } from '@/store/hall.selectors';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import type { Draft } from '@/types/draft';
import type { Routes } from '@/types/routes';

import { useToday } from '../useToday';

/** Capture's form. Each change is copied to the store, so that it outlives the screen and the process. */
export function useQuoteDraft({ editedId, shared }: Routes['Capture']) {
  const dispatch = useAppDispatch();
  const edited = useAppSelector((state) => selectQuote(state, editedId));
  const unfinished = useAppSelector((state) => selectDraft(state, editedId));

  const [untouched] = useState(() =>
    edited ? draftOf(edited) : blankDraft(unfinished?.quoteId ?? randomUUID()),
  );
  const [draft, setDraft] = useState(
    shared ? withFill(untouched, shared) : (unfinished ?? untouched),
  );
  const [isRestored, setIsRestored] = useState(draft === unfinished);
  const hasChanges = !readsTheSame(draft, untouched);

  // A stored draft turns up this late when a failed read is tried again.
  const [wasKept, setWasKept] = useState(Boolean(unfinished));
  if (wasKept !== Boolean(unfinished)) {
    setWasKept(!wasKept);
    if (unfinished && !hasChanges) {
      setDraft(unfinished);
      setIsRestored(true);
    }
  }

  useEffect(() => {
    dispatch(hasChanges ? draftChanged(draft) : draftDropped(draft.quoteId));
  }, [dispatch, draft, hasChanges]);

  const currentDay = useToday();
  const fields = fieldsOf(draft, currentDay);
  // A quote dated before a flight west may be ahead of the local calendar, and stays editable.
  const latestDay = edited && edited.saidOn > currentDay ? edited.saidOn : currentDay;

  return {
    draft,
    fields,
    problems: quoteProblems(fields, latestDay),
    hasChanges,
    isRestored,
    change: (change: Partial<Draft>) => setDraft((current) => ({ ...current, ...change })),
    discard: () => dispatch(draftDropped(draft.quoteId)),
    clear: () => {
      setDraft({ ...untouched, quoteId: draft.quoteId });
      setIsRestored(false);
    },
  };
}
