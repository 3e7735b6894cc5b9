import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { makeSurface } from '@/canvas/raster.surface';
import { SceneBuilder } from '@/canvas/scene.builder';
import { paintScene } from '@/canvas/scene.painter';
import { recordStage } from '@/canvas/stage.recorder';
import { PLACEHOLDER_QUOTE as quote } from '@/constants/studio';
import { boldBulletin } from '@/constants/templates/boldBulletin';
import { BLANK_LAYERS, NEW_PHOTO } from '@/constants/templates/starters';
import { followBrush } from '@/rules/studio/brushing';
import { followHold } from '@/rules/studio/hold';
import { addLayer, patchLayer } from '@/rules/studio/layerEdits';
import { MaskLedger } from '@/storage/mask.ledger';
import { writePhoto } from '@/storage/photo.files';

import { anyLayer, holds } from '../support/layers';
import { cardSources, drawPixels, loadSkia, pixelsOf } from '../support/skia';

beforeAll(loadSkia);

async function start(startLayers = BLANK_LAYERS) {
  const sources = { ...cardSources(), fallbackFonts: () => [] };
  const masks = new MaskLedger(sources.documents);
  const [made, retired] = [new Set(), []];
  const builder = new SceneBuilder(quote, sources, masks, (items, gone) => {
    for (const { recorded, photo } of items) {
      [recorded?.picture, photo?.original, photo?.flattened]
        .filter(Boolean)
        .forEach((it) => made.add(it));
    }
    retired.push(...gone);
    gone.forEach((resource) => resource.dispose());
  });

  const surface = makeSurface(270, 338);
  surface.getCanvas().drawColor(Skia.Color('#00FF00'));
  const bytes = surface.makeImageSnapshot().encodeToBytes();
  const assetPath = await writePhoto(sources.documents, {
    extension: 'png',
    full: bytes,
    preview: bytes,
  });
  const brush = (layers, mode, points) =>
    patchLayer(layers, 'photo', {
      eraseMaskPath: masks.extend(layers[1].eraseMaskPath, { mode, diameter: 0.2, points }),
    });
  const layers = addLayer(startLayers, { ...NEW_PHOTO, assetPath, rotation: 20, opacity: 0.8 });
  return { sources, masks, builder, made, retired, brush, layers };
}

test('the live canvas shows what the card will', async () => {
  const { sources, masks, builder, brush, layers: plain } = await start(boldBulletin.layers);
  const erased = brush(plain, 'erase', [0.1, 0.1, 0.9, 1]);
  await builder.build(erased);
  const layers = brush(erased, 'restore', [0.1, 0.6, 0.9, 0.6]);
  const surface = makeSurface(270, 337);
  paintScene(surface.getCanvas(), await builder.build(layers), {
    origin: { x: 0, y: 0 },
    scale: 0.25,
  });
  const live = pixelsOf(surface.makeImageSnapshot());

  await masks.write(layers);
  const shareUnlike = async (other) => {
    const { bytes } = await drawPixels({ layers: other, quote }, sources, 270);
    return (
      bytes.filter((level, at) => Math.abs(level - live.bytes[at]) > 100).length / bytes.length
    );
  };
  expect(await shareUnlike(layers)).toBeLessThan(0.001);
  expect(await shareUnlike(plain)).toBeGreaterThan(0.01);
});

test('a move records nothing again, and a new color only its own layer', async () => {
  const { builder, retired, layers } = await start();
  const [, , text] = await builder.build(layers);
  await builder.build(patchLayer(layers, 'quote', { x: 20, rotation: 30 }));
  expect(retired).toHaveLength(0);
  await builder.build(patchLayer(layers, 'quote', { color: '#000000' }));
  expect(retired.map((resource) => resource === text.recorded.picture)).toEqual([true]);
});

test('each stroke is painted once, and all that was made is freed once', async () => {
  const { builder, made, retired, brush, ...begun } = await start();
  const paths = jest.spyOn(Skia.PathBuilder, 'Make');
  let { layers } = begun;
  await builder.build(layers);
  paths.mockClear();
  for (let count = 0; count < 300; count += 1) {
    await builder.build((layers = brush(layers, 'erase', [count / 300, 0.5])));
  }
  expect(paths).toHaveBeenCalledTimes(300);

  const overtaken = builder.build(begun.layers);
  await builder.build([]);
  expect(await overtaken).toBeNull();
  expect([retired.length, new Set(retired).size]).toEqual([made.size, made.size]);
});

test('any shape or text that the controls can make is drawn', async () => {
  const { builder } = await start();
  await holds(
    fc.asyncProperty(anyLayer, async (layer) => {
      const [{ recorded }] = await builder.build([layer]);
      expect(recorded === undefined).toBe(layer.kind === 'image');
    }),
    150,
  );
});

// A browser runs any function on its one thread; a phone's UI thread can call only worklets.
test.each([recordStage, followHold, followBrush])('%p calls only worklets', (entry) => {
  const strays = (name, value) => {
    if (typeof value !== 'function') return value === undefined && name !== 'Skia' ? [name] : [];
    if (!value.__workletHash) return [name];
    return Object.entries(value.__closure).flatMap(([inner, captured]) => strays(inner, captured));
  };
  expect(strays(entry.name, entry)).toEqual([]);
});
