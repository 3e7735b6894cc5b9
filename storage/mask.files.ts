import { randomUUID } from 'expo-crypto';

import type { FileStore } from '@/services/file.store';
import { maskSchema, type Stroke } from '@/types/mask';

import { decodeRecord, encodeRecord } from './record.codec';

/** Null when the file is missing, damaged or of a newer format. */
export async function readMask(documents: FileStore, path: string): Promise<Stroke[] | null> {
  const bytes = await documents.read(path);
  if (!bytes) return null;
  const mask = decodeRecord(new TextDecoder().decode(bytes), maskSchema);
  return mask.status === 'whole' ? mask.value.strokes : null;
}

export const newMaskPath = (): string => `masks/${randomUUID()}.json`;

/** Always a new file, since duplicates share the old one. Gives its `eraseMaskPath`. */
export async function writeMask(
  documents: FileStore,
  strokes: readonly Stroke[],
  path = newMaskPath(),
): Promise<string> {
  await documents.write(path, new TextEncoder().encode(encodeRecord({ strokes })));
  return path;
}
