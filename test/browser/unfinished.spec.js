import { expect, test } from './quipsake';

async function leaveAnEdit(app) {
  await app.store([{ text: 'Hi' }]);
  await app.open();
  await app.text('Hi').click();
  await app.tap('Edit');
  await app.field('Quote').fill('Hi there');
  await app.tap('Collapse drawer');
}

test('"Continue your edit" opens the edit, not a form opened since', async ({ app }) => {
  await leaveAnEdit(app);
  await app.tap('Save quote', 'Collapse drawer', 'Continue your edit');
  await expect(app.field('Quote')).toHaveValue('Hi there');
});

test('of several unfinished things, Continue offers the one just left', async ({ app }) => {
  await leaveAnEdit(app);
  await app.tap('See all 1', 'Menu', 'Add many');
  await app.field('List').fill('"Bye" - Sam');
  await app.tap('Collapse drawer', 'Continue your list');
  await expect(app.field('List')).toHaveValue('"Bye" - Sam');
});

test('a draft that could not be read at first fills the form on Retry', async ({ app, page }) => {
  await app.open();
  await app.tap('Save quote');
  await app.field('Quote').fill('We ride at');
  await page.waitForFunction(() => localStorage.getItem('hall/brunch/drafts'));
  await app.open({ storage: 'fail-read' });
  await app.tap('Save quote');
  await app.flip('storage', '');
  await app.tap('Retry');
  await expect(app.field('Quote')).toHaveValue('We ride at');

  await app.tap('Clear', 'Cancel');
  await expect(app.button('Menu')).toBeVisible();
  await expect(app.button('Continue your quote')).toBeHidden();
});

test("a list's text comes back in its own chat, until it is added", async ({ app }) => {
  await app.store([{ text: 'Hi' }], 'family');
  await app.open();
  await app.tap('Expand drawer', 'Menu', 'Add many');
  await app.field('List').fill('"Bye" - Sam');
  async function visitOtherChat() {
    await app.flip('chat', 'family');
    await expect(app.text('Hi')).toBeVisible();
    await expect(app.button('Continue your list')).toBeHidden();
    await app.flip('chat', 'brunch');
  }

  await visitOtherChat();
  await app.tap('Continue your list', 'Review', 'Add 1');
  await expect(app.text('Added 1 quote')).toBeVisible();
  await visitOtherChat();
  await expect(app.text('Bye')).toBeVisible();
  await expect(app.button('Continue your list')).toBeHidden();
});

test('a form left open past midnight knows the new day', async ({ app, page }) => {
  await page.clock.install({ time: new Date(2024, 2, 5, 23, 30) });
  await app.open();
  await app.tap('Save quote');
  await app.fillQuote('Hi', 'Sam');
  await page.clock.fastForward('01:00:00');
  await expect(app.button('Date: Today')).toBeVisible();
  await app.tap('Save');
  await expect(app.rows).toHaveText([/Mar 6, 2024/]);
});
