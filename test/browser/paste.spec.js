import { expect, test } from './quipsake';

const MESSAGE = '[25/03/2024, 21:41:09] Sam: We ride at dawn';

async function expectForm(app, text, speaker, date) {
  await expect(app.field('Quote')).toHaveValue(text);
  await expect(app.field('Speaker')).toHaveValue(speaker);
  await expect(app.drawer.getByRole('button', { name: /^Date/ })).toContainText(date);
}

test('a copied message is saved in three taps, and its citation pastes back', async ({ app }) => {
  await app.open();
  await app.copy(MESSAGE);
  await app.tap('Save quote', 'Paste', 'Save');
  await expect(app.row('We ride at dawn')).toContainText(/Sam.*Mar 25, 2024/);

  await app.openQuote('We ride at dawn');
  await app.tap('Copy citation', 'Back', 'Save quote', 'Paste');
  await expectForm(app, 'We ride at dawn', 'Sam', 'Mar 25, 2024');
});

test('the form says what one change filled in, and one tap restores the text', async ({ app }) => {
  await app.open();
  await app.tap('Save quote');
  await app.field('Quote').fill(MESSAGE);
  await expect(app.text('Filled in the quote by Sam from Mar 25, 2024.')).toBeVisible();
  await app.tap('Keep as pasted');
  await expectForm(app, MESSAGE, '', 'Today');
  await expect(app.button('Keep as pasted')).toBeHidden();
});

test('ordinary and typed text stay whole, and a paste loses nothing typed', async ({ app }) => {
  await app.open();
  await app.copy('Hot take: soup is a drink');
  await app.tap('Save quote');
  await app.field('Quote').pressSequentially('"Hi" - Ana');
  await app.tap('Paste');
  await expectForm(app, '"Hi" - Ana\nHot take: soup is a drink', '', 'Today');
});

test('a paste replaces what an earlier one filled in, never what the user set', async ({ app }) => {
  await app.open();
  await app.copy('"Hi" - Ana, 2020-01-02');
  await app.tap('Save quote', 'Paste');
  await expectForm(app, 'Hi', 'Ana', 'Jan 2, 2020');
  await app.copy(MESSAGE);
  await app.tap('Paste');
  await expectForm(app, 'We ride at dawn', 'Sam', 'Mar 25, 2024');

  await app.field('Speaker').fill('Samwise');
  await app.drawer.getByRole('button', { name: /^Date/ }).click();
  await app.tap('Yesterday');
  await app.copy('"Hi" - Ana, 2020-01-02');
  await app.tap('Paste');
  await expectForm(app, 'Hi', 'Samwise', 'Yesterday');
  await app.tap('Keep as pasted');
  await expectForm(app, '"Hi" - Ana, 2020-01-02', 'Samwise', 'Yesterday');
});

test('an empty clipboard and one past the limit get a message and change nothing', async ({
  app,
}) => {
  await app.open();
  await app.copy(' ');
  await app.tap('Save quote', 'Paste');
  await expect(app.text('Nothing to paste')).toBeVisible();
  await app.copy('a'.repeat(1_000_001));
  await app.tap('Paste');
  await expect(app.text('over the limit of 1 MB')).toBeVisible();
  await expectForm(app, '', '', 'Today');
});

test('a shared message fills the form', async ({ app, page }) => {
  await app.open({ host: 'android' });
  await page.getByRole('button', { name: 'Open chat' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await page.getByRole('button', { name: 'Send message' }).click();
  await page.getByRole('button', { name: MESSAGE }).click();
  await expectForm(app, 'We ride at dawn', 'Sam', 'Mar 25, 2024');
  await app.tap('Keep as pasted');
  await expectForm(app, MESSAGE, '', 'Today');
});

test.describe('on a British phone', () => {
  test.use({ locale: 'en-GB' });

  test('3/5 is the third of May, and the form says so', async ({ app }) => {
    await app.open();
    await app.copy('[3/5/23, 21:41] Sam: Hi');
    await app.tap('Save quote', 'Paste');
    await expect(app.text('from May 3, 2023, read day first')).toBeVisible();
  });
});
