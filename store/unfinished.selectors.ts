import { ADD_MANY, type Destination } from '@/types/routes';

import { selectDraft } from './drafts.slice';
import { createSelector } from './hall.selectors';
import { selectHasList } from './listSource.slice';

interface UnfinishedWork {
  /** Follows the word "Continue". */
  description: string;
  destination: Destination;
}

/** In the order it is offered. A new quote is last, because "Save quote" also brings it back. */
export const selectUnfinishedWork = createSelector(
  [
    (state) => state.drafts.value.findLast(({ isEdit }) => isEdit)?.quoteId,
    selectHasList,
    (state) => state.studioDraft.value?.sourceId,
    (state) => selectDraft(state) !== undefined,
  ],
  (editedId, hasList, studioSourceId, hasNewQuote) => {
    const work: UnfinishedWork[] = [];
    const offer = (description: string, destination: Destination) =>
      work.push({ description, destination });

    if (editedId) offer('your edit', { name: 'Capture', params: { editedId } });
    if (hasList) offer('your list', ADD_MANY);
    if (studioSourceId !== undefined)
      offer('your template', {
        name: 'Studio',
        params: { templateId: studioSourceId ?? undefined },
      });
    if (hasNewQuote) offer('your quote', { name: 'Capture', params: {} });
    return work;
  },
);
