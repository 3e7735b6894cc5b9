import { useEffect, useEffectEvent } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { useHost } from '@/contexts/HostContext';
import { selectDraft } from '@/store/drafts.slice';
import { useAppSelector } from '@/store/store.hooks';

/** Passes on text shared from another app, asking first if it would replace an unfinished quote. */
export function useSharedText(onAccepted: (text: string) => void): void {
  const host = useHost();
  const dialog = useDialog();
  const hasDraft = useAppSelector((state) => selectDraft(state) !== undefined);

  const receive = useEffectEvent(async (text: string) => {
    const question = {
      title: 'Replace your unfinished quote?',
      message: 'The text you just shared will take its place.',
      actions: ['Replace'],
      cancelLabel: 'Keep mine',
      isDestructive: true,
    };
    if (!hasDraft || (await dialog.ask(question))) onAccepted(text);
  });

  useEffect(() => host.onSharedText((text) => void receive(text)), [host]);
}
