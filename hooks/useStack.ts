import { useState } from 'react';

import { useShownDialog } from '@/contexts/DialogContext';
import { useHost } from '@/contexts/HostContext';
import { useSheet } from '@/contexts/SheetContext';
import { useAppSelector } from '@/store/store.hooks';
import { selectUnfinishedWork } from '@/store/unfinished.selectors';
import type { Destination } from '@/types/routes';

/** The navigator as seen from outside it: where it starts, and what was left unfinished in it. */
export function useStack() {
  const host = useHost();
  const sheet = useSheet();
  const dialog = useShownDialog();
  const work = useAppSelector(selectUnfinishedWork);
  const [start, setStart] = useState<{ serial: number; overHall?: Destination }>({ serial: 0 });
  const [topScreen, setTopScreen] = useState<string>();

  const expand = () => void host.requestExpand();

  /** Starts a new stack on the Hall. Unsaved work is in the store, so none goes with the old one. */
  function open(overHall?: Destination) {
    dialog?.answer(null);
    sheet.remove();
    setStart(({ serial }) => ({ serial: serial + 1, overHall }));
    setTopScreen(overHall?.name);
    expand();
  }

  function findUnfinished() {
    if (work) {
      const { description, destination } = work;
      return {
        description,
        resume: destination.name === topScreen ? expand : () => open(destination),
      };
    }
    const isMakingCard = topScreen === 'TemplatePicker' || topScreen === 'CardPreview';
    return isMakingCard ? { description: 'your card', resume: expand } : null;
  }

  return { ...start, open, setTopScreen, unfinished: findUnfinished() };
}

export type Stack = ReturnType<typeof useStack>;
