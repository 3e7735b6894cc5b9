import { expect, test } from './quipsake';

test('acceptance 1: Save a quote', async ({ app, page }) => {
  await app.open({ chat: 'A' });
  await expect(app.text('No quotes yet, save the first one')).toBeVisible();
  await app.saveQuote('We ride at dawn', 'Sam');
  await expect(app.rows).toHaveText([/Sam.*We ride at dawn/]);

  await page.reload();
  await app.tap('See all 1');
  await expect(app.rows).toHaveText([/Sam.*We ride at dawn/]);
});

test('acceptance 3: Validation', async ({ app }) => {
  await app.open();
  await app.tap('Save quote');
  await expect(app.field('Quote')).toBeFocused();

  for (const [text, speaker, reason] of [
    ['', 'Sam', 'Add what was said'],
    ['a'.repeat(501), 'Sam', 'The quote is 1 character over the limit of 500'],
    ['Hi', ' ', 'Add who said it'],
  ]) {
    await app.fillQuote(text, speaker);
    await expect(app.button('Save')).toBeDisabled();
    await expect(app.text(reason)).toBeVisible();
  }

  await app.fillQuote('👨‍👩‍👧‍👦'.repeat(500), 'Sam');
  await expect(app.text('500 / 500')).toBeVisible();
  await expect(app.button('Save')).toBeEnabled();
});

test('acceptance 4: Contact suggestions', async ({ app, page }) => {
  await app.open({ contacts: '' });
  await app.tap('Save quote');
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await app.field('Speaker').click();
  await app.button('Allow', page).click();
  await page.keyboard.type('Jor');
  await app.tap('Jordan Lee');
  await expect(app.field('Speaker')).toHaveValue('Jordan Lee');
  await expect(page.getByRole('group', { name: 'Suggestions' })).toBeHidden();
});

test('acceptance 5: Contacts denied', async ({ app, page }) => {
  await app.open({ contacts: 'denied' });
  await app.tap('Save quote');
  await app.fillQuote('We ride at dawn', 'Jor');
  await expect(app.text('For name suggestions, allow Contacts in Settings')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Suggestions' })).toBeHidden();
  await app.tap('Open Settings');
  await app.button('Not Now', page).click();
  await app.tap('Save');
  await expect(app.rows).toHaveText([/Jor.*We ride at dawn/]);
});

test('contacts allowed in Settings are suggested in the form that is open', async ({
  app,
  page,
}) => {
  await app.open({ contacts: 'denied' });
  await app.tap('Save quote');
  await app.field('Speaker').fill('J');
  await app.tap('Open Settings');
  await app.button('Allow', page).click();
  await app.field('Speaker').fill('Jor');
  await expect(app.text('Jordan Lee')).toBeVisible();
  await expect(app.button('Open Settings')).toBeHidden();
});

test('a double tap saves once', async ({ app }) => {
  await app.open();
  await app.tap('Save quote');
  await app.fillQuote('We ride at dawn', 'Sam');
  await app.button('Save').evaluate((button) => [button.click(), button.click()]);
  await expect(app.text('Just saved')).toBeVisible();
  await expect(app.rows).toHaveCount(1);
});

test('a regular takes one tap, and a duplicate warns but saves', async ({ app }) => {
  await app.open();
  await app.saveQuote('We ride at dawn', 'Sam');
  await app.tap('Save quote');
  await app.field('Quote').fill(' We ride at dawn ');
  await app.tap('Sam');
  await expect(app.text('You already saved this')).toBeVisible();
  await app.tap('Save');
  await expect(app.rows).toHaveCount(2);
});

test('the date can be any past day, and no future one', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date(2025, 5, 10, 12));
  await app.open();
  await app.tap('Save quote', 'Date: Today');
  await expect(app.button('June 11, 2025')).toBeDisabled();
  await expect(app.button('Next month')).toBeDisabled();
  await app.tap('Yesterday', 'Date: Yesterday', 'June 2025', 'Previous years', '2012');
  await app.tap('March 2012', 'Previous month', 'February 29, 2012');
  await app.fillQuote('Leap', 'Ana');
  await app.tap('Save');
  await expect(app.rows).toHaveText([/Feb 29, 2012/]);
});

test('Cancel asks only when something was entered', async ({ app }) => {
  await app.open();
  await app.tap('Save quote', 'Cancel', 'Save quote');
  await app.field('Quote').fill('Half a thought');
  await app.tap('Cancel', 'Keep editing');
  await expect(app.field('Quote')).toHaveValue('Half a thought');
  await app.tap('Cancel', 'Discard', 'Save quote');
  await expect(app.field('Quote')).toHaveValue('');
});

test('a draft outlasts a collapse, a detour and a restart, in its own chat only', async ({
  app,
  page,
}) => {
  await app.store([{ text: 'An old one' }]);
  await app.open();
  await app.tap('Save quote');
  await app.fillQuote('Half a thought', 'Ana');
  await app.tap('Collapse drawer', /An old one/, 'Collapse drawer', 'Continue your quote');
  await expect(app.field('Quote')).toHaveValue('Half a thought');

  await app.flip('chat', 'family');
  await app.tap('Save quote');
  await expect(app.field('Quote')).toHaveValue('');
  await expect(page.getByText(/An old one|Half a thought/)).toHaveCount(0);

  await app.open();
  await app.tap('Continue your quote');
  await expect(app.field('Speaker')).toHaveValue('Ana');
  await app.tap('Clear');
  await expect(app.field('Quote')).toHaveValue('');
  await app.tap('Collapse drawer');
  await expect(app.button(/Continue/)).toBeHidden();
});
