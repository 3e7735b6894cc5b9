import type { ISkiaViewApi } from '@shopify/react-native-skia';

declare global {
  /** Installed by Skia, whose published types leave the global out. */
  var SkiaViewApi: ISkiaViewApi;
}
