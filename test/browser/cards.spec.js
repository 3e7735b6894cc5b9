import { existsSync } from 'node:fs';

import { attachment, cardImage } from './cardImage';
import { expect, test } from './quipsake';

const BLACK = [17, 17, 17];
const WHITE = [255, 255, 255];
const QUOTE_SLOT = [72, 225, 936, 840];
const SPEAKER_SLOT = [104, 1150, 696, 70];

const preview = (app) => app.drawer.getByRole('img', { name: /^Card: / }).last();
const exportedFiles = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const cache = await done(indexedDB.open('quipsake-cache'));
    return done(cache.transaction('files').objectStore('files').count());
  });

async function openPreview(app, switches, text = 'We ride at dawn') {
  await app.open(switches);
  await app.saveQuote(text, 'Sam');
  await app.tap('Make card', 'Bold Bulletin');
}

async function expectInkInSlots(image) {
  await expect.poll(() => image.shareOf(BLACK, QUOTE_SLOT)).toBeGreaterThan(0.1);
  await expect.poll(() => image.shareOf(WHITE, SPEAKER_SLOT)).toBeGreaterThan(0.01);
}

test('acceptance 9: Built-in card', async ({ app, page }) => {
  await app.open();
  await app.saveQuote('We ride at dawn', 'Sam');
  await app.openQuote('We ride at dawn');
  await app.tap('Make card', 'Bold Bulletin');
  await expect(preview(app)).toHaveAccessibleName(/"We ride at dawn" — Sam/);
  await expectInkInSlots(cardImage(preview(app)));
  expect(await exportedFiles(page)).toBe(0);

  await app.tap('Send');
  const staged = cardImage(attachment(page));
  expect(await staged.size()).toEqual([1080, 1350]);
  await expectInkInSlots(staged);
  await expect(app.drawer.getByRole('button', { name: /^See all/ })).toBeVisible();
  await expect(app.text('Continue')).toHaveCount(0);
});

test('acceptance 10: Save to Photos', async ({ app, page }) => {
  await openPreview(app, { photos: 'denied' });
  await app.tap('Save to Photos');
  await expect(app.text('allow Photos in Settings')).toBeVisible();
  await expect(preview(app)).toBeVisible();

  await app.tap('Open Settings');
  await app.button('Allow', page).click();
  await app.tap('Save to Photos');
  await expect(app.text(/^Saved$/)).toBeVisible();
  await expect(app.button('Open Settings')).toBeHidden();
});

test('acceptance 12: Privacy', async ({ app, page, context, baseURL }) => {
  // The bundle's files stand for those installed on a phone. Nothing else can be reached.
  const requests = [];
  await context.route('**', (route) => {
    const url = new URL(route.request().url());
    const path = `dev/dist${decodeURIComponent(url.pathname).replace(/\/$/, '/index.html')}`;
    const isPlain =
      route.request().method() === 'GET' && (!url.search || route.request().isNavigationRequest());
    if (url.origin === baseURL && isPlain && existsSync(path)) return route.fulfill({ path });
    requests.push(url.href);
    return route.abort();
  });
  page.on('websocket', (socket) => requests.push(socket.url()));
  await context.setOffline(true);

  await openPreview(app, { photos: 'granted' });
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Save to Photos')]);
  expect(await download.failure()).toBeNull();
  await expect(app.text(/^Saved$/)).toBeVisible();
  await app.tap('Send');
  await expect(attachment(page)).toBeVisible();
  expect(requests).toEqual([]);
});

for (const [host, message] of [
  ['refuse', "Couldn't add the card to the chat"],
  ['silent', "The chat didn't answer"],
  ['missing', "There's no chat to send to"],
]) {
  test(`host=${host} leaves the card in preview with a message`, async ({ app, page }) => {
    await openPreview(app, { host });
    await app.tap('Send');
    await expect(app.text(message)).toBeVisible();
    await expect(preview(app)).toBeVisible();
    await expect(attachment(page)).toBeHidden();
  });
}

test('a double tap sends once, and the button shows that it is working', async ({ app, page }) => {
  await openPreview(app, { host: 'silent' });
  await app.button('Send').dblclick();
  await expect(app.button('Send')).toHaveAttribute('aria-busy', 'true');
  await expect(app.text("The chat didn't answer")).toBeVisible();
  expect(await exportedFiles(page)).toBe(1);
});

test('a share sheet claims no success', async ({ app, page }) => {
  await openPreview(app, { host: 'android' });
  await app.tap('Send');
  await app.button('Cancel', page).click();
  await expect(preview(app)).toBeVisible();
  await expect(app.text(/sent|shared|saved/i)).toHaveCount(0);
});

test('a failed export keeps the preview and can be tried again', async ({ app, page }) => {
  await openPreview(app);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new Error('The disk is full');
    };
  });
  await app.tap('Send');
  await expect(app.text("Couldn't create the card, try again")).toBeVisible();
  await expect(preview(app)).toBeVisible();
  await app.tap('Send');
  await expect(attachment(page)).toBeVisible();
});

test('the preview says when the quote is cut', async ({ app }) => {
  await openPreview(app, {}, 'and again\n'.repeat(30));
  await expect(app.text('This template cuts the quote short')).toBeVisible();
});

test('a fallback font is loaded only for a text that needs it', async ({ app, page }) => {
  const fallbacks = [];
  page.on('request', (request) => fallbacks.push(...(request.url().match(/Noto[A-Za-z]+/) ?? [])));
  await openPreview(app, {}, 'יוצאים לדרך');
  await expect(preview(app)).toBeVisible();
  expect(fallbacks).toEqual(['NotoSansHebrew']);
});
