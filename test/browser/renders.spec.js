import { expect, test } from './quipsake';
import { watchRenders } from './renders';

test('a reaction renders no row but its own', async ({ app, page }) => {
  await page.addInitScript(watchRenders);
  await app.store([{ text: 'Oldest' }, { text: 'Middle' }, { text: 'Newest' }]);
  await app.open();
  await app.tap('See all 3');
  await app.row('Newest').getByRole('button', { name: '🔥' }).hover();
  await expect(app.rows).toHaveCount(3);

  await page.evaluate(() => window.renderedRows.clear());
  await app.react('Newest', '🔥');
  await expect.poll(() => page.evaluate(() => localStorage['hall/brunch/record'])).toContain('🔥');
  await expect(app.button('🔥 1')).toBeVisible();
  expect(await page.evaluate(() => [...window.renderedRows])).toEqual(['Newest']);
});
