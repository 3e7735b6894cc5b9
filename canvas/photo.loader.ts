import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { PHOTO_EDGE } from '@/constants/card';
import { previewPathOf } from '@/rules/photoPaths';
import type { FileStore } from '@/services/file.store';
import { readMask } from '@/storage/mask.files';
import type { Stroke } from '@/types/mask';
import type { ImageLayer } from '@/types/template';

export type PhotoCopy = keyof typeof PHOTO_EDGE;

/** The owner disposes both images. */
export interface Photo {
  original: SkImage;
  /** The original with earlier strokes already applied; see `flattenPhoto`. */
  flattened?: SkImage;
  /** Applied each time the photo is drawn. */
  strokes: readonly Stroke[];
}

/** Null when the photo is missing or unreadable, or its mask is: what was erased stays hidden. */
export async function loadPhoto(
  { assetPath, eraseMaskPath }: ImageLayer,
  documents: FileStore,
  copy: PhotoCopy,
): Promise<Photo | null> {
  const [bytes, strokes] = await Promise.all([
    documents.read(copy === 'full' ? assetPath : previewPathOf(assetPath)),
    eraseMaskPath ? readMask(documents, eraseMaskPath) : [],
  ]);
  if (!bytes || !strokes) return null;
  const data = Skia.Data.fromBytes(bytes);
  const original = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return original && { original, strokes };
}
