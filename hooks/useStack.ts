import { useState } from 'react';

import { useShownDialog } from '@/contexts/DialogContext';
import { useHost } from '@/contexts/HostContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useSheet } from '@/contexts/SheetContext';
import { useAppSelector } from '@/store/store.hooks';
import { selectUnfinishedWork } from '@/store/unfinished.selectors';
import { ADD_MANY, type Destination, type Routes } from '@/types/routes';

/** Work that lasts only as long as its screen. */
const WORK_ON_SCREEN: Record<string, string> = {
  TemplatePicker: 'your card',
  CardPreview: 'your card',
  Backup: 'your backup',
  Restore: 'restoring',
} satisfies Partial<Record<keyof Routes, string>>;

/** The navigator as seen from outside it: where it starts, and what was left unfinished in it. */
export function useStack() {
  const host = useHost();
  const sheet = useSheet();
  const dialog = useShownDialog();
  const work = useAppSelector(selectUnfinishedWork);
  const first = usePlace().arrival.list ? ADD_MANY : undefined;
  const [start, setStart] = useState({ serial: 0, overHall: first });
  const [topScreen, setTopScreen] = useState<string | undefined>(first?.name);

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
    const onScreen = topScreen && WORK_ON_SCREEN[topScreen];
    if (onScreen) return { description: onScreen, resume: expand };
    if (!work) return null;
    const { description, destination } = work;
    return {
      description,
      resume: destination.name === topScreen ? expand : () => open(destination),
    };
  }

  return { ...start, open, setTopScreen, unfinished: findUnfinished() };
}

export type Stack = ReturnType<typeof useStack>;
