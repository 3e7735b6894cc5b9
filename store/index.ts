import { combineReducers, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore, type PersistorOptions } from 'redux-persist';

import type { Services } from '@/services';
import type { Storage } from '@/storage';

import { draftsSlice } from './drafts.slice';
import { faultsSlice } from './faults.slice';
import { hallSlice } from './hall.slice';
import { openHall } from './hall.thunks';
import { listSourceSlice } from './listSource.slice';
import { createPersistence } from './persistence';
import { reviewSlice } from './review.slice';
import { settingsSlice } from './settings.slice';
import type { ThunkContext } from './store.types';
import { studioDraftSlice } from './studioDraft.slice';
import { templatesSlice } from './templates.slice';

// Documented by redux-persist, but missing from its types.
const WAIT_FOR_START: PersistorOptions & { manualPersist: boolean } = { manualPersist: true };

/** A fresh store for one hall. Nothing is read until `start`. */
export function createHallStore(hallId: string, services: Services, storage: Storage) {
  const { conversationId, participantIds } = services.host.getSnapshot();
  const knownOfHall = conversationId === hallId ? { participantIds: [...participantIds] } : {};
  const persistence = createPersistence(
    (action: UnknownAction): void => void store.dispatch(action),
  );
  const extraArgument: ThunkContext = { hallId, services, storage, persistence };

  const store = configureStore({
    reducer: combineReducers({
      hall: hallSlice.reducer,
      templates: templatesSlice.reducer,
      review: reviewSlice.reducer,
      faults: faultsSlice.reducer,
      settings: persistence.persist(settingsSlice, storage.settingsCell()),
      drafts: persistence.persist(draftsSlice, storage.draftsCell(hallId)),
      listSource: persistence.persist(listSourceSlice, storage.listCell(hallId)),
      studioDraft: persistence.persist(studioDraftSlice, storage.studioDraftCell()),
    }),
    // Both checks walk every quote on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const persistor = persistStore(store, WAIT_FOR_START);

  return {
    store,
    /** Writes settings and drafts now, rather than on redux-persist's next timer, and any that failed before. */
    flush: () => Promise.all([persistor.flush(), persistence.rewriteUnsaved()]),
    /** Settings and drafts queue ahead of the quotes, so they are in once the hall is. */
    start(): Promise<void> {
      storage.halls.putOnScreen(hallId, knownOfHall);
      const opened = store.dispatch(openHall());
      persistor.persist();
      return opened;
    },
  };
}
