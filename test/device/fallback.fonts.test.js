import { Skia } from '@shopify/react-native-skia';

import { loadFonts } from '@/canvas/font.registry';
import { FONTS } from '@/constants/fonts';
import { systemFallbacks } from '@/device/fallback.fonts';

import { loadSkia } from '../support/skia';

beforeAll(loadSkia);

test("names the phone's own font to Skia, and loads no file for it", async () => {
  const { fallbackFamilies } = await loadFonts('anton', systemFallbacks('Φεύγουμε την αυγή'));
  expect(fallbackFamilies).toEqual(['Helvetica Neue']);
  expect(Skia.Data.fromURI.mock.calls).toEqual([[FONTS.anton.file]]);
});
