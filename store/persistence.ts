import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, REHYDRATE } from 'redux-persist';

import type { GuardedCell } from '@/storage/guarded.cell';

import { faultChanged, type Fault } from './faults.slice';

interface ValueSlice<Value> {
  name: string;
  reducer: Reducer<{ value: Value }>;
  getInitialState(): { value: Value };
}

/** Connects redux-persist to guarded cells. Left alone, it writes the empty state over what it failed to read. */
export function createPersistence(dispatch: (action: UnknownAction) => void) {
  const rereads = new Map<string, () => Promise<void>>();
  const rewrites = new Map<string, () => Promise<void>>();

  function persist<Value>(
    { name, reducer, getInitialState }: ValueSlice<Value>,
    cell: GuardedCell<Value>,
  ) {
    let latest = getInitialState().value;

    function report(fault?: Fault) {
      if (fault === 'unread')
        rereads.set(name, async () =>
          dispatch({ type: REHYDRATE, key: name, payload: await read() }),
        );
      else rereads.delete(name);
      if (fault === 'unsaved') rewrites.set(name, writeLatest);
      else rewrites.delete(name);
      dispatch(faultChanged({ name, fault }));
    }

    async function read() {
      try {
        const { value, isDamaged } = await cell.read();
        latest = value ?? latest;
        report(isDamaged ? 'damaged' : undefined);
      } catch {
        report('unread');
      }
      return { value: latest };
    }

    function writeLatest(): Promise<void> {
      return cell.write(latest).then(
        () => report(),
        () => report('unsaved'),
      );
    }

    async function write(value: Value) {
      // redux-persist also writes back whatever it has just read.
      if (value === latest) return;
      latest = value;
      await writeLatest();
    }

    const config = {
      key: name,
      timeout: 0,
      serialize: false,
      deserialize: false,
      storage: {
        getItem: read,
        setItem: (_key: string, state: { value: Value }) => write(state.value),
        removeItem: () => write(getInitialState().value),
      },
    };
    return persistReducer(config, reducer);
  }

  return {
    persist,
    /** Leaves out a slice that has changed since, whose change would be lost. */
    rereadUnread: () => Promise.all([...rereads.values()].map((reread) => reread())),
    rewriteUnsaved: () => Promise.all([...rewrites.values()].map((rewrite) => rewrite())),
  };
}

export type Persistence = ReturnType<typeof createPersistence>;
