import type { HostSnapshot } from '@/services/host.bridge';

/** A host's current snapshot. Listeners hear of an update only if it changes something. */
export function trackSnapshot(initial: HostSnapshot) {
  let snapshot = initial;
  const listeners = new Set<() => void>();

  return {
    getSnapshot: () => snapshot,
    subscribe(onChange: () => void) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
    update(change: Partial<HostSnapshot>) {
      const next = { ...snapshot, ...change };
      if (JSON.stringify(next) === JSON.stringify(snapshot)) return;
      snapshot = next;
      listeners.forEach((listener) => listener());
    },
  };
}
