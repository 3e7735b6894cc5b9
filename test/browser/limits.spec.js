import { truncateSync, writeFileSync } from 'node:fs';

import { expect, test } from './studio';

test('a hall takes its 10,000th quote, and keeps the next in the form', async ({ app }) => {
  await app.store(Array.from({ length: 9_999 }, (_, at) => ({ text: `Line ${at}` })));
  await app.open();
  await app.saveQuote('The last', 'Sam');
  await app.tap('Save quote');
  await app.fillQuote('One more', 'Sam');
  await app.tap('Save');
  await expect(app.text('A hall holds up to 10,000 quotes')).toBeVisible();
  await expect(app.field('Quote')).toHaveValue('One more');
  await app.tap('Collapse drawer');
  await expect(app.button('See all 10,000')).toBeVisible();
});

test('a quote takes 8,000 letters and marks, and a name 60 characters', async ({ app }) => {
  const piledUp = (units) => 'a'.padEnd(units, '\u0301');
  await app.open();
  await app.tap('Save quote');
  for (const [text, speaker, reason] of [
    [piledUp(8_001), 'Sam', 'the limit is 8,000 letters and marks'],
    ['Hi', 'n'.repeat(61), '1 character over the limit of 60'],
  ]) {
    await app.fillQuote(text, speaker);
    await expect(app.text(reason)).toBeVisible();
    await expect(app.button('Save')).toBeDisabled();
  }
  await app.fillQuote(piledUp(8_000), 'n'.repeat(60));
  await app.tap('Save', 'Make card', 'Editorial', 'Send');
  await expect(app.page.getByRole('img', { name: 'Card attachment' })).toBeVisible();
});

test('Add many takes 1 MB of text, and no more', async ({ app }) => {
  const list = `"${'a'.repeat(391)}" - Sam\n`.repeat(2_500);
  await app.open();
  await app.copy(`${list}a`);
  await app.tap('Expand drawer', 'Menu', 'Add many', 'Paste');
  await expect(app.text('over the limit of 1 MB')).toBeVisible();
  await app.copy(list);
  await app.tap('Paste');
  await expect(app.button('Add 1')).toBeEnabled();
});

test('a template takes 60 layers, and no more', async ({ app, studio, page }) => {
  await studio.openBlank();
  await app.tap('Shape', 'Line');
  await studio.expectLayer(-1).toMatchObject({ shapeType: 'line' });
  await page.evaluate(() => {
    const draft = JSON.parse(localStorage.getItem('studio-draft'));
    const { layers } = draft.value;
    while (layers.length < 59)
      layers.push({ ...layers[3], id: `${layers.length}`, z: layers.length });
    localStorage.setItem('studio-draft', JSON.stringify(draft));
  });
  await page.reload();
  await app.tap('Continue your template', 'Shape', 'Line', 'Duplicate');
  await expect(app.text('up to 60 layers')).toBeVisible();
  await studio.save('Full');
  await expect(app.button('Full')).toBeVisible();
  expect((await studio.templates())[0].layers).toHaveLength(60);
});

test('a photo of exactly 40 MB is taken', async ({ studio }) => {
  await studio.openBlank();
  await studio.pick(Buffer.concat([await studio.makeImage(['#0f0'])], 40_000_000));
  await studio.expectLayer(1).toMatchObject({ kind: 'image' });
});

test('a file of 500 MB is looked into, and a larger one refused', async ({ app, page }) => {
  await app.open();
  await app.tap('Expand drawer', 'Menu', 'Settings', 'Restore from a file');
  for (const [bytes, reason] of [
    [500_000_001, 'up to 500 MB'],
    [500_000_000, "isn't a Quipsake backup"],
  ]) {
    // Sparse, so it takes no room.
    const path = test.info().outputPath(`${bytes}.zip`);
    writeFileSync(path, '');
    truncateSync(path, bytes);
    const chooser = page.waitForEvent('filechooser');
    await app.tap('Choose a file');
    await (await chooser).setFiles(path);
    await expect(app.text(reason)).toBeVisible();
  }
});
