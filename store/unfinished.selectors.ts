import { createSelector } from '@reduxjs/toolkit';

import { ADD_MANY, type Destination } from '@/types/routes';

import { selectHasList } from './review.slice';
import type { RootState } from './store.types';

export interface UnfinishedWork {
  /** Follows the word "Continue". */
  description: string;
  destination: Destination;
}

export const selectUnfinishedWork = createSelector(
  [
    (state: RootState) => state.drafts.value.at(-1)?.quoteId,
    (state: RootState) => state.drafts.value.at(-1)?.isEdit,
    (state: RootState) => state.studioDraft.value?.sourceId,
    selectHasList,
  ],
  (quoteId, isEdit, studioSourceId, hasList): UnfinishedWork | null => {
    // Ahead of a new quote, which "Save quote" also brings back.
    if (hasList && !isEdit) {
      return { description: 'your list', destination: ADD_MANY };
    }
    if (studioSourceId !== undefined && !isEdit) {
      const params = { templateId: studioSourceId ?? undefined };
      return { description: 'your template', destination: { name: 'Studio', params } };
    }
    if (!quoteId) return null;
    return isEdit
      ? {
          description: 'your edit',
          destination: { name: 'Capture', params: { editedId: quoteId } },
        }
      : { description: 'your quote', destination: { name: 'Capture', params: {} } };
  },
);
