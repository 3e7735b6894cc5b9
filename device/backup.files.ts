import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import { refuseOversizedBackup } from '@/rules/backup';
import type { BackupFiles, PickedFile } from '@/services/backup.files';

const cancelSchema = z.object({
  code: z.enum(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']),
});

function nullIfCanceled(error: unknown): null {
  if (cancelSchema.safeParse(error).success) return null;
  throw error;
}

function discard(litter: File | Directory) {
  try {
    if (litter.exists) litter.delete();
  } catch {
    // The next launch clears it, and it must not turn a saved backup into a failure.
  }
}

// Read from a copy, because Android's providers may give a stream that cannot seek.
async function openCopy(picked: File, workspace: Directory): Promise<PickedFile> {
  refuseOversizedBackup(picked.size);
  workspace.create({ intermediates: true });
  const copy = new File(workspace, 'picked.zip');
  await picked.copy(copy);
  return {
    size: copy.size,
    // A handle for each read: on iOS, seeking in one that `close` had shut would crash.
    async read(offset, length) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    close: () => discard(workspace),
  };
}

/** Works in `scratch`, and starts by clearing what an ended process left there. */
export function createBackupFiles(scratch: Directory): BackupFiles {
  discard(scratch);

  return {
    async save(name, fill) {
      const folder = await Directory.pickDirectoryAsync().catch(nullIfCanceled);
      if (!folder) return null;
      const file = new File(scratch, randomUUID(), name);
      try {
        file.create({ intermediates: true });
        const handle = file.open(FileMode.WriteOnly);
        const result = await fill((bytes) => handle.writeBytes(bytes)).finally(() =>
          handle.close(),
        );
        await file.copy(folder);
        return result;
      } finally {
        discard(file.parentDirectory);
      }
    },

    async pick() {
      // The overload that takes options reports every error as a cancel.
      const [picked] = [await File.pickFileAsync(undefined, '*/*').catch(nullIfCanceled)].flat();
      if (!picked) return null;
      const workspace = new Directory(scratch, randomUUID());
      try {
        return await openCopy(picked, workspace);
      } catch (error) {
        discard(workspace);
        throw error;
      } finally {
        // iOS hands over a copy; Android hands over the user's own file.
        if (Platform.OS === 'ios') discard(picked);
      }
    },
  };
}
