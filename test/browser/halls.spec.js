import { expect, test } from './quipsake';

async function nameNewHall(app, name) {
  await app.tap('New hall');
  await app.field('Hall name').fill(name);
  await app.tap('Create');
}

test.describe('when someone joins the group', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.saveQuote('We ride at dawn', 'Sam');
    await app.flip('members', 'joined');
    await expect(app.text('You saved 1 quote with most of these people')).toBeVisible();
  });

  test('its quotes can be brought over', async ({ app }) => {
    await app.tap('Bring over', 'See all 1');
    await expect(app.rows).toHaveText([/We ride at dawn/]);
  });

  test('it is asked only once', async ({ app, page }) => {
    await app.tap('Start fresh');
    await expect(app.text('No quotes yet')).toBeVisible();
    await page.reload();
    await expect(app.text('No quotes yet')).toBeVisible();
  });

  test('an unrelated chat hears nothing of it', async ({ app }) => {
    await app.flip('chat', 'family');
    await expect(app.text('No quotes yet')).toBeVisible();
  });
});

test('another hall can be renamed, brought here, visited and deleted', async ({ app }) => {
  await app.store([{ text: 'Who is Wi-Fi', speakerName: 'Mom' }], 'family');
  await app.open();
  await app.tap('Expand drawer', 'Menu', 'Halls', 'More for Mom', 'Rename');
  await app.field('Hall name').fill('Home');
  await app.tap('Rename', 'More for Home', 'Bring its quotes here');
  await expect(app.dialog).toContainText('This adds 1 quote.');
  await app.tap('Bring over');
  await expect(app.button('This chat 1 quote · Mar 5, 2024')).toBeVisible();
  await app.tap('More for Home', 'Bring its quotes here');
  await expect(app.text('Its quotes are all here already')).toBeVisible();

  await app.tap(/^Home/);
  await expect(app.drawer.getByRole('heading', { name: 'Home' })).toBeVisible();
  await app.tap('Menu', 'Halls', 'More for Home', 'Delete');
  await expect(app.dialog).toContainText('It holds 1 quote.');
  await app.tap('Delete');
  await expect(app.rows).toHaveText([/Who is Wi-Fi/]);
  await app.tap('Menu', 'Halls');
  await expect(app.button(/^More for/)).toHaveCount(1);
});

test('one quote can move to another hall, with its reactions', async ({ app }) => {
  await app.store([{ text: 'Wrong chat', emoji: ['🔥'] }]);
  await app.open();
  await app.tap(/Wrong chat/, 'Move to another hall');
  await nameNewHall(app, 'Work');
  await expect(app.text('No quotes yet')).toBeVisible();
  await app.tap('Menu', 'Halls', /^Work/);
  await expect(app.button('🔥 1', app.row('Wrong chat'))).toBeVisible();
  await app.tap("Back to this chat's hall");
  await expect(app.text('No quotes yet')).toBeVisible();
});

test('with no conversation, the first hall needs no name and the last one used opens', async ({
  app,
  page,
}) => {
  await app.open({ host: 'missing' });
  await app.saveQuote('The first', 'Sam');
  await app.tap('Save quote');
  await app.fillQuote('The second', 'Ana');
  await app.tap('Saving to: Hall of Fame');
  await nameNewHall(app, 'Book club');
  await expect(app.button('Saving to: Book club')).toBeVisible();
  await app.tap('Save');
  await expect(app.rows).toHaveText([/The second.*Just saved/]);

  await page.reload();
  await expect(app.drawer.getByRole('heading', { name: 'Book club' })).toBeVisible();
  await app.tap('Menu', 'Halls', /^Hall of Fame/);
  await expect(app.rows).toHaveText([/The first/]);
  await expect(app.button(/Continue/)).toBeHidden();
});

test('shared text opens Capture, and asks before replacing a draft', async ({ app, page }) => {
  async function share(message) {
    await app.button('Open chat', page).click();
    await app.button(message, page).click();
  }
  await app.open({ host: 'android' });
  await share('We ride at dawn');
  await expect(app.field('Quote')).toHaveValue('We ride at dawn');

  await share('it’s brunch, Sam');
  await app.tap('Keep mine');
  await expect(app.field('Quote')).toHaveValue('We ride at dawn');
  await share('it’s brunch, Sam');
  await app.tap('Replace');
  await expect(app.field('Quote')).toHaveValue('it’s brunch, Sam');
});

test('several pasted messages go to the hall that Capture was saving to', async ({ app }) => {
  await app.open({ host: 'missing' });
  await app.copy('[25/03/2024, 21:41] Sam: One\n[25/03/2024, 21:42] Ana: Two');
  await app.tap('Save quote', 'Saving to: Hall of Fame');
  await nameNewHall(app, 'Book club');
  await expect(app.button('Saving to: Book club')).toBeVisible();
  await app.tap('Paste', 'Add 2');
  await expect(app.drawer.getByRole('heading', { name: 'Book club' })).toBeVisible();
  await expect(app.rows).toHaveCount(2);
});

test('a label that Rename offered does not become the name unless changed', async ({ app }) => {
  await app.store([{ text: 'Hi' }]);
  await app.open();
  await app.tap('See all 1', 'Menu', 'Halls', 'More for This chat', 'Rename');
  await app.field('Hall name').press('Enter');
  await app.flip('chat', 'family');
  await app.tap('Expand drawer', 'Menu', 'Halls');
  await expect(app.button('More for Sam')).toBeVisible();
});

test("in a chat, the hall begun with no conversation does not pass for the chat's own", async ({
  app,
}) => {
  await app.store([{ text: 'Hi' }], 'first-hall');
  await app.open();
  await app.tap('Expand drawer', 'Menu', 'Halls', 'More for Sam', 'Open', 'Collapse drawer');
  await expect(app.drawer.getByRole('heading')).toHaveText('Sam');
});

test("an empty hall that is not the chat's own keeps its name in the drawer", async ({ app }) => {
  await app.store([{ text: 'Hi' }]);
  await app.open();
  await app.tap('See all 1', 'Menu', 'Halls', 'New hall');
  await app.field('Hall name').fill('Work');
  await app.tap('Create', 'Collapse drawer');
  await expect(app.drawer.getByRole('heading')).toHaveText('Work');
  await app.tap('Open', "Back to this chat's hall");
  await expect(app.rows).toHaveText([/Hi/]);
});
