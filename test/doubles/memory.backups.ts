import type { Append, BackupFiles, PickedFile } from '@/services/backup.files';

/** BackupFiles in memory. `pick` gives `toPick`, and null there or in `folder` is a cancel. */
export class MemoryBackups implements BackupFiles {
  folder: Map<string, Uint8Array> | null = new Map();
  toPick: Uint8Array | null = null;
  openCount = 0;
  bytesRead = 0;

  async save<Result>(name: string, fill: (append: Append) => Promise<Result>) {
    if (!this.folder) return null;
    const pieces: Uint8Array[] = [];
    const result = await fill((bytes) => pieces.push(bytes));
    this.folder.set(name, new Uint8Array(Buffer.concat(pieces)));
    return result;
  }

  async pick(): Promise<PickedFile | null> {
    const bytes = this.toPick;
    if (!bytes) return null;
    this.openCount += 1;
    return {
      size: bytes.length,
      read: async (offset, length) => {
        this.bytesRead += length;
        return bytes.slice(offset, offset + length);
      },
      close: () => {
        this.openCount -= 1;
      },
    };
  }
}
