import { Directory, File } from 'expo-file-system';

import type { FileStore } from '@/services/file.store';

/** `prepareFolder` runs on a file's folder before each write. */
export function createFileStore(root: Directory, prepareFolder?: (uri: string) => void): FileStore {
  function discard(path: string) {
    const file = new File(root, path);
    if (file.exists) file.delete();
  }

  return {
    async read(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },

    // Synchronous throughout, so `list` meets a partial file only if the process died, as litter.
    async write(path, bytes) {
      const file = new File(root, path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      prepareFolder?.(file.parentDirectory.uri);
      const partialPath = `${path}.partial`;
      try {
        const partial = new File(root, partialPath);
        partial.write(bytes);
        partial.moveSync(file, { overwrite: true });
      } finally {
        discard(partialPath);
      }
    },

    remove: async (path) => discard(path),

    async list(folder) {
      const directory = new Directory(root, folder);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map(({ name }) => `${folder}/${name}`);
    },

    uri: async (path) => new File(root, path).uri,
  };
}
