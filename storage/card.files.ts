import { randomUUID } from 'expo-crypto';

import type { FileStore } from '@/services/file.store';

const FOLDER = 'cards';
/** A card can wait in a compose field across launches, and the host may still need its file. */
const KEPT_FOR_MS = 24 * 60 * 60 * 1000;

const writtenAt = (path: string) => Number(/-(\d+)-/.exec(path)?.[1] ?? 0);

/** Exported cards, as files that the host and the photo library can open. */
export class CardFiles {
  constructor(private readonly cache: FileStore) {}

  /** Gives the new file's address. */
  async write(jpeg: Uint8Array): Promise<string> {
    const path = `${FOLDER}/Quipsake-${Date.now()}-${randomUUID().slice(0, 8)}.jpg`;
    await this.cache.write(path, jpeg);
    return this.cache.uri(path);
  }

  /** Never rejects: what it could not remove goes at the next launch. */
  async clearOld(): Promise<void> {
    const paths = await this.cache.list(FOLDER).catch(() => []);
    const old = paths.filter((path) => Math.abs(Date.now() - writtenAt(path)) > KEPT_FOR_MS);
    await Promise.allSettled(old.map((path) => this.cache.remove(path)));
  }
}
