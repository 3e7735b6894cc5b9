import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { DialogProvider } from '@/contexts/DialogContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices, useStorage } from '@/contexts/ServicesContext';
import { SheetProvider } from '@/contexts/SheetContext';
import { createHallStore } from '@/store';
import { quoteHighlighted } from '@/store/hall.slice';
import { extendList } from '@/store/review.thunks';

/** Everything that lasts as long as one hall is open: its store, its dialog and its sheet. */
export function HallScope({ children }: { children: ReactNode }) {
  const { hallId, arrival } = usePlace();
  const services = useServices();
  const storage = useStorage();
  const [{ store, start, flush }] = useState(() => createHallStore(hallId, services, storage));

  useEffect(() => {
    if (arrival.savedId) store.dispatch(quoteHighlighted(arrival.savedId));
    // The hall may have an unfinished list of its own, which has to be read first.
    void start().then(() => arrival.list && void store.dispatch(extendList(arrival.list)));
    const unsubscribe = services.host.onWillClose(flush);
    return () => {
      unsubscribe();
      void flush();
    };
  }, [services, store, start, flush, arrival]);

  return (
    <Provider store={store}>
      <DialogProvider>
        <SheetProvider>{children}</SheetProvider>
      </DialogProvider>
    </Provider>
  );
}
