import { expect, test } from './quipsake';

test('a failed read offers Retry and never says the hall is empty', async ({ app }) => {
  await app.store([{ text: 'Still here' }]);
  await app.open({ storage: 'fail-read' });
  await expect(app.text("Couldn't open this hall")).toBeVisible();
  await app.tap('Retry', 'Expand drawer');
  await expect(app.text("Couldn't open this hall")).toBeVisible();
  await expect(app.drawer.getByText('No quotes yet')).toHaveCount(0);

  await app.flip('storage', '');
  await app.tap('Retry');
  await expect(app.rows).toHaveText([/Still here/]);
});

test('a failed write keeps the form and its text', async ({ app }) => {
  await app.open({ storage: 'fail-write' });
  await app.tap('Save quote');
  await app.fillQuote('We ride at dawn', 'Sam');
  await app.tap('Save');
  await expect(app.drawer.getByRole('alert')).toContainText("Couldn't save the quote");
  await expect(app.field('Quote')).toHaveValue('We ride at dawn');

  await app.flip('storage', '');
  await app.tap('Save');
  await expect(app.rows).toHaveText([/We ride at dawn/]);
});

test('a failed reaction rolls back and says so', async ({ app }) => {
  await app.store([{ text: 'Hi' }]);
  await app.open({ storage: 'fail-write' });
  await app.tap('See all 1', '🔥 0');
  await expect(app.text("Couldn't save your reaction")).toBeVisible();
  await expect(app.button('🔥 0')).toBeVisible();
});

test('a damaged quote is reported while the rest open', async ({ app }) => {
  await app.store([{ text: 42 }, { text: 'Whole' }]);
  await app.open();
  await app.tap('See all 1');
  await expect(app.text("1 damaged record couldn't be opened")).toBeVisible();
  await expect(app.rows).toHaveText([/Whole/]);
});
