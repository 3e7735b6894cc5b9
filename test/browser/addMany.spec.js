import { expect, test } from './quipsake';

const BOOK = [
  'Brunch quotes',
  '',
  '1. “We ride at dawn” — Sam, 3/5/23',
  '2. "Soup is a drink" - Ana',
  '3. "we ride at dawn" - sam',
  '4. Who moved my fork',
  '5. "Never again" - Jordan, 31/31/23',
].join('\r\n');
const CHAT = '[25/03/2024, 21:41] Sam: We ride at dawn\n[25/03/2024, 21:42] Ana: It is brunch';

const box = (app, name) => app.drawer.getByRole('checkbox', { name, exact: true });
const edit = (app, text) => app.row(text).getByRole('button').click();

async function pasteIntoCapture(app, text) {
  await app.open();
  await app.copy(text);
  await app.tap('Save quote', 'Paste');
}

test('a list is reviewed, corrected and added, and adding it again adds nothing', async ({
  app,
}) => {
  await app.open();
  await app.saveQuote('Soup is a drink', 'Ana');
  await app.copy(BOOK);
  await app.tap('Menu', 'Add many', 'Paste');

  await expect(app.rows).toHaveCount(6);
  await expect(app.row('Brunch quotes')).toContainText('Looks like a title');
  await expect(app.row('Soup is a drink')).toContainText('Already in this hall');
  await expect(app.row(/we ride/)).toContainText('Repeats a row above');
  await expect(app.row('Who moved my fork')).toContainText('Add who said it');
  await expect(app.row('Never again')).toContainText("“31/31/23” can't be read as a day");
  await expect(app.drawer.getByRole('checkbox', { checked: true })).toHaveCount(1);

  await expect(app.text('Dates like 3/5/23 are read month first, as on this phone.')).toBeVisible();
  await app.tap('Read day first');
  await edit(app, 'Who moved my fork');
  await app.field('Speaker').fill('Jordan');
  await app.tap('Done');
  await box(app, 'Never again').click();
  await app.tap('Add 3');
  await expect(app.text('Added 3 quotes')).toBeVisible();

  await app.page.reload();
  await app.tap('See all 4');
  await expect(app.row('We ride at dawn')).toContainText('May 3, 2023');
  await app.tap('Menu', 'Add many', 'Paste');
  await expect(app.button('Add 0')).toBeDisabled();
});

test('several messages open the review, and can be kept as one quote', async ({ app }) => {
  await pasteIntoCapture(app, CHAT);
  await app.tap('Keep as one quote');
  await edit(app, 'We ride at dawn');
  await app.tap('Split again', 'Done');
  await expect(app.rows).toHaveCount(2);
  await app.tap('Keep as one quote', 'Add 1');
  await expect(app.button('Menu')).toBeVisible();
  await expect(app.rows).toHaveText(
    /Sam & Ana.*Mar 25, 2024.*Sam: We ride at dawn\sAna: It is brunch/,
  );
});

test('one speaker can be given to every row that has none', async ({ app }) => {
  await app.open();
  await app.tap('Save quote', 'Cancel', 'Menu', 'Add many');
  await app.field('List').fill('- One\n- Two\n- Three');
  await box(app, 'One').click();
  await app.field('Speaker').fill('Dad');
  await app.text('Use this speaker for the rest').click();
  await app.tap('Done', 'Add 3');
  await expect(app.button('Menu')).toBeVisible();
  await expect(app.row('Dad')).toHaveCount(3);
});

test('the list outlasts a collapse and a detour, and asks before it is discarded', async ({
  app,
}) => {
  await pasteIntoCapture(app, CHAT);
  await box(app, 'It is brunch').click();
  const collapse = app.page.getByRole('button', { name: /^Collapse/ });
  await collapse.click();
  await app.tap('Save quote');
  await expect(app.field('Quote')).toHaveValue('');
  await collapse.click();
  await app.tap('Continue your list');
  await expect(box(app, 'We ride at dawn')).toBeChecked();
  await expect(box(app, 'It is brunch')).not.toBeChecked();

  await app.tap('Cancel', 'Discard');
  await expect(app.text('No quotes yet')).toBeVisible();
  await expect(app.button('Continue your list')).toBeHidden();
});

test('a quote being typed waits under the list', async ({ app }) => {
  await app.open();
  await app.copy(CHAT);
  await app.tap('Save quote');
  await app.field('Quote').fill('Half a thought');
  await app.tap('Paste', 'Add 2');
  await expect(app.field('Quote')).toHaveValue('Half a thought');
});

test('a failed write keeps the list for another try', async ({ app }) => {
  await pasteIntoCapture(app, CHAT);
  await app.flip('storage', 'fail-write');
  await app.tap('Add 2');
  await expect(app.drawer.getByRole('alert')).toContainText("Couldn't add them all");
  await app.flip('storage', '');
  await app.tap('Add 2');
  await expect(app.text('Added 2 quotes')).toBeVisible();
});

test('10,000 spreadsheet rows are drawn a few at a time and added with progress', async ({
  app,
}) => {
  const rows = Array.from({ length: 10_000 }, (_, at) => `Line ${at}\tSam\t2024-03-25`);
  await pasteIntoCapture(app, ['Quote\tWho\tDate', ...rows].join('\n'));
  await box(app, 'Line 1').click();
  expect(await app.rows.count()).toBeLessThan(50);
  const progress = app.page.waitForFunction(
    () => document.querySelector('[role=progressbar][aria-valuenow]') !== null,
  );
  await app.tap('Add 9,999');
  await progress;
  await expect(app.text('Added 9,999 quotes')).toBeVisible();
});
