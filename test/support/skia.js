import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { readFile } from 'node:fs/promises';
import { TextDecoder } from 'node:util';

import { drawCard } from '@/canvas/card.renderer';
import { CARD } from '@/constants/card';
import { notoFallbacks } from '@/dev/fallback.fonts';

import { MemoryFiles } from '../doubles/memory.files';

export async function loadSkia() {
  // CanvasKit asks for UTF-16, which Expo's TextDecoder lacks.
  const expoDecoder = global.TextDecoder;
  global.TextDecoder = TextDecoder;
  global.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  global.TextDecoder = expoDecoder;

  const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  Object.assign(Skia, JsiSkApi(global.CanvasKit));
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async (path) => Skia.Data.fromBytes(await readFile(path)));
  jest
    .spyOn(Asset, 'fromModule')
    .mockImplementation((uri) => ({ uri, downloadAsync: async () => ({ uri }) }));
}

export const cardSources = () => ({ documents: new MemoryFiles(), fallbackFonts: notoFallbacks });

/** Reads an image's RGBA bytes and disposes it. */
export function pixelsOf(image) {
  const size = { width: image.width(), height: image.height() };
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = image.readPixels(0, 0, { ...size, ...format });
  image.dispose();
  const rgbAt = (x, y) => [...bytes.subarray((y * size.width + x) * 4).subarray(0, 3)];
  return { ...size, bytes, rgbAt };
}

export const decode = (file) =>
  pixelsOf(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(file)));

export async function drawPixels(card, sources = cardSources(), width = CARD.width) {
  const { image, omissions } = await drawCard(card, sources, width);
  return { ...pixelsOf(image), omissions };
}

/** Skia's heap only ever grows, so what is in use is found by filling all that is free below a mark. */
export function skiaBytesInUse() {
  const { _malloc, _free } = global.CanvasKit;
  const mark = 200_000_000;
  const taken = [];
  let free = 0;
  for (const size of [2 ** 20, 2 ** 14, 2 ** 10, 96]) {
    let address = _malloc(size);
    for (; address + size <= mark; address = _malloc(size)) {
      taken.push(address);
      free += size;
    }
    _free(address);
  }
  taken.forEach((address) => _free(address));
  return mark - free;
}
