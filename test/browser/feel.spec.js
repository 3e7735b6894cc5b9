import { expect, test } from './quipsake';
import { MOST_TEMPLATES, storedTemplates, USUAL_QUOTES } from './scenes/samples';
import { stillness } from './stillness';

test.use({ hasTouch: true });
test.beforeEach(({ app }) => app.store(USUAL_QUOTES));

for (const [overlay, taps, count] of [
  ['dialog', [/We ride/, 'Delete'], 2],
  ['sheet', ['Expand drawer', 'Menu'], 5],
]) {
  test(`a ${overlay} takes the focus, and nothing behind it can be reached`, async ({
    app,
    page,
  }) => {
    await app.open();
    await app.tap(...taps);
    await expect(app.dialog).toBeFocused();
    await stillness(app);

    const reached = new Set();
    for (let presses = 0; presses < 16; presses += 1) {
      await page.keyboard.press('Tab');
      // The drawer's handle belongs to the host.
      await expect(app.drawer.locator(':focus:not([role=dialog] *, .grabber)')).toHaveCount(0);
      for (const text of await app.dialog.locator('[role=button]:focus').allInnerTexts())
        reached.add(text);
    }
    expect(reached.size).toBe(count);
  });
}

test('a dialog that asks for a name is ready to type in', async ({ app }) => {
  await app.open();
  await app.tap('Expand drawer', 'Menu', 'Halls', 'New hall');
  await expect(app.field('Hall name')).toBeFocused();
});

/** In how many different places or opacities the last match of a selector is painted, from `act` until all is still. */
async function posesOf(app, selector, act) {
  await stillness(app);
  const poses = await app.drawer.evaluateHandle((drawer, watched) => {
    const seen = new Set();
    (function look() {
      const element = [...drawer.querySelectorAll(watched)].at(-1);
      if (element?.checkVisibility({ visibilityProperty: true })) {
        seen.add(`${element.getBoundingClientRect().top} ${getComputedStyle(element).opacity}`);
      }
      requestAnimationFrame(look);
    })();
    return seen;
  }, selector);
  await act();
  await app.drawer.locator(selector).last().waitFor();
  await stillness(app);
  return poses.evaluate(({ size }) => size);
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  const moves = reducedMotion !== 'reduce';
  test(`a reaction and a toast ${moves ? 'move' : 'keep still under Reduce Motion'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open();
    await app.tap(/We ride/);
    for (const [selector, name] of [
      ['[aria-label^="😮"] [dir]:first-child', '😮 0'],
      ['[role=status]', 'Copy citation'],
    ]) {
      const poses = await posesOf(app, selector, () => app.button(name).tap());
      if (moves) expect(poses, name).toBeGreaterThan(1);
      else expect(poses, name).toBe(1);
    }
  });
}

test('a control dims while it is pressed', async ({ app, page }) => {
  await app.open();
  await app.button('Save quote').hover();
  await page.mouse.down();
  await expect(app.button('Save quote')).toHaveCSS('opacity', '0.6');
});

for (const host of ['', 'android']) {
  test(`a hall never looks empty while it opens ${host ? 'on Android' : 'in the drawer'}`, async ({
    app,
    page,
  }) => {
    await page.addInitScript(() => {
      window.shown = '';
      const changes = new MutationObserver(
        () => (window.shown += document.querySelector('main')?.textContent),
      );
      changes.observe(document, { subtree: true, childList: true });
    });
    await app.store(USUAL_QUOTES, 'first-hall');
    await app.open({ host });
    await expect(app.text('We ride at dawn')).toBeVisible();
    const shown = await page.evaluate(() => window.shown);
    expect(shown).toContain('We ride at dawn');
    expect(shown).not.toMatch(/No quotes|Up for grabs/);
  });
}

for (const [width, height, keyboard] of [
  [320, 568, 260],
  [844, 390, 160],
]) {
  test(`at ${width}×${height} a search shows its result above the keyboard`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open({ keyboard });
    await app.tap(/^See all/);
    await app.field('Search quotes').fill('soup');
    await expect(app.text('just a drink')).toBeInViewport({ ratio: 1 });
    await expect(app.field('Search quotes')).toBeFocused();

    await app.field('Search quotes').fill('kayak');
    await stillness(app);
    await expect(app.text('No quotes match')).toBeInViewport({ ratio: 1 });
    await app.tap('Show all');
    await expect(app.row('We ride at dawn')).toBeVisible();
    await expect(app.button('Menu')).toBeVisible();
  });
}

test('at 200 templates New template is in sight, and leads to where room is made', async ({
  app,
}) => {
  await app.storeRecords(storedTemplates(MOST_TEMPLATES));
  await app.open();
  await app.tap(/We ride/, 'Make card');
  await expect(app.button('New template')).toBeInViewport({ ratio: 1 });
  await app.tap('New template', 'Manage templates', 'Sunset 1', 'Delete', 'Delete');
  await expect(app.button('Sunset 1')).toBeHidden();
  await app.tap('New template');
  await expect(app.drawer.getByRole('img', { name: 'Card canvas' })).toBeVisible();
});
