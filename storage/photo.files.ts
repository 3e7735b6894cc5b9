import { randomUUID } from 'expo-crypto';

import { previewPathOf } from '@/rules/photoPaths';
import type { FileStore } from '@/services/file.store';
import type { PickedPhoto } from '@/services/photo.picker';

/** Stores both copies under a new name, and gives its `assetPath`. */
export async function writePhoto(documents: FileStore, photo: PickedPhoto): Promise<string> {
  const path = `photos/${randomUUID()}.${photo.extension}`;
  await documents.write(path, photo.full);
  await documents.write(previewPathOf(path), photo.preview);
  return path;
}
