import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { PhotoCopy } from '@/rules/cards/photoCopies';
import { previewPathOf } from '@/rules/photoPaths';
import type { FileStore } from '@/services/file.store';
import { readMask } from '@/storage/mask.files';
import type { Stroke } from '@/types/mask';
import type { ImageLayer } from '@/types/template';

/** The owner disposes both images. */
export interface Photo {
  image: SkImage;
  /** What the restore brush paints back, once `image` has earlier strokes flattened into it. */
  original?: SkImage;
  /** Applied each time the photo is drawn. */
  strokes: readonly Stroke[];
}

/** Null when the file is missing or unreadable. The caller disposes it. */
export async function loadImage(
  assetPath: string,
  documents: FileStore,
  copy: PhotoCopy,
): Promise<SkImage | null> {
  const bytes = await documents.read(copy === 'full' ? assetPath : previewPathOf(assetPath));
  if (!bytes) return null;
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

export const loadStrokes = async (maskPath: string | null, documents: FileStore) =>
  maskPath ? readMask(documents, maskPath) : [];

/** Null when the photo is missing or unreadable, or its mask is: what was erased stays hidden. */
export async function loadPhoto(
  { assetPath, eraseMaskPath }: ImageLayer,
  documents: FileStore,
  copy: PhotoCopy,
): Promise<Photo | null> {
  const strokes = await loadStrokes(eraseMaskPath, documents);
  if (!strokes) return null;
  const image = await loadImage(assetPath, documents, copy);
  return image && { image, strokes };
}
