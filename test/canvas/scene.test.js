import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { makeSurface } from '@/canvas/raster.surface';
import { SceneBuilder } from '@/canvas/scene.builder';
import { paintScene, withOutcome } from '@/canvas/scene.painter';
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
import { cardSources, drawPixels, loadSkia, pixelsOf, skiaBytesInUse } from '../support/skia';

beforeAll(loadSkia);

async function start(startLayers = BLANK_LAYERS) {
  const sources = { ...cardSources(), fallbackFonts: () => [] };
  const masks = new MaskLedger(sources.documents);
  const [made, retired] = [new Set(), []];
  const builder = new SceneBuilder(quote, sources, masks, (items, gone) => {
    for (const { recorded, photo } of items) {
      [recorded?.picture, photo?.image, photo?.original]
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

function livePixels(items) {
  const surface = makeSurface(270, 337);
  paintScene(surface.getCanvas(), items, { origin: { x: 0, y: 0 }, scale: 0.25 });
  return pixelsOf(surface.makeImageSnapshot());
}

const shareUnlike = ({ bytes }, other) =>
  bytes.filter((level, at) => Math.abs(level - other.bytes[at]) > 100).length / bytes.length;

test('the live canvas shows what the card will', async () => {
  const { sources, masks, builder, brush, layers: plain } = await start(boldBulletin.layers);
  const erased = brush(plain, 'erase', [0.1, 0.1, 0.9, 1]);
  await builder.build(erased);
  const layers = brush(erased, 'restore', [0.1, 0.6, 0.9, 0.6]);
  const live = livePixels(await builder.build(layers));

  await masks.write(layers);
  const cardOf = (shown) => drawPixels({ layers: shown, quote }, sources, 270);
  expect(shareUnlike(live, await cardOf(layers))).toBeLessThan(0.001);
  expect(shareUnlike(live, await cardOf(plain))).toBeGreaterThan(0.01);
});

test.each(['erase', 'restore'])(
  'a stroke to %s looks the same before and after release',
  async (mode) => {
    const { builder, brush, layers: plain } = await start();
    const erased = brush(plain, 'erase', [0.1, 0.1, 0.9, 1]);
    const restoredId = mode === 'restore' ? 'photo' : undefined;
    const stroke = { mode, diameter: 0.2, points: [0.1, 0.6, 0.9, 0.6] };

    const items = await builder.build(erased, restoredId);
    const before = livePixels(items);
    const during = livePixels(withOutcome(items, { layerId: 'photo', stroke }));
    const after = livePixels(await builder.build(brush(erased, mode, stroke.points), restoredId));
    expect(shareUnlike(during, after)).toBeLessThan(0.001);
    expect(shareUnlike(during, before)).toBeGreaterThan(0.01);
  },
);

test('an erased photo is held once, and twice only under the restore brush', async () => {
  const { builder, brush, layers: plain } = await start([BLANK_LAYERS[0]]);
  const erased = brush(plain, 'erase', [0.1, 0.1, 0.9, 1]);
  const restored = brush(erased, 'restore', [0.5, 0.5]);
  const unused = skiaBytesInUse();
  const copiesAfter = async (...wanted) => {
    await builder.build(...wanted);
    return Math.round((skiaBytesInUse() - unused) / (270 * 338 * 4));
  };
  expect(await copiesAfter(restored)).toBe(1);
  expect(await copiesAfter(restored, 'photo')).toBe(2);
  expect(await copiesAfter(erased, 'photo')).toBe(2);
  expect(await copiesAfter(restored)).toBe(1);
  expect(await copiesAfter(plain, 'photo')).toBe(1);
  expect(await copiesAfter([])).toBeCloseTo(0);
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
