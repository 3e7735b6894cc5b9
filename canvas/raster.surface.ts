import { Skia, type SkSurface } from '@shopify/react-native-skia';

/** Pixels in memory, drawn by the same code on every platform. The caller disposes it. */
export function makeSurface(width: number, height: number): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`No memory for a ${width}×${height} surface`);
  return surface;
}
