import { Keyboard } from 'react-native';

import { useDialog } from '@/contexts/DialogContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useToast } from '@/contexts/ToastContext';
import { phoneContext } from '@/rules/paste/context';
import { isLongList, readPaste, sizeProblem } from '@/rules/paste/readPaste';
import { selectHasList } from '@/store/listSource.slice';
import { reviewList } from '@/store/review.thunks';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import type { PastedList } from '@/types/paste';

const REPLACE_LIST = {
  title: 'Replace your unfinished list?',
  message: 'These messages will take its place in Add many.',
  actions: ['Replace'],
  cancelLabel: 'Keep mine',
  isDestructive: true,
};

/** Sends several messages to Add many, and one message, or null for other text, to `toCapture`. */
export function usePasteReader(openAddMany: () => void, targetId?: string) {
  const { hallId, switchHall } = usePlace();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const hasList = useAppSelector(selectHasList);

  return async (pasted: string, toCapture: (message: PastedList | null) => unknown) => {
    const problem = sizeProblem(pasted);
    if (problem) return toast.failure(problem);
    // Add many reads a long list behind a spinner.
    const read = isLongList(pasted) ? null : readPaste(pasted, phoneContext());
    if (read && read.kind !== 'several') return toCapture(read.kind === 'message' ? read : null);
    if (targetId && targetId !== hallId) return switchHall(targetId, { list: pasted });
    if (hasList && !(await dialog.ask(REPLACE_LIST))) return toCapture(null);

    Keyboard.dismiss();
    void dispatch(reviewList(pasted));
    openAddMany();
  };
}
