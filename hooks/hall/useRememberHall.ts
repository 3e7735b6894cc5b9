import { useEffect } from 'react';

import { usePlace } from '@/contexts/PlaceContext';
import { useStorage } from '@/contexts/ServicesContext';
import { useAppSelector } from '@/store/store.hooks';

/** Notes the open hall as the last one used. Glancing into a chat with no quotes is not using it. */
export function useRememberHall(): void {
  const { lastHall } = useStorage();
  const { hallId, conversationId } = usePlace();
  const isUsed = useAppSelector(({ hall }) => hall.quotes.length > 0) || hallId !== conversationId;

  useEffect(() => {
    // If this fails, an earlier hall opens next time, under its own name.
    if (isUsed) lastHall.remember(hallId).catch(() => {});
  }, [lastHall, hallId, isUsed]);
}
