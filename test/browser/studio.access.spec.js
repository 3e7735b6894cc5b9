import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './studio';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing in the Studio's ${colorScheme} panels`, async ({ app, studio, page }) => {
    await page.emulateMedia({ colorScheme });
    await studio.openBlank();
    await studio.pick(await studio.makeImage(['#0f0']));
    const tours = [
      ['Erase'],
      ['Layers'],
      ['Text', 'Custom'],
      [/^Font/],
      ['Color'],
      ['Arrange'],
      ['Shape', 'Line', 'Fill', 'Custom color'],
    ];
    for (const taps of tours) {
      await app.tap(...taps);
      if (taps.includes('Fill')) await studio.choose('Gradient');
      await expect(async () => {
        const { violations } = await new AxeBuilder({ page }).include('main').analyze();
        expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
      }).toPass({ timeout: 10_000 });
    }
  });
}

for (const [width, height, keyboard] of [
  [320, 568, 260],
  [568, 320, 160],
  [390, 844, 336],
]) {
  test(`at ${width}×${height} and 200% text, a field and the card clear the keyboard`, async ({
    app,
    studio,
    page,
  }) => {
    await studio.openBlank({ keyboard, textScale: 2 });
    await page.setViewportSize({ width, height });
    for (const [field, ...taps] of [
      ['From top', 'Arrange'],
      ['Hex color', 'Color', 'Custom color'],
    ]) {
      await app.tap(...taps);
      await app.field(field).click();
      await studio.caughtUp();
      await expect(app.field(field)).toBeInViewport({ ratio: 1 });
      const box = await app.field(field).boundingBox();
      expect(box.y + box.height).toBeLessThanOrEqual(height - keyboard);
      expect((await studio.canvas.boundingBox()).height).toBeGreaterThan(80);
      await page.keyboard.press('Enter');
      await expect(page.locator('.keys')).toHaveCount(0);
    }
  });
}
