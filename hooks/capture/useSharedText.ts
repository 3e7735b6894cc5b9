import { useEffect, useEffectEvent } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { useHost } from '@/contexts/HostContext';
import { fillFrom } from '@/rules/paste/filling';
import { selectDraft } from '@/store/drafts.slice';
import { useAppSelector } from '@/store/store.hooks';
import { ADD_MANY, type Destination } from '@/types/routes';

import { usePasteReader } from './usePasteReader';

const REPLACE_DRAFT = {
  title: 'Replace your unfinished quote?',
  message: 'The text you just shared will take its place.',
  actions: ['Replace'],
  cancelLabel: 'Keep mine',
  isDestructive: true,
};

/** Opens text shared from another app, asking first if it would replace unfinished work. */
export function useSharedText(open: (destination: Destination) => void): void {
  const host = useHost();
  const dialog = useDialog();
  const hasDraft = useAppSelector((state) => selectDraft(state) !== undefined);
  const read = usePasteReader(() => open(ADD_MANY));

  const receive = useEffectEvent((text: string) =>
    read(text, async (message) => {
      if (hasDraft && !(await dialog.ask(REPLACE_DRAFT))) return;
      open({ name: 'Capture', params: { shared: fillFrom(text, message) } });
    }),
  );

  useEffect(() => host.onSharedText((text) => void receive(text)), [host]);
}
