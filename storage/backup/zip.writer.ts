import { Zip, ZipPassThrough } from 'fflate';

import { refuseOversizedBackup } from '@/rules/backup';
import type { Append } from '@/services/backup.files';
import type { Part } from '@/types/backup';

/** Passes each entry straight on, uncompressed: deflate is too slow without a JIT. */
export function createZipWriter(append: Append) {
  const pending: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pending.push(piece);
  });

  let written = 0;
  // Outside fflate's callback, which may catch what is thrown in it.
  function drain() {
    for (const piece of pending.splice(0)) {
      written += piece.length;
      refuseOversizedBackup(written);
      append(piece);
    }
  }

  return {
    add(name: string, bytes: Uint8Array): Part {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      drain();
      return { name, size: bytes.length, crc32: entry.crc >>> 0 };
    },
    end() {
      zip.end();
      drain();
    },
  };
}
