import { PHOTO_LIMIT } from '@/constants/card';

export type PhotoCopy = keyof typeof PHOTO_LIMIT;

/** The size at which a copy of a photo is stored. A photo is never enlarged. */
export function sizeOfCopy({ width, height }: { width: number; height: number }, copy: PhotoCopy) {
  const { edge, pixels } = PHOTO_LIMIT[copy];
  const scale = Math.min(1, edge / Math.max(width, height), Math.sqrt(pixels / (width * height)));
  const scaled = (length: number) => Math.max(Math.round(length * scale), 1);
  return { width: scaled(width), height: scaled(height) };
}
