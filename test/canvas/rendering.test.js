import { Skia } from '@shopify/react-native-skia';
import { Buffer } from 'node:buffer';

import { exportCard } from '@/canvas/card.exporter';
import { requestCardImage } from '@/canvas/card.images';
import { previewCard } from '@/canvas/card.renderer';
import { makeSurface } from '@/canvas/raster.surface';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { gradient, shape, solid, WHOLE_CARD } from '@/constants/templates/parts';
import { writeMask } from '@/storage/mask.files';

import { LONGEST_QUOTE, quoteSlot, saying } from '../support/cards';
import { cardSources, decode, drawPixels, loadSkia, skiaBytesInUse } from '../support/skia';

beforeAll(loadSkia);

const WHITE = [255, 255, 255];
const RED = [255, 0, 0];
const GREEN = [0, 255, 0];
const BLUE = [0, 0, 255];

const quote = saying('We ride at dawn');
const card = (...layers) => ({ layers, quote });
const ground = shape('ground', WHOLE_CARD, solid('#00FF00'));
const near = (rgb) => rgb.map((level) => expect.closeTo(level, -0.7));

describe('shapes', () => {
  test('an ellipse leaves its corners bare, and bare is white', async () => {
    const { rgbAt } = await drawPixels(card({ ...ground, shapeType: 'ellipse' }));
    expect([rgbAt(540, 675), rgbAt(60, 60)]).toEqual([GREEN, WHITE]);
  });

  test('a layer turns clockwise about its center', async () => {
    const { rgbAt } = await drawPixels(
      card(shape('bar', [100, 490, 800, 20], solid('#FF0000'), { rotation: 45 })),
    );
    expect([rgbAt(700, 700), rgbAt(700, 300)]).toEqual([RED, WHITE]);
  });

  test("opacity multiplies a color's own alpha", async () => {
    const { rgbAt } = await drawPixels(
      card(shape('veil', [0, 0, 20, 20], solid('#00000080'), { opacity: 0.5 })),
    );
    expect(rgbAt(10, 10)).toEqual(near([191, 191, 191]));
  });

  test.each([
    [0, [540, 1349], [540, 0]],
    [90, [0, 675], [1079, 675]],
    [135, [0, 0], [1079, 1349]],
  ])('a gradient at %d° runs as in CSS', async (angle, start, end) => {
    const { rgbAt } = await drawPixels(
      card({ ...ground, fill: gradient(angle, '#FF0000', '#0000FF') }),
    );
    expect([rgbAt(...start), rgbAt(...end)]).toEqual([near(RED), near(BLUE)]);
  });

  test.each([0, 37, 160, 270])(
    "an opaque gradient at %d° is within 2 levels of Skia's shader",
    async (angle) => {
      const stops = [
        { offset: 0.9, color: '#FFD60A' },
        { offset: 0.1, color: '#06122E' },
        { offset: 0.45, color: '#D90429' },
      ];
      const layer = shape('ramp', [0, 0, 700, 700], { ...gradient(angle), stops });
      const banded = await drawPixels(card(layer));
      const shaded = await drawPixels(card({ ...layer, opacity: 0.9999 }));
      expect(banded.bytes.findIndex((level, at) => (level - shaded.bytes[at]) ** 2 > 4)).toBe(-1);
    },
  );

  test.each([{ rotation: 7 }, { shapeType: 'ellipse' }, { cornerRadius: 90 }])(
    'a gradient with %j has the smooth edge of a solid fill',
    async (form) => {
      const layer = shape('ramp', [100, 100, 300, 200], gradient(37, '#000000', '#00FFFF'), form);
      const ramp = await drawPixels(card(layer));
      const flat = await drawPixels(card({ ...layer, fill: solid('#000000') }));
      // Neither fill has any red, so red is the white ground showing at the edge.
      const redError = ramp.bytes.reduce(
        (sum, level, at) => (at % 4 ? sum : sum + Math.abs(level - flat.bytes[at])),
        0,
      );
      expect(redError / (2 * (layer.w + layer.h))).toBeLessThan(8);
    },
  );
});

describe('text', () => {
  async function inkSpan(words, rest, width = 1080) {
    const { bytes } = await drawPixels(
      { layers: [quoteSlot({ w: 1000, ...rest })], quote: saying(words) },
      cardSources(),
      width,
    );
    const columns = new Set();
    for (let pixel = 0; pixel < bytes.length / 4; pixel += 1)
      if (bytes[pixel * 4] < 128) columns.add(pixel % width);
    return [Math.min(...columns), Math.max(...columns)].map((x) => (x * 1080) / width);
  }

  test.each([
    ['Hi', 'left', 'left'],
    ['Hi', 'right', 'right'],
    ['"שלום"', 'left', 'right'],
    ['«مرحبا»', 'right', 'left'],
  ])('%s aligned %s lies at the %s edge', async (words, align, edge) => {
    const [first, last] = await inkSpan(words, { align });
    expect(edge === 'left' ? first : 1000 - last).toBeLessThan(25);
  });

  test('a thumbnail wraps as the full card does', async () => {
    const full = await inkSpan(LONGEST_QUOTE, { h: 900 });
    expect(await inkSpan(LONGEST_QUOTE, { h: 900 }, 360)).toEqual(
      full.map((x) => expect.closeTo(x, -1)),
    );
  });
});

