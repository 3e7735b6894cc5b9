import { createSelector } from '@reduxjs/toolkit';

import type { Destination } from '@/types/routes';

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
  ],
  (quoteId, isEdit): UnfinishedWork | null => {
    if (!quoteId) return null;
    return isEdit
      ? {
          description: 'your edit',
          destination: { name: 'Capture', params: { editedId: quoteId } },
        }
      : { description: 'your quote', destination: { name: 'Capture', params: {} } };
  },
);
