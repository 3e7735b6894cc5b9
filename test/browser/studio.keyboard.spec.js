import { expect, test } from './studio';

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
