import { TOURS } from '../browser/scenes';
import { stillness } from '../browser/stillness';
import { test } from '../browser/studio';

const SIZES = {
  phone: { width: 390, height: 844, keys: '336' },
  small: { width: 320, height: 568, keys: '260' },
  landscape: { width: 844, height: 390, keys: '160' },
  tablet: { width: 820, height: 1180, keys: '336' },
};
const PLAIN = { colorScheme: 'light', textScale: '', keyboard: '' };
const VIEWS = Object.entries(SIZES).flatMap(([size, { keys, ...viewport }]) =>
  Object.entries({
    light: {},
    dark: { colorScheme: 'dark' },
    'large-text': { textScale: '2' },
    keyboard: { keyboard: keys },
  }).map(([look, changes]) => ({ name: `${size}-${look}`, viewport, ...PLAIN, ...changes })),
);

const wanted = new RegExp(process.env.ONLY ?? '');
const pathOf = (view, tour, scene) => `${view.name}/${tour}.${scene}`;

async function show(app, { viewport, colorScheme, textScale, keyboard }) {
  await app.page.setViewportSize(viewport);
  await app.page.emulateMedia({ colorScheme });
  await app.flip('textScale', textScale);
  await app.flip('keyboard', keyboard);
  await stillness(app);
}

for (const [tour, scenes] of Object.entries(TOURS)) {
  const viewsOf = (scene) => VIEWS.filter((view) => wanted.test(pathOf(view, tour, scene)));
  if (Object.keys(scenes).flatMap(viewsOf).length === 0) continue;

  test(tour, async ({ app, studio, page }) => {
    for (const [scene, reach] of Object.entries(scenes)) {
      const bringBack = await reach({ app, studio, page });
      await stillness(app);
      const isTyping = await page.locator(':is(input, textarea):focus').isVisible();
      for (const view of viewsOf(scene)) {
        if (view.keyboard && !isTyping) continue;
        await show(app, view);
        await bringBack?.();
        await page.screenshot({ path: `screenshots/${pathOf(view, tour, scene)}.png` });
      }
      await show(app, VIEWS[0]);
    }
  });
}
