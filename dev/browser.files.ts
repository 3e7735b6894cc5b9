import type { FileStore } from '@/services/file.store';
import { createStore, del, get, keys, set } from 'idb-keyval';

const MEDIA_TYPES: Record<string, string> = { jpg: 'image/jpeg', png: 'image/png' };

/** Files in IndexedDB, so that they survive a reload. */
export function createBrowserFiles(root: string): FileStore {
  const store = createStore(`quipsake-${root}`, 'files');
  const read = async (path: string) => (await get<Uint8Array<ArrayBuffer>>(path, store)) ?? null;
  return {
    read,
    write: (path, bytes) => set(path, bytes, store),
    remove: (path) => del(path, store),
    list: async (folder) =>
      (await keys<string>(store)).filter((path) => path.startsWith(`${folder}/`)),
    async uri(path) {
      const bytes = await read(path);
      return URL.createObjectURL(
        new Blob(bytes ? [bytes] : [], { type: MEDIA_TYPES[path.slice(-3)] }),
      );
    },
  };
}

export function download(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
