import { useHostState } from '@/contexts/HostContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useStorage } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { findEarlierHall } from '@/rules/halls';
import { counted } from '@/rules/text';
import { bringOver, updateHall } from '@/store/hall.thunks';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';

import { useLoaded } from '../useLoaded';
import { useSingleRun } from '../useSingleRun';

/** For an empty hall: the one this group may have had before it changed, offered until answered. */
export function useEarlierHall() {
  const dispatch = useAppDispatch();
  const storage = useStorage();
  const toast = useToast();
  const { hallId, conversationId } = usePlace();
  const participantIds = useHostState('participantIds');
  const isAnswered = useAppSelector(({ hall }) => hall.record?.offerAnswered);
  const mayOffer = hallId === conversationId && !isAnswered;

  const [search] = useLoaded(async () =>
    mayOffer ? findEarlierHall(participantIds, await storage.halls.list()) : null,
  );
  const earlier = mayOffer && search.status === 'ready' ? search.value : null;
  const markAnswered = () => dispatch(updateHall(hallId, { offerAnswered: true }));

  async function bring(sourceId: string) {
    const { added } = await dispatch(bringOver(sourceId));
    toast.success(`Added ${counted(added, 'quote')}`);
    await markAnswered();
  }
  const [accept, isAccepting] = useSingleRun((sourceId: string) =>
    bring(sourceId).catch(toast.explaining("Couldn't bring them all over. Try again from Halls.")),
  );

  return {
    isSearching: search.status === 'loading',
    earlier,
    accept,
    isAccepting,
    decline: () => markAnswered().catch(toast.explaining("Couldn't save your answer")),
  };
}
