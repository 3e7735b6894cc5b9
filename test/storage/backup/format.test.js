import { unzipSync } from 'fflate';
import fs from 'node:fs';

import { aTemplate, CHOSEN_SETTINGS, emptyPhone } from './phones';
import { fields } from '../../support/halls';
import { drawPixels, loadSkia } from '../../support/skia';

// Written by the first release. Never replace it: people keep backups for years.
const FORMAT_1 = Uint8Array.from(fs.readFileSync(`${__dirname}/format-1.zip`));

beforeAll(loadSkia);

test('a backup of format 1 opens', async () => {
  const phone = emptyPhone();
  await phone.restore(FORMAT_1);
  const { halls, templates, settings, files } = await phone.contents();
  expect(halls).toMatchObject([
    { hall: { id: 'first-hall', name: null }, quotes: [fields("That's a problem for Tuesday me")] },
    {
      hall: { id: 'old-phone-chat', name: 'Brunch club', participantIds: ['ana', 'sam'] },
      quotes: [
        { text: 'Soup is just a drink with a résumé 🍲', speakerName: 'Ana', saidOn: '2024-01-02' },
        {
          ...fields('We ride at dawn'),
          createdAt: 1709640000000,
          updatedAt: 1709640000005,
          reactions: [{ emoji: '🔥' }, { emoji: '😂' }],
        },
      ],
    },
  ]);
  expect(templates).toMatchObject([{ name: 'Sunset', builtIn: false }]);
  expect(settings).toEqual(CHOSEN_SETTINGS);
  expect(files.size).toBe(3);
});

test('backup, wipe and restore gives identical card pixels', async () => {
  async function drawOn(phone) {
    const { templates } = await phone.storage.templates.list();
    return drawPixels(
      { layers: templates[0].layers, quote: fields('We ride at dawn') },
      phone.services,
    );
  }
  const phone = emptyPhone();
  await phone.addTemplate(aTemplate());
  const realFiles = unzipSync(FORMAT_1);
  for (const path of phone.documents.files.keys())
    await phone.documents.write(path, realFiles[path]);
  const wiped = emptyPhone();
  await wiped.restore((await phone.backUp()).zip);

  const [before, after] = [await drawOn(phone), await drawOn(wiped)];
  expect(Buffer.compare(before.bytes, after.bytes)).toBe(0);
  // The photo is red, and the blue ground shows through its erased stroke.
  const isRed = ([red, , blue]) => red > blue;
  expect([after.rgbAt(20, 500), after.rgbAt(800, 108)].map(isRed)).toEqual([true, false]);
});
