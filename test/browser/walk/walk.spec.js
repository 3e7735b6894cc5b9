import { appendFileSync } from 'node:fs';

import { brokenPromises, faultsOnScreen, unaskedChanges } from './checks';
import { look, noteTaps } from './look';
import { createMoves } from './moves';
import { seededRandom } from '../../support/random';
import { expect, test } from '../quipsake';

const STEPS = Number(process.env.WALK_STEPS ?? 150);
const SEED = Number(process.env.WALK_SEED ?? 1);

function screenOf({ isCompact, dialog, title, controls }) {
  if (isCompact) return 'Compact Hall';
  if (dialog) return `“${dialog}”`;
  return !title || controls.some(({ name }) => name === 'Menu') ? 'Hall' : title;
}

/** Offers a photo, or the last backup that the walk saved. */
function answerFilePickers(page) {
  let backup = 'test/storage/backup/format-1.zip';
  page.on('download', (file) => {
    if (file.suggestedFilename().endsWith('.zip')) backup = file.path();
  });
  page.on('filechooser', async (chooser) => {
    const wantsPhoto = await chooser.element().getAttribute('accept');
    await chooser.setFiles(wantsPhoto ? 'assets/images/quote-mark.png' : await backup);
  });
}

test(`a random walk of ${STEPS} steps from seed ${SEED} breaks and loses nothing`, async ({
  app,
  page,
}) => {
  test.setTimeout(90_000 + STEPS * 3000);
  const move = createMoves(app, seededRandom(SEED));
  const trail = [];
  const visits = {};
  const taps = [];
  await page.addInitScript(noteTaps);
  answerFilePickers(page);
  await app.store(['One', 'Two', 'Three', 'Four', 'Five'].map((text) => ({ text, emoji: ['🔥'] })));
  await app.open({ contacts: '' });

  /** A wrong screen may be on its way out, so it fails only by staying. */
  async function settle() {
    let seen;
    await expect(async () => {
      seen = await page.evaluate(look);
      taps.push(...seen.taps);
      expect(seen.isBusy && !seen.isAsked, 'Still working').toBe(false);
      expect([...faultsOnScreen(seen)]).toEqual([]);
    }, trail.slice(-25).join('\n')).toPass({ intervals: [50], timeout: 30_000 });
    return { ...seen, screen: screenOf(seen) };
  }

  let before = await settle();
  for (let step = 1; step <= STEPS; step += 1) {
    visits[before.screen] = (visits[before.screen] ?? 0) + 1;
    const tapCount = taps.length;
    trail.push(`${step}. ${before.screen}: ${await move(before, step)}`.replaceAll('\n', ' '));
    appendFileSync(test.info().outputPath('steps.txt'), `${trail.at(-1)}\n`);
    const after = await settle();
    const faults = [
      // A write can end a tap or two after the one that asked for it.
      ...unaskedChanges(before, after, taps.slice(-3)),
      ...taps.slice(tapCount).flatMap((tap) => [...brokenPromises(before, after, tap)]),
      ...app.errors,
    ];
    expect(faults, trail.slice(-25).join('\n')).toEqual([]);
    before = after;
  }
  if (process.env.WALK_STEPS) console.log(visits);
});
