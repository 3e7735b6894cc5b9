import { explain } from '@/rules/failure';

import { overlaySlot } from './overlaySlot';

export interface ToastRequest {
  message: string;
  tone: 'success' | 'failure';
  dismiss(): void;
}

const [ToastProvider, useShownToast, useSetToast] = overlaySlot<ToastRequest>('ToastContext');
export { ToastProvider, useShownToast };

export function useToast() {
  const setToast = useSetToast();

  function show(message: string, tone: ToastRequest['tone']) {
    setToast({ message, tone, dismiss: () => setToast(null) });
  }

  return {
    success: (message: string) => show(message, 'success'),
    failure: (message: string) => show(message, 'failure'),
    /** For a promise's `catch`: shows a refusal's own words, or `otherwise`. */
    explaining: (otherwise: string) => (error: unknown) =>
      void show(explain(error, otherwise), 'failure'),
  };
}