describe('photos', () => {
  const photo = {
    ...ground,
    id: 'photo',
    kind: 'image',
    assetPath: 'photos/a.png',
    eraseMaskPath: null,
    fit: 'cover',
  };

  function squareOf(color) {
    const surface = makeSurface(100, 100);
    surface.getCanvas().clear(Skia.Color(color));
    return surface.makeImageSnapshot().encodeToBytes();
  }

  let sources;
  beforeEach(async () => {
    sources = cardSources();
    await sources.documents.write('photos/a.png', squareOf('red'));
    await sources.documents.write('photos/a.preview.png', squareOf('blue'));
  });
  const thumbnail = (layer) => drawPixels(card(ground, { ...photo, ...layer }), sources, 108);

  test('screens use the preview copy and the export the full one', async () => {
    expect((await thumbnail()).rgbAt(2, 2)).toEqual(BLUE);
    expect(decode(await exportCard(card(photo), sources)).rgbAt(2, 2)).toEqual(near(RED));
  });

  test('contain shows the layers beneath on either side', async () => {
    const { rgbAt } = await thumbnail({ fit: 'contain' });
    expect([rgbAt(54, 5), rgbAt(54, 67)]).toEqual([GREEN, BLUE]);
  });

  test('a mask erases and restores the photo alone', async () => {
    const eraseMaskPath = await writeMask(sources.documents, [
      { mode: 'erase', diameter: 0.2, points: [0, 0.5, 1, 0.5] },
      { mode: 'restore', diameter: 0.1, points: [0.5, 0.5] },
    ]);
    const { rgbAt } = await thumbnail({ eraseMaskPath });
    expect([rgbAt(20, 67), rgbAt(54, 67), rgbAt(20, 20)]).toEqual([GREEN, BLUE, BLUE]);
  });

  test.each([
    ['file is missing', { assetPath: 'photos/gone.png' }],
    ['file is no image', { assetPath: 'photos/junk.png' }],
    ['mask is missing', { eraseMaskPath: 'masks/gone.json' }],
  ])('a photo whose %s is left out and reported', async (_, layer) => {
    await sources.documents.write('photos/junk.preview.png', Uint8Array.of(1, 2, 3));
    const { rgbAt, omissions } = await thumbnail(layer);
    expect([rgbAt(54, 67), omissions]).toEqual([GREEN, ['photo']]);
  });

  test('a photo that cannot be read fails the export', async () => {
    sources.documents.failsWhen = () => true;
    await expect(exportCard(card(photo), sources)).rejects.toThrow('set to fail');
  });

  test("drawing the same 150 cards again leaves Skia's heap as it was", async () => {
    const stroke = { mode: 'restore', diameter: 0.1, points: [0, 0, 1, 1] };
    const masked = { ...photo, eraseMaskPath: await writeMask(sources.documents, [stroke]) };
    async function drawAll() {
      for (let count = 1; count <= 150; count += 1) {
        const veil = { ...ground, fill: gradient(count, '#00000000', '#000000') };
        const layers = [masked, veil, quoteSlot({ shadow: true, opacity: 0.9 })];
        await previewCard(
          { layers, quote: saying(LONGEST_QUOTE.slice(0, 2 * count)) },
          sources,
          54,
        );
      }
      return skiaBytesInUse();
    }
    await drawAll();
    const warm = await drawAll();
    expect((await drawAll()) - warm).toBeLessThan(50_000);
  });

  test('a card is drawn once for a width, and not at all when nobody waits for it', async () => {
    const read = jest.spyOn(sources.documents, 'read');
    expect(await requestCardImage(card(photo), sources, 100, () => false)).toBeNull();
    const image = await requestCardImage(card(photo), sources, 100, () => true);
    expect(await requestCardImage(card(photo), sources, 100, () => true)).toBe(image);
    expect(read).toHaveBeenCalledTimes(1);
  });
});

test.each(BUILT_IN_TEMPLATES)(
  '$name exports as a small JPEG with no metadata',
  async ({ layers }) => {
    const file = await exportCard({ layers, quote: saying(LONGEST_QUOTE) }, cardSources());
    expect(decode(file)).toMatchObject({ width: 1080, height: 1350 });
    expect(file.length).toBeLessThan(500_000);
    const content = Buffer.from(file).toString('latin1');
    expect(content).toMatch(/^\xff\xd8/);
    expect(content).not.toMatch(/Exif|ns\.adobe\.com/);
  },
);
