import type { ReactNode } from 'react';

import { useShownDialog } from '@/contexts/DialogContext';
import { useShownSheet } from '@/contexts/SheetContext';
import { useShownToast } from '@/contexts/ToastContext';

import { Dialog } from './Dialog';
import { Inert } from './Inert';
import { Sheet } from './Sheet';
import { Toast } from './Toast';

// An extension has no window of its own to present in, so overlays are drawn in our own tree.

export function UnderSheetAndDialog({ children }: { children: ReactNode }) {
  const sheet = useShownSheet();
  const dialog = useShownDialog();
  return (
    <>
      <Inert when={dialog !== null}>
        <Inert when={sheet?.isOpen ?? false}>{children}</Inert>
        {sheet && <Sheet key={sheet.serial} {...sheet} />}
      </Inert>
      {dialog && <Dialog key={dialog.title} {...dialog} />}
    </>
  );
}

export function ToastOutlet() {
  const toast = useShownToast();
  return toast && <Toast key={toast.message} {...toast} />;
}
