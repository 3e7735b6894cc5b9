import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { PHOTO_LIMIT } from '@/constants/card';
import { LIMITS } from '@/constants/limits';
import { sizeOfCopy, type PhotoCopy } from '@/rules/cards/photoCopies';
import { Refusal } from '@/rules/failure';
import type { PhotoPicker, PickedPhoto } from '@/services/photo.picker';

const JPEG_QUALITY = 0.9;
const MAY_BE_TRANSPARENT = /png|webp|gif|avif|tiff|svg/;

/** The files that the picker and the manipulator leave behind, by address. */
interface TemporaryFiles {
  read(uri: string): Promise<Uint8Array>;
  remove(uri: string): void;
}

export function createPhotoPicker(temporary: TemporaryFiles): PhotoPicker {
  async function encode(image: ImageRef, copy: PhotoCopy, format: SaveFormat) {
    const context = ImageManipulator.manipulate(image);
    const resized = await context
      .resize(sizeOfCopy(image, copy))
      .renderAsync()
      .finally(() => context.release());
    const { uri } = await resized
      .saveAsync({ format, compress: JPEG_QUALITY })
      .finally(() => resized.release());
    return temporary.read(uri).finally(() => temporary.remove(uri));
  }

  async function prepare({ uri, fileSize, mimeType }: ImagePickerAsset): Promise<PickedPhoto> {
    if ((fileSize ?? 0) > LIMITS.pickedPhotoBytes) {
      throw new Refusal(`That photo is over the limit of ${LIMITS.pickedPhotoBytes / 1e6} MB`);
    }
    const isPng = MAY_BE_TRANSPARENT.test(mimeType ?? '');
    const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG;
    // expo-image decodes straight to the smaller size; the manipulator would decode it all.
    const bounds = { maxWidth: PHOTO_LIMIT.full.edge, maxHeight: PHOTO_LIMIT.full.edge };
    const image = await Image.loadAsync(uri, bounds);
    try {
      return {
        extension: isPng ? 'png' : 'jpg',
        full: await encode(image, 'full', format),
        preview: await encode(image, 'preview', format),
      };
    } finally {
      image.release();
    }
  }

  return {
    async pick() {
      // At full quality and with no editing, the picker copies the file without decoding it.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
      const asset = assets?.[0];
      if (!asset) return null;
      try {
        return await prepare(asset);
      } finally {
        // Both copies of the original still say where it was taken.
        temporary.remove(asset.uri);
        await Image.clearDiskCache();
      }
    },
  };
}
