import { useSyncExternalStore } from 'react';

/** A value that the stand-in services and the phone's views share. */
export function liveValue<Value>(initial: Value) {
  const changes = new EventTarget();
  let value = initial;
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      changes.dispatchEvent(new Event('change'));
    },
    subscribe(onChange: () => void) {
      changes.addEventListener('change', onChange);
      return () => changes.removeEventListener('change', onChange);
    },
  };
}

export const useLive = <Value>({ subscribe, get }: ReturnType<typeof liveValue<Value>>): Value =>
  useSyncExternalStore(subscribe, get);
