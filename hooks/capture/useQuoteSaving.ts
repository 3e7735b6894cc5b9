import { useState } from 'react';

import { usePlace } from '@/contexts/PlaceContext';
import { useStorage } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { repeatsRecentQuote } from '@/rules/duplicates';
import { explain } from '@/rules/failure';
import { addQuote, editQuote } from '@/store/quote.thunks';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import type { Draft } from '@/types/draft';
import type { HallChoice } from '@/types/hall';
import type { Quote, QuoteFields } from '@/types/quote';

import { useHallTitle } from '../hall/useHallTitle';
import { useSingleRun } from '../useSingleRun';

/** Where Capture's quote goes, and getting it there. */
export function useQuoteSaving(
  { quoteId, isEdit }: Draft,
  fields: QuoteFields,
  onSaved: () => void,
) {
  const dispatch = useAppDispatch();
  const storage = useStorage();
  const toast = useToast();
  const { hallId, conversationId, switchHall } = usePlace();
  const title = useHallTitle();
  const quotes = useAppSelector(({ hall }) => hall.quotes);

  const [otherHall, setOtherHall] = useState<(HallChoice & { quotes: Quote[] }) | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const target = otherHall ?? { id: hallId, label: title, quotes };

  const [save, isSaving] = useSingleRun(() => {
    setFailure(null);
    return dispatch(
      isEdit ? editQuote(quoteId, fields) : addQuote(quoteId, fields, target.id),
    ).then(
      (quote) => (target.id === hallId ? onSaved() : switchHall(target.id, { savedId: quote.id })),
      (error: unknown) =>
        setFailure(explain(error, "Couldn't save the quote. It's still here, so try again.")),
    );
  });

  function chooseTarget(choice: HallChoice) {
    storage.halls
      .read(choice.id)
      .then(
        (contents) => setOtherHall({ ...choice, quotes: contents.quotes }),
        toast.explaining("Couldn't open that hall"),
      );
  }

  return {
    save,
    isSaving,
    failure,
    isRepeat: repeatsRecentQuote(target.quotes, quoteId, fields),
    target,
    canChooseTarget: !isEdit && hallId !== conversationId,
    chooseTarget,
  };
}
