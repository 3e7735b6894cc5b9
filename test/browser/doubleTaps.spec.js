import { expect, test } from './quipsake';

/** With the page's clock stopped, the two taps count as a double however slow the machine is. */
async function doubleTap(page, control, broughtUp) {
  await control.click({ trial: true });
  await page.clock.pauseAt(Date.now() + 60_000);
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.clock.runFor(60);
    await page.mouse.up({ clickCount });
    await page.clock.runFor(120);
    await expect(broughtUp).toBeVisible();
  }
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Delete does not answer its own question', async ({ app, page }) => {
  await app.store([{ text: 'Hi' }]);
  await app.open();
  await app.text('Hi').click();
  await app.button('Delete').hover();
  const row = await app.button('Delete').boundingBox();
  await app.tap('Delete');
  const answer = await app.button('Delete', app.dialog).boundingBox();
  await app.tap('Cancel');
  // A phone of the height at which the one comes up under the other.
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + 2 * Math.round(row.y - answer.y) });

  await doubleTap(page, app.button('Delete'), app.dialog);
  await app.tap('Cancel', 'Back');
  await expect(app.rows).toHaveText([/Hi/]);
});

test('a double tap on Review does not add the list unseen', async ({ app, page }) => {
  await app.open();
  await app.tap('Expand drawer', 'Menu', 'Add many');
  await app.field('List').fill('"Hi" - Sam');
  await doubleTap(page, app.button('Review'), app.button('Add 1'));
  await app.tap('Add 1');
  await expect(app.text('Added 1 quote')).toBeVisible();
});

test('a double tap on Back leaves one screen', async ({ app, page }) => {
  await app.open();
  await app.tap('Expand drawer', 'Menu', 'Settings', 'Restore from a file');
  await doubleTap(page, app.button('Back'), app.button('Restore from a file'));
  await app.tap('Back');
  await expect(app.button('Menu')).toBeVisible();
});

test('a press that is under way when the screen changes still counts', async ({ app, page }) => {
  await app.store(
    ['One', 'Two', 'Three', 'Four', 'Five'].map((text) => ({ text })),
    'family',
  );
  await app.open({ chat: 'family' });
  await app.tap('See all 5');
  await app.button('Menu').hover();
  await page.mouse.down();
  await app.field('Search quotes').fill('kayak');
  await page.mouse.up();
  await expect(app.button('Settings')).toBeVisible();
});
