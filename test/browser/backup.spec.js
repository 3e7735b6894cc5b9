import { readFileSync } from 'node:fs';

import { attachment, cardImage } from './cardImage';
import { expect, test } from './quipsake';

const FORMAT_1 = readFileSync('test/storage/backup/format-1.zip');

async function openRestore(app, switches) {
  await app.open(switches);
  await app.tap('Expand drawer', 'Menu', 'Settings', 'Restore from a file');
}

async function saveBackup(app) {
  const downloading = app.page.waitForEvent('download');
  await app.tap('Save backup');
  const download = await downloading;
  await expect(app.text(download.suggestedFilename())).toBeVisible();
  return readFileSync(await download.path());
}

async function wipe(page) {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}

/** Leaves a restore waiting for the first hall's quotes. */
async function beginRestore(app) {
  await openRestore(app);
  await app.chooseBackup(FORMAT_1);
  await app.button('Restore').waitFor();
  await app.stallReading(5);
  await app.tap('Restore');
  await expect(app.drawer.getByRole('progressbar', { name: 'Restoring' })).toBeVisible();
}

const tally = (app) => app.drawer.getByRole('listitem');
const quotesStyle = (app) => app.drawer.getByRole('radio', { name: /^Quotes/ });

test('backup, wipe and restore brings back quotes, reactions and settings', async ({
  app,
  page,
}) => {
  await app.open();
  await app.saveQuote('We ride at dawn', 'Sam');
  await app.react('We ride at dawn', '🔥');
  await app.tap('Menu', 'Settings');
  await quotesStyle(app).click();
  await app.tap('Back up to a file');
  await expect(tally(app)).toHaveText([/1 hall/, /1 quote/, /Settings/]);
  const backup = await saveBackup(app);

  await wipe(page);
  await openRestore(app);
  await app.chooseBackup(backup);
  await expect(tally(app)).toHaveText([/1 hall1 new/, /1 quote1 new/, /SettingsNew/]);
  await app.tap('Restore');
  await expect(app.text('Restored')).toBeVisible();
  await app.tap('Back');
  await expect(quotesStyle(app)).toBeChecked();
  await app.tap('Back');
  await expect(app.row('We ride at dawn').getByRole('button', { name: '🔥' })).toContainText('1');
});

test('backup, wipe and restore gives the very same photo card', async ({ app, page }) => {
  async function restoreAndSend(backup) {
    await openRestore(app, { chat: 'old-phone-chat' });
    await app.chooseBackup(backup);
    await expect(tally(app).nth(3)).toHaveText(/1 photo1 new/);
    await app.tap('Restore', 'See halls', 'Back');
    await app.openQuote('We ride at dawn');
    await app.tap('Make card', 'Sunset', 'Send');
    return attachment(page).evaluate(async ({ src }) => {
      const digest = await crypto.subtle.digest('SHA-256', await (await fetch(src)).arrayBuffer());
      return [...new Uint8Array(digest)];
    });
  }

  const before = await restoreAndSend(FORMAT_1);
  await app.tap('Expand drawer', 'Menu', 'Settings', 'Back up to a file');
  const backup = await saveBackup(app);
  await wipe(page);
  expect(await restoreAndSend(backup)).toEqual(before);
  const photoPink = [194, 24, 91];
  expect(await cardImage(attachment(page)).shareOf(photoPink, [0, 0, 60, 60])).toBe(1);
});

test("on a new phone, a restored hall's quotes can be brought into the chat", async ({ app }) => {
  await openRestore(app);
  await app.chooseBackup(FORMAT_1);
  await app.tap(
    'Restore',
    'See halls',
    'More for Brunch club',
    'Bring its quotes here',
    'Bring over',
  );
  await expect(app.text('Added 2 quotes')).toBeVisible();
  await app.tap('Back');
  await expect(app.rows).toHaveCount(2);

  await openRestore(app);
  await app.chooseBackup(FORMAT_1);
  await expect(app.text('Nothing to restore')).toBeVisible();
});

test('a foreign or damaged file gets its cause, and changes nothing', async ({ app, page }) => {
  await openRestore(app);
  await app.chooseBackup(Buffer.from('A shopping list: soup, bread, a sandwich'));
  await expect(app.drawer.getByRole('alert')).toContainText("isn't a Quipsake backup");
  await app.chooseBackup(FORMAT_1.subarray(0, -100));
  await expect(app.drawer.getByRole('alert')).toContainText('its end is missing');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('a restore that cannot write says so, and can be tried again', async ({ app }) => {
  await openRestore(app, { storage: 'fail-write' });
  await app.chooseBackup(FORMAT_1);
  await app.tap('Restore');
  await expect(app.drawer.getByRole('alert')).toContainText("Couldn't finish restoring");
  await app.flip('storage', '');
  await app.tap('Restore');
  await expect(app.text('Restored')).toBeVisible();
});

test('a backup says what it had to leave out', async ({ app, page }) => {
  await app.open();
  await app.saveQuote('We ride at dawn', 'Sam');
  await page.evaluate(() => localStorage.setItem('template/torn', '{'));
  await app.tap('Menu', 'Settings', 'Back up to a file', 'Save backup');
  await expect(app.text('had to leave out 1 damaged record')).toBeVisible();
});

test('a restore carries on while the drawer is collapsed', async ({ app }) => {
  await beginRestore(app);
  await app.tap('Collapse drawer');
  await app.resumeReading();
  await app.tap('Expand drawer');
  await expect(app.text('Restored')).toBeVisible();
});

async function expectToFinish(app) {
  await app.tap('Restore from a file');
  await app.chooseBackup(FORMAT_1);
  await expect(tally(app).nth(1)).toHaveText(/3 quotes1 new/);
  await app.tap('Restore');
  await expect(app.text('Restored')).toBeVisible();
}

test('leaving the screen stops a restore, and another finishes it', async ({ app }) => {
  await beginRestore(app);
  await app.tap('Cancel');
  await app.resumeReading();
  await expect(app.text('Restore stopped')).toBeVisible();
  await expectToFinish(app);
});

test('switching chats stops a restore, and none of it lands in the new chat', async ({ app }) => {
  await beginRestore(app);
  await app.flip('chat', 'family');
  await app.resumeReading();
  await expect(app.text('No quotes yet')).toBeVisible();
  await app.tap('Expand drawer', 'Menu', 'Settings');
  await expectToFinish(app);
});
