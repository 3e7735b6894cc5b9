import { usePlace } from '@/contexts/PlaceContext';
import { DEFAULT_HALL_TITLE, hallLabel } from '@/rules/halls';
import { selectHall } from '@/store/hall.selectors';
import { useAppSelector } from '@/store/store.hooks';

/** A chat's own hall needs no name. Any other goes by its own. */
export function useHallTitle(): string {
  const { hallId, conversationId } = usePlace();
  return useAppSelector((state) => {
    const hall = hallId === conversationId ? null : selectHall(state);
    return hall ? hallLabel(hall, conversationId) : DEFAULT_HALL_TITLE;
  });
}
