import { useToast } from '@/contexts/ToastContext';
import { counted } from '@/rules/text';
import { selectHasList } from '@/store/listSource.slice';
import { listDropped } from '@/store/review.slice';
import { addSelectedRows } from '@/store/review.thunks';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';

import { useGoBack } from '../useGoBack';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSingleRun } from '../useSingleRun';

/** The two ways out of Add many: adding the list, or discarding it after a question. */
export function useAddMany() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const leave = useGoBack();
  const allowLeaving = useLeaveGuard({
    // Adding goes on without the screen.
    hasChanges: useAppSelector((state) => selectHasList(state) && state.review.stage !== 'adding'),
    title: 'Discard this list?',
    message: "What's left of it won't be added.",
    onDiscard: () => dispatch(listDropped()),
  });

  const [add] = useSingleRun(async () => {
    const added = await dispatch(addSelectedRows());
    if (added === null) return;
    toast.success(`Added ${counted(added, 'quote')}`);
    allowLeaving();
    leave();
  });

  return { add, leave };
}
