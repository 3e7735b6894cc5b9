import type { HostBridge } from '@/services/host.bridge';

import { absentHost } from './absent.host';
import { trackSnapshot } from './host.snapshot';
import { followTextScale } from './text.scale';

/** The iOS container app: no chat, but the reader's text size. */
export function createContainerHost(): HostBridge {
  const { getSnapshot, subscribe, update } = trackSnapshot(absentHost.getSnapshot());
  followTextScale(update);
  return { ...absentHost, getSnapshot, subscribe };
}
