import type { BackupFiles } from '@/services/backup.files';

import { download } from './browser.files';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Saves by downloading, and picks with the browser's file chooser. */
export const browserBackups: BackupFiles = {
  async save(name, fill) {
    const pieces: Blob[] = [];
    const result = await fill((bytes) => pieces.push(new Blob([bytes.slice()])));
    download(URL.createObjectURL(new Blob(pieces, { type: 'application/zip' })), name);
    return result;
  },

  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close() {},
    };
  },
};
