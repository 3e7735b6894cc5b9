import { useEffect, useEffectEvent, useState } from 'react';

type Loaded<Value> =
  { status: 'loading' } | { status: 'ready'; value: Value } | { status: 'failed'; error: unknown };

/** Loads on mount and on `reload`. The last result stays until the next is in. */
export function useLoaded<Value>(load: () => Promise<Value>) {
  const [loaded, setLoaded] = useState<Loaded<Value>>({ status: 'loading' });
  const [attempt, setAttempt] = useState(0);
  const loadLatest = useEffectEvent(load);

  useEffect(() => {
    let isWanted = true;
    loadLatest().then(
      (value) => isWanted && setLoaded({ status: 'ready', value }),
      (error: unknown) => isWanted && setLoaded({ status: 'failed', error }),
    );
    return () => {
      isWanted = false;
    };
  }, [attempt]);

  return [loaded, () => setAttempt((count) => count + 1)] as const;
}
