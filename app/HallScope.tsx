import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { DialogProvider } from '@/contexts/DialogContext';
import { useServices, useStorage } from '@/contexts/ServicesContext';
import { SheetProvider } from '@/contexts/SheetContext';
import { createHallStore } from '@/store';
import { quoteHighlighted } from '@/store/hall.slice';

interface HallScopeProps {
  hallId: string;
  highlightedId?: string;
  children: ReactNode;
}

/** Everything that lasts as long as one hall is open: its store, its dialog and its sheet. */
export function HallScope({ hallId, highlightedId, children }: HallScopeProps) {
  const services = useServices();
  const storage = useStorage();
  const [{ store, start, flush }] = useState(() => createHallStore(hallId, services, storage));

  useEffect(() => {
    void start();
    const unsubscribe = services.host.onWillClose(flush);
    return () => {
      unsubscribe();
      void flush();
    };
  }, [services, start, flush]);

  useEffect(() => {
    if (highlightedId) store.dispatch(quoteHighlighted(highlightedId));
  }, [store, highlightedId]);

  return (
    <Provider store={store}>
      <DialogProvider>
        <SheetProvider>{children}</SheetProvider>
      </DialogProvider>
    </Provider>
  );
}
