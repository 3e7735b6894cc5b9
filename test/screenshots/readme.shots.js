import { attachment } from '../browser/cardImage';
import { storedTemplates, USUAL_QUOTES } from '../browser/scenes/samples';
import { stillness } from '../browser/stillness';
import { test } from '../browser/studio';

test.skip(Boolean(process.env.ONLY));
test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ app }) => {
  await app.store(USUAL_QUOTES);
  await app.storeRecords(storedTemplates(['Sunset']));
  await app.open();
});

/** Lays images side by side on a blank page, and photographs that. */
async function writeRow(context, name, images, corner) {
  const page = await context.newPage();
  await page.setViewportSize({ width: 1100, height: 600 });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { display: flex; gap: 16px; padding: 24px; background: #E2E8F0 }
      img { flex: 1; width: 0; border-radius: ${corner}px; box-shadow: 0 4px 14px #0F172A30 }
    </style>
    <div>${images.map((image) => `<img src="data:;base64,${image.toString('base64')}">`).join('')}</div>`);
  await page.locator('div').screenshot({ path: `docs/images/${name}.jpg`, quality: 88 });
}

test('readme screens', async ({ app, page, context }) => {
  const screens = [];
  for (const [colorScheme, ...taps] of [
    ['light'],
    ['dark', /^See all/],
    ['light', /six hours/],
    ['light', 'Back', /We ride/, 'Make card'],
    ['light', 'Back', 'Back', /Soup/, 'Make card', 'Sunset', 'Edit template'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await app.tap(...taps);
    await stillness(app);
    screens.push(await page.screenshot({ style: '[popovertarget] { visibility: hidden }' }));
  }
  await writeRow(context, 'screens', screens, 16);
});

test('readme cards', async ({ app, page, context }) => {
  const cards = [];
  for (const [quote, template] of [
    [/six hours/, 'Editorial'],
    [/We ride/, 'Bold Bulletin'],
    [/get lost/, 'Broadcast'],
    [/Soup/, 'Sunset'],
  ]) {
    await app.tap(/^See all/, quote, 'Make card', template, 'Send');
    await app.button(/^See all/).waitFor();
    const bytes = await attachment(page).evaluate(async ({ src }) => (await fetch(src)).bytes());
    cards.push(Buffer.from(bytes));
  }
  await writeRow(context, 'cards', cards, 10);
});
