import { usePlace } from '@/contexts/PlaceContext';
import { useStorage } from '@/contexts/ServicesContext';
import { describeContents, hallLabel, summarize } from '@/rules/halls';
import type { HallChoice } from '@/types/hall';

import { useLoaded } from '../useLoaded';

export interface ListedHall extends HallChoice {
  detail: string;
  /** Undefined while the hall is empty. */
  topQuote: string | undefined;
  isOpen: boolean;
}

/** Every hall: this chat's and the open one first, even when empty, then the most recent. */
export function useHalls() {
  const storage = useStorage();
  const { hallId, conversationId } = usePlace();

  return useLoaded(async (): Promise<ListedHall[]> => {
    const stored = await storage.halls.list();
    stored.sort((a, b) => (b.summary.lastSaidOn ?? '').localeCompare(a.summary.lastSaidOn ?? ''));
    const ids = new Set([conversationId ?? hallId, hallId, ...stored.map(({ id }) => id)]);

    return [...ids].map((id) => {
      const hall = stored.find((each) => each.id === id) ?? {
        id,
        name: null,
        summary: summarize([]),
      };
      return {
        id,
        label: hallLabel(hall, conversationId),
        detail: describeContents(hall.summary),
        topQuote: hall.summary.top[0]?.text,
        isOpen: id === hallId,
      };
    });
  });
}
