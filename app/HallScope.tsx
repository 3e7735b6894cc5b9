import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { DialogProvider } from '@/contexts/DialogContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices, useStorage } from '@/contexts/ServicesContext';
import { SheetProvider } from '@/contexts/SheetContext';
import { createHallStore } from '@/store';
import { quoteHighlighted } from '@/store/hall.slice';
import { reviewList } from '@/store/review.thunks';

/** Everything that lasts as long as one hall is open: its store, its dialog and its sheet. */
export function HallScope({ children }: { children: ReactNode }) {
  const { hallId, arrival } = usePlace();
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
    if (arrival.savedId) store.dispatch(quoteHighlighted(arrival.savedId));
    if (arrival.list) void store.dispatch(reviewList(arrival.list));
  }, [store, arrival]);

  return (
    <Provider store={store}>
      <DialogProvider>
        <SheetProvider>{children}</SheetProvider>
      </DialogProvider>
    </Provider>
  );
}
