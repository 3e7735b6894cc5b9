import { expect, test } from './quipsake';

const expectOrder = (app, ...texts) =>
  expect.poll(() => app.rowTexts()).toEqual(texts.map((text) => expect.stringContaining(text)));

async function swipeOpen(app, text) {
  await app.row(text).getByText(text).hover();
  const { y } = await app.row(text).getByText(text).boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(20, y + 10, { steps: 10 });
  await expect(app.button('Delete')).toBeVisible();
  await app.page.mouse.up();
}

/** Runs in the page. Scroll events come with frames, so a busy phone delays both. */
function delayFrames(milliseconds) {
  const requestFrame = requestAnimationFrame;
  window.requestAnimationFrame = (draw) => setTimeout(() => requestFrame(draw), milliseconds);
  const delayScroll = (event) => {
    if (!event.isTrusted) return;
    event.stopImmediatePropagation();
    setTimeout(() => event.target.dispatchEvent(new Event('scroll')), milliseconds);
  };
  window.addEventListener('scroll', delayScroll, true);
}

test('acceptance 2: Per-conversation scope', async ({ app }) => {
  await app.open({ chat: 'A' });
  await app.saveQuote('We ride at dawn', 'Sam');
  await app.open({ chat: 'B' });
  await app.tap('Expand drawer');
  await expect(app.text('No quotes yet, save the first one')).toBeVisible();
  await expect(app.rows).toHaveCount(0);
});

test('acceptance 6: Ranking', async ({ app, page }) => {
  await app.open();
  await app.saveQuote('Quote Y', 'Ana');
  await app.react('Quote Y', '😂', '🔥');
  await app.saveQuote('Quote X', 'Sam');
  await expectOrder(app, 'Quote Y', 'Quote X');
  await page.getByRole('radio', { name: 'New' }).click();
  await expectOrder(app, 'Quote X', 'Quote Y');

  await page.getByRole('radio', { name: 'Top' }).click();
  await app.react('Quote X', '😂', '🔥', '💯');
  await expectOrder(app, 'Quote X', 'Quote Y');
});

test('acceptance 7: Reaction toggle', async ({ app }) => {
  await app.store([{ text: 'Hi' }]);
  await app.open();
  await app.tap(/Hi/, '🔥 0');
  await expect(app.button('🔥 1')).toHaveAttribute('aria-pressed', 'true');
  await app.tap('🔥 1');
  await expect(app.button('🔥 0')).toHaveAttribute('aria-pressed', 'false');
});

for (const timezoneId of ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('acceptance 8: Copy citation', async ({ app, page }) => {
      await page.clock.setSystemTime(new Date('2024-03-20T12:00Z'));
      await app.open();
      await app.tap('Save quote');
      await app.fillQuote('Hi', 'Ana');
      await app.tap('Date: Today', 'March 5, 2024', 'Save');
      await app.openQuote('Hi');
      await app.tap('Copy citation');
      await expect(app.text('Copied')).toBeVisible();
      expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
        '"Hi" — Ana, Mar 5, 2024',
      );
    });
  });
}

test('the Compact Hall shows the top three, ties to the newest', async ({ app }) => {
  await app.store([
    { text: 'Best', emoji: ['🔥', '😂'] },
    { text: 'Oldest' },
    { text: 'Older' },
    { text: 'Newest' },
  ]);
  await app.open();
  await expect(app.button(/Sam/)).toHaveText([/1Best.*😂🔥/, /2Newest/, /3Older/]);
});

test('the Hall scrolls to a new quote that ranks far down, even when frames are late', async ({
  app,
  page,
}) => {
  await app.store(
    Array.from({ length: 600 }, (_, index) => ({
      text: `Line ${index}`,
      emoji: index % 4 ? ['🔥'] : [],
    })),
  );
  await app.open();
  await app.tap('See all 600', 'Sam · 600');
  await page.evaluate(delayFrames, 300);
  await app.saveQuote('Fresh', 'Ana');
  // The rows above are measured last, and are shorter than the list guessed.
  await expect(app.rows.getByText('Line 2', { exact: true })).toBeAttached();
  await expect(app.row('Fresh')).toBeInViewport({ ratio: 0.9 });
});

test('a swipe offers Edit and Delete', async ({ app }) => {
  await app.store([{ text: 'We ride at dusk', emoji: ['🔥'] }]);
  await app.open();
  await app.tap('See all 1');
  await swipeOpen(app, 'at dusk');
  await app.tap('Edit');
  await app.field('Quote').fill('We ride at dawn');
  await app.tap('Save');
  await expect(app.button('🔥 1', app.row('at dawn'))).toBeVisible();

  await expect(app.button('Delete')).toBeHidden();
  await swipeOpen(app, 'at dawn');
  await app.tap('Delete');
  await app.button('Delete', app.dialog).click();
  await expect(app.text('No quotes yet')).toBeVisible();
});

test('deleting from Quote Detail confirms, and returns to the Hall', async ({ app }) => {
  await app.store([{ text: 'Keep me' }, { text: 'Drop me' }]);
  await app.open();
  await app.tap(/Drop me/, 'Delete', 'Cancel', 'Delete');
  await app.button('Delete', app.dialog).click();
  await expect(app.rows).toHaveText([/Keep me/]);
});

test('settings choose the citation style and the default sort, and are kept', async ({
  app,
  page,
}) => {
  await app.store([{ text: 'Hi', speakerName: 'Ana', emoji: ['🔥'] }, { text: 'Newer' }]);
  await app.open();
  await app.tap('See all 2', 'Menu', 'Settings');
  await page.getByRole('radio', { name: /^Quotes/ }).click();
  await page.getByRole('radio', { name: 'New', exact: true }).click();
  await app.tap('Back');
  await expectOrder(app, 'Newer', 'Hi');

  await page.reload();
  await app.tap(/Hi/, 'Copy citation');
  await expect(app.text('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Ana: "Hi" (Mar 5, 2024)');
});

test('search, speaker chips and Shuffle arrive with the fifth quote', async ({ app }) => {
  await app.store([
    { text: 'Soup is a drink with a résumé', speakerName: 'Ana' },
    { text: 'That’s a problem for Tuesday me' },
    { text: 'We ride at dawn', speakerName: 'sam' },
    { text: 'Brunch is a verb', speakerName: 'Ana' },
  ]);
  await app.open();
  await app.tap('See all 4');
  await expect(app.rows).toHaveCount(4);
  await expect(app.field('Search quotes').or(app.button('Shuffle'))).toHaveCount(0);
  await app.saveQuote('The fifth', 'Jordan');

  await app.field('Search quotes').fill('RESUME');
  await expect(app.rows).toHaveText([/Soup/]);
  await expect(app.rows.getByText('résumé', { exact: true })).toHaveCSS(
    'background-color',
    /249, 115, 22/,
  );
  await app.tap('Sam · 2');
  await expect(app.text('No quotes match')).toBeVisible();
  await app.tap('Clear search');
  await expectOrder(app, 'We ride', 'Tuesday');

  await app.field('Search quotes').fill("that's");
  await app.tap('Shuffle');
  await expect(app.button('Copy citation')).toBeVisible();
  await expect(app.text('That’s a problem for Tuesday me')).toBeVisible();
});
