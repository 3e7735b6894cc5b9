import { useEffect, useRef, useState } from 'react';

import type { Checkpoint } from '@/storage/backup/backup.types';

const MILLISECONDS_BETWEEN_PAUSES = 50;

/** What a job rejects with once its screen has gone. */
export class Stopped extends Error {}

/** Long work that belongs to a screen. `fraction` is null until its first checkpoint. */
export function useJob() {
  const [fraction, setFraction] = useState<number | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function track<Result>(work: (checkpoint: Checkpoint) => Promise<Result>): Promise<Result> {
    return work(pacedCheckpoint(setFraction, () => isMounted.current))
      .catch((error: unknown) => Promise.reject(isMounted.current ? error : new Stopped()))
      .finally(() => setFraction(null));
  }

  return { fraction, track };
}

// A phone's file calls are synchronous, so without a pause nothing is drawn and no tap is heard.
function pacedCheckpoint(show: (fraction: number) => void, isWanted: () => boolean): Checkpoint {
  let nextPause = 0;
  return async (fraction) => {
    if (performance.now() >= nextPause) {
      show(fraction);
      await new Promise((resolve) => setTimeout(resolve));
      nextPause = performance.now() + MILLISECONDS_BETWEEN_PAUSES;
    }
    if (!isWanted()) throw new Stopped();
  };
}
