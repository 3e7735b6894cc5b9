import { attachment, cardImage } from './cardImage';
import { expect, test } from './studio';

const BUILT_INS = ['Editorial', 'Bold Bulletin', 'Broadcast'];

test('acceptance 11: Custom template', async ({ app, studio, page }) => {
  await studio.openBlank();
  await app.tap('Delete');
  await studio.tapCard([60, 60]);
  await app.tap('Fill');
  await studio.choose('Solid', 'Gradient');
  await app.tap('Remove stop', 'Custom color');
  await studio.type({ 'Hex color': 'f00' });
  await app.drawer.getByRole('slider', { name: 'Stop 2' }).click();
  await studio.type({ 'Hex color': '#0000FF' });
  await studio.pick(await studio.makeImage(['#0f0']));
  await app.tap('Erase');
  await studio.drag([1030, 30], [1030, 1330]);
  await app.tap('Text', 'Quote');
  await studio.save('Mine');
  await expect(app.button('Mine')).toBeInViewport();

  await page.reload();
  await app.text('We ride at dawn').click();
  await app.tap('Make card');
  const tile = cardImage(app.button('Mine').locator('img'));
  await expect
    .poll(() => tile.shareOf([255, 255, 255], [108, 300, 864, 620]))
    .toBeGreaterThan(0.04);
  await app.tap('Mine', 'Send');
  const sent = cardImage(attachment(page));
  expect(await sent.size()).toEqual([1080, 1350]);
  expect(await sent.shareOf([0, 255, 0], [0, 0, 960, 280])).toBe(1);
  expect(await sent.shareOf([255, 0, 0], [1000, 60, 60, 200])).toBe(1);
  expect(await sent.shareOf([0, 0, 255], [1000, 1280, 60, 40])).toBe(1);

  await app.tap('See all 1', 'Menu', 'Templates', 'Mine', 'Delete');
  await app.button('Delete', app.dialog).click();
  await expect(app.button('Mine')).toHaveCount(0);
  for (const name of BUILT_INS) await expect(app.button(name)).toBeVisible();
  await expect.poll(() => studio.files()).toEqual({});
  expect(await studio.templates()).toEqual([]);
});

test('unsaved work comes back after the process ends, strokes and all', async ({
  app,
  studio,
  page,
}) => {
  await studio.openBlank();
  await studio.pick(await studio.makeImage(['#0f0']));
  await app.tap('Erase');
  await studio.drag([100, 1250], [900, 1250]);
  await studio.expectLayer(1).toMatchObject({ eraseMaskPath: expect.any(String) });
  expect(JSON.stringify(await studio.records('studio-draft'))).not.toMatch(/dawn|Sam/);

  await page.reload();
  await app.text('Continue').click();
  await expect.poll(() => studio.colorAt([540, 100])).toBe('#0f0');
  expect(await studio.colorAt([540, 1250])).toBe('#f00');

  await app.tap('Cancel', 'Keep editing', 'Cancel', 'Discard');
  await expect(app.text('Continue')).toHaveCount(0);
  await expect.poll(() => studio.files()).toEqual({});
});

test('opening another template asks what to do with unfinished work', async ({
  app,
  studio,
  page,
}) => {
  await studio.openBlank();
  await app.tap('Shape', 'Ellipse');
  await studio.expectLayer(-1).toMatchObject({ shapeType: 'ellipse' });
  await page.reload();
  await app.tap(
    'See all 1',
    'Menu',
    'Templates',
    'Editorial',
    'Edit a copy',
    'Continue it',
    'Layers',
  );
  await expect(studio.option('Ellipse')).toBeVisible();
});

test('a built-in is edited as a copy, and canceling leaves none', async ({ app, studio }) => {
  await studio.openBlank();
  await app.tap('Cancel', 'Broadcast', 'Edit template', 'Delete', 'Cancel', 'Discard');
  await expect(app.button('Send')).toBeVisible();
  expect(await studio.templates()).toEqual([]);

  await app.tap('Edit template', 'Duplicate');
  await studio.save();
  await app.tap('Broadcast copy', 'Edit template', 'Delete');
  await studio.save(undefined, 'Save as copy');
  await expect(app.button('Broadcast copy 2')).toBeInViewport({ ratio: 0.9 });
  const counts = (await studio.templates()).map(({ name, layers }) => [name, layers.length]);
  expect(Object.fromEntries(counts)).toEqual({ 'Broadcast copy': 15, 'Broadcast copy 2': 14 });
});

test('a failed save keeps the work and the name', async ({ app, studio }) => {
  await studio.openBlank();
  await app.tap('Shape', 'Line');
  await app.flip('storage', 'fail-write');
  await studio.save('Ruled');
  await expect(app.text("It's still here")).toBeVisible();
  await app.flip('storage', '');
  await studio.save();
  await expect(app.button('Ruled')).toBeVisible();
  expect((await studio.templates())[0].layers).toHaveLength(4);
  await expect.poll(() => studio.draft()).toEqual([]);
});

test('the Manager works with no quotes, and stores no placeholder', async ({
  app,
  studio,
  page,
}) => {
  await app.open();
  await studio.openManager();
  await app.tap('New template');
  await studio.save();
  await app.tap('My template', 'Rename');
  await app.field('Template name').fill('Sunset');
  await app.button('Rename', app.dialog).click();
  await app.tap('Sunset', 'Duplicate');
  await expect(app.button('Sunset copy')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('best line');

  await app.tap('Editorial');
  await expect(app.button('Duplicate')).toBeVisible();
  await expect(app.button('Delete')).toHaveCount(0);
});

test('the 200th template is brought into view, and the next is refused', async ({
  app,
  studio,
  page,
}) => {
  await studio.openBlank();
  await studio.save('First');
  await expect(app.button('First')).toBeVisible();
  await page.evaluate(
    ([first]) => {
      localStorage.setItem('template/damaged', '{');
      for (let id = 0; id < 197; id += 1) {
        localStorage.setItem(
          `template/${id}`,
          JSON.stringify({ ...first, id: `${id}`, name: `${id}` }),
        );
      }
    },
    await studio.templates(),
  );
  await page.reload();
  await app.text('We ride at dawn').click();
  await app.tap('Make card', 'New template');
  await studio.save('Last');
  await expect(app.button('Last')).toBeInViewport({ ratio: 0.9 });

  await app.tap('New template');
  await expect(app.text('up to 200 templates')).toBeVisible();
  await app.tap('Cancel', 'Manage');
  await expect(app.text('1 damaged template')).toBeVisible();
  await app.tap('Back', 'Last', 'Edit template');
  await studio.save(undefined, 'Save as copy');
  await expect(app.text('up to 200 templates')).toBeVisible();
});

test('a draft that could not be read at first is picked up on Retry', async ({ app, studio }) => {
  await studio.openBlank();
  await app.tap('Shape', 'Ellipse');
  await studio.expectLayer(-1).toMatchObject({ shapeType: 'ellipse' });
  await app.open({ storage: 'fail-read' });
  await studio.openManager();
  await app.tap('New template');
  await expect(app.text("Couldn't read your unsaved template")).toBeVisible();
  await app.flip('storage', '');
  await app.tap('Retry');
  await expect.poll(() => studio.colorAt([540, 800])).toBe('#ff0');
});

test('collapsing the drawer keeps the Studio as it was', async ({ app, studio }) => {
  await studio.openBlank();
  await app.tap('Shape', 'Ellipse', 'Collapse drawer');
  await app.text('Continue').click();
  await expect.poll(() => studio.colorAt([540, 800])).toBe('#ff0');
  await expect(app.button('Undo')).toBeEnabled();
});
