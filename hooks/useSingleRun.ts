import { useRef, useState } from 'react';

/** Runs a task unless it is already running, so that a double tap does it once. */
export function useSingleRun<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>) {
  // State alone would let through a second tap that lands before the next render.
  const isClaimed = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function run(...args: Args) {
    if (isClaimed.current) return;
    isClaimed.current = true;
    setIsRunning(true);
    void task(...args).finally(() => {
      isClaimed.current = false;
      setIsRunning(false);
    });
  }

  return [run, isRunning] as const;
}
