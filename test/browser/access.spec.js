import { AxeBuilder } from '@axe-core/playwright';

import { TOURS } from './scenes';
import { stillness } from './stillness';
import { expect, test } from './studio';

const SMALLEST_TARGET = 44;
const CONTROLS =
  ':is(input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=slider]):visible:not([inert] *)';

async function axeFindings(page) {
  // Legacy mode saves opening a second page for each run, and there are no frames for it to miss.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.include('main').analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

const smallControls = (app) =>
  app.drawer
    .locator(CONTROLS)
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(
            (each) =>
              `${each.ariaLabel ?? each.innerText}: ${each.offsetWidth}×${each.offsetHeight}`,
          ),
      SMALLEST_TARGET,
    );

// Where controls are most squeezed.
test.use({ viewport: { width: 320, height: 700 } });

for (const [tour, scenes] of Object.entries(TOURS)) {
  test(`${tour}: axe finds nothing in either theme, and every control is 44 pt`, async ({
    app,
    studio,
    page,
  }) => {
    test.slow();
    for (const [scene, reach] of Object.entries(scenes)) {
      const bringBack = await reach({ app, studio, page });
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await bringBack?.();
        await stillness(app);
        expect.soft(await axeFindings(page), `${scene}, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await smallControls(app), scene).toEqual([]);
    }
  });
}
