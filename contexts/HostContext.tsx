import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';

import type { HostBridge, HostSnapshot } from '@/services/host.bridge';

import { requiredContext } from './requiredContext';

const [HostContext, useHost] = requiredContext<HostBridge>('HostContext');
export { useHost };

export function useHostState<Key extends keyof HostSnapshot>(key: Key): HostSnapshot[Key] {
  const host = useHost();
  return useSyncExternalStore(
    (onChange) => host.subscribe(onChange),
    () => host.getSnapshot()[key],
  );
}

// A context of its own, so that each piece of text need not subscribe to the host.
const TextScaleContext = createContext(1);
export const useTextScale = (): number => use(TextScaleContext);

function TextScaleProvider({ children }: { children: ReactNode }) {
  return <TextScaleContext value={useHostState('textScale')}>{children}</TextScaleContext>;
}

export function HostProvider({ host, children }: { host: HostBridge; children: ReactNode }) {
  return (
    <HostContext value={host}>
      <TextScaleProvider>{children}</TextScaleProvider>
    </HostContext>
  );
}
