import type { Services } from '@/services';

import type { Storage } from '..';

/** Everything that a backup is made from and restored into. */
export interface Phone {
  storage: Storage;
  services: Pick<Services, 'repository' | 'documents'>;
}

/** Told how far the work is, from 0 to 1, at each point where it can stop. Rejecting stops it. */
export type Checkpoint = (fraction: number) => Promise<void>;
