import { Skia, type SkTypeface, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { FONTS } from '@/constants/fonts';
import type { FallbackFont } from '@/services/fallback.fonts';
import type { FontId } from '@/types/template';

/** The fonts of one text, ready to draw with. */
export interface LoadedFonts {
  typeface: SkTypeface;
  fallbackFamilies: string[];
}

const typefaces = new Map<string, Promise<SkTypeface>>();
let provider: SkTypefaceFontProvider | undefined;

export const fontProvider = (): SkTypefaceFontProvider =>
  (provider ??= Skia.TypefaceFontProvider.Make());

async function register(family: string, uri: string): Promise<SkTypeface> {
  const data = await Skia.Data.fromURI(uri);
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  data.dispose();
  if (!typeface) throw new Error(`The file of ${family} is not a font`);
  fontProvider().registerFont(typeface, family);
  return typeface;
}

function loadOnce(family: string, locate: () => Promise<string>): Promise<SkTypeface> {
  const known = typefaces.get(family);
  if (known) return known;
  const loading = locate().then((uri) => register(family, uri));
  typefaces.set(family, loading);
  loading.catch(() => typefaces.delete(family));
  return loading;
}

async function locateBundled(file: number): Promise<string> {
  const asset = await Asset.fromModule(file).downloadAsync();
  return asset.localUri ?? asset.uri;
}

export async function loadFonts(id: FontId, fallbacks: FallbackFont[]): Promise<LoadedFonts> {
  const [typeface] = await Promise.all([
    loadOnce(FONTS[id].family, () => locateBundled(FONTS[id].file)),
    ...fallbacks.map(({ family, uri }) => uri && loadOnce(family, async () => uri)),
  ]);
  return { typeface, fallbackFamilies: fallbacks.map(({ family }) => family) };
}
