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

interface Route {
  name: string;
  params?: object;
}

const editedIn = ({ params }: Route) => (params && 'editedId' in params ? params.editedId : null);
const isSameForm = (a: Route, b: Route) => a.name === b.name && editedIn(a) === editedIn(b);

/** The navigator as seen from outside it: where it starts, and what was left unfinished in it. */
export function useStack() {
  const host = useHost();
  const sheet = useSheet();
  const dialog = useShownDialog();
  const work = useAppSelector(selectUnfinishedWork);
  const first = usePlace().arrival.list ? ADD_MANY : undefined;
  const [start, setStart] = useState({ serial: 0, overHall: first });
  const [top, setTop] = useState<Route | undefined>(first);

  const expand = () => void host.requestExpand();

  /** Starts a new stack on the Hall. Unsaved work is in the store, so none goes with the old one. */
  function open(overHall?: Destination) {
    dialog?.answer(null);
    sheet.remove();
    setStart(({ serial }) => ({ serial: serial + 1, overHall }));
    setTop(overHall);
    expand();
  }

  function findUnfinished() {
    const onScreen =
      top &&
      (WORK_ON_SCREEN[top.name] ??
        work.find(({ destination }) => isSameForm(destination, top))?.description);
    if (onScreen) return { description: onScreen, resume: expand };
    const [next] = work;
    return next ? { description: next.description, resume: () => open(next.destination) } : null;
  }

  return { ...start, open, setTop, unfinished: findUnfinished() };
}

export type Stack = ReturnType<typeof useStack>;
