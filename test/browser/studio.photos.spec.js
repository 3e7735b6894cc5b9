import { attachment, cardImage } from './cardImage';
import { expect, test } from './studio';

const [R, G, B, Y] = ['#f00', '#0f0', '#00f', '#ff0'];
const UPRIGHT = [R, G, B, Y];
const PLACE = 'taken at 51.5N 0.1W';

/** The quarters as a camera stores them, for each EXIF orientation from 1. */
const AS_STORED = [
  [R, G, B, Y],
  [G, R, Y, B],
  [Y, B, G, R],
  [B, Y, R, G],
  [R, B, G, Y],
  [G, Y, R, B],
  [Y, G, B, R],
  [B, R, Y, G],
];

function withExif(jpeg, orientation) {
  const tiff = `4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.replaceAll(' ', ''), 'hex'),
    Buffer.from(PLACE),
  ]);
  const header = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, exif, jpeg.subarray(2)]);
}

/** Both stored copies of the photo that `pick` adds. */
async function imported(studio, pick) {
  const before = (await studio.draft())[1]?.assetPath;
  await pick();
  await expect.poll(async () => (await studio.draft())[1]?.assetPath).not.toBe(before);
  const [{ assetPath }, files] = [(await studio.draft())[1], await studio.files()];
  return [files[assetPath], files[assetPath.replace('.', '.preview.')]];
}

test('a photo is stored upright and bare, whatever its orientation', async ({ studio }) => {
  await studio.openBlank();
  for (const [index, quarters] of AS_STORED.entries()) {
    const size = index < 4 ? { width: 400, height: 500 } : { width: 500, height: 400 };
    const photo = withExif(await studio.makeImage(quarters, size), index + 1);
    const button = index === 0 ? 'Photo' : 'Replace';
    const [full] = await imported(studio, () => studio.pick(photo, { button }));
    expect(await studio.quarters(full)).toEqual({ size: [400, 500], colors: UPRIGHT });
    expect(Buffer.from(full).toString('latin1')).not.toMatch(/Exif|taken at/);
  }
  expect(await studio.draft()).toHaveLength(4);
});

test('a large photo is scaled down, and keeps its transparency', async ({ studio }) => {
  await studio.openBlank();
  const colors = [R, 'transparent', B, Y];
  const photo = await studio.makeImage(colors, { width: 3000, height: 750, type: 'image/png' });
  const [full, preview] = await imported(studio, () =>
    studio.pick(photo, { mimeType: 'image/png' }),
  );
  expect(await studio.quarters(full)).toEqual({ size: [2048, 512], colors });
  expect(await studio.quarters(preview)).toEqual({ size: [1024, 256], colors });
});

test('a canceled, unreadable, huge or fourth photo changes nothing', async ({ app, studio }) => {
  await studio.openBlank();
  await studio.pick(null);
  await studio.pick(Buffer.from('not a photo'));
  await expect(app.text("Couldn't read that photo")).toBeVisible();
  await studio.pick(Buffer.alloc(40_000_001));
  await expect(app.text('over the limit of 40 MB')).toBeVisible();
  await expect(app.button('Undo')).toBeDisabled();

  await studio.pick(await studio.makeImage([G]));
  await app.tap('Duplicate', 'Duplicate', 'Duplicate', 'Photo');
  await expect(app.text('up to 3 photos')).toBeVisible();
  await expect.poll(() => studio.draft()).toHaveLength(6);
});

test('strokes follow their photo into the export, and leave its original whole', async ({
  app,
  studio,
  page,
}) => {
  await studio.openBlank();
  await app.tap('Delete');
  await studio.tapCard([60, 60]);
  await app.tap('Fill');
  await studio.choose('Solid', 'Black');
  await studio.pick(await studio.makeImage([G], { width: 500, height: 500 }));
  await app.tap('Arrange');
  await studio.choose('Resize');
  await studio.type({ Width: 400, Height: 400 });
  await app.tap('Duplicate', 'Erase');
  await studio.drag([140, 140], [340, 140]);
  await studio.choose('Restore');
  await studio.tapCard([340, 140]);

  await app.tap('Erase', 'Fit Cover');
  await studio.choose('Contain');
  await app.tap('Arrange');
  await studio.choose('Resize');
  await studio.type({ Width: 800, Height: 1000 });
  await studio.choose('Move');
  await studio.type({ 'From left': 200, 'From top': 400 });
  await studio.choose('Rotate');
  await studio.type({ Rotation: 90 });

  const expected = [
    { place: [800, 700], rgb: [17, 17, 17], shown: '#000' },
    { place: [800, 1100], rgb: [0, 255, 0], shown: G },
    { place: [400, 700], rgb: [0, 255, 0], shown: G },
    { place: [100, 100], rgb: [0, 255, 0], shown: G },
  ];
  for (const { place, shown } of expected)
    await expect.poll(() => studio.colorAt(place)).toBe(shown);
  await studio.save('Cut');
  await app.tap('Cut', 'Send');
  for (const { place, rgb } of expected) {
    expect(await cardImage(attachment(page)).shareOf(rgb, [...place, 20, 20])).toBe(1);
  }
});

test('a missing photo is pointed out, and can be replaced', async ({ app, studio, page }) => {
  await studio.openBlank();
  await studio.pick(await studio.makeImage([G]));
  await studio.save('Lost');
  await expect(app.button('Lost')).toBeVisible();
  await page.evaluate(
    ([template]) => {
      template.layers[1].assetPath = 'photos/gone.jpg';
      localStorage.setItem(`template/${template.id}`, JSON.stringify(template));
    },
    await studio.templates(),
  );
  await page.reload();

  await app.tap('See all 1', 'Menu', 'Templates', 'Lost', 'Edit', 'Layers');
  await studio.choose('Photo');
  await app.tap('Done');
  await expect(app.text('File missing')).toBeVisible();
  await studio.pick(await studio.makeImage([B]), { button: 'Replace' });
  await expect.poll(() => studio.colorAt([200, 1250])).toBe(B);
  await expect(app.text('File missing')).toHaveCount(0);
});
