import { strFromU8, unzipSync } from 'fflate';
import { createHash } from 'node:crypto';

import { LIMITS } from '@/constants/limits';

import { aTemplate, bytesOf, emptyPhone, photoLayer, rezip, usedPhone } from './phones';
import { aQuote } from '../../support/halls';

afterEach(() => jest.restoreAllMocks());

async function expectToRestore(phone, zip) {
  const wiped = emptyPhone();
  const survey = await wiped.restore(zip);
  expect(await wiped.contents()).toEqual(await phone.contents());
  return survey;
}

test('backup, wipe and restore gives equal data', async () => {
  const phone = await usedPhone();
  const held = { halls: 3, quotes: 132, templates: 2, photos: 1 };
  expect(await expectToRestore(phone, (await phone.backUp()).zip)).toMatchObject({
    held,
    added: held,
    takesSettings: true,
    leftOut: { records: 0, photos: 0 },
  });
});

test('a full batch of the longest quotes comes back', async () => {
  const phone = emptyPhone();
  const longest = 'a'.padEnd(LIMITS.storedUnits, '\u20d0');
  const quote = (_, createdAt) => aQuote({ text: longest, speakerName: longest, createdAt });
  await phone.addHall('chat-a', Array.from({ length: 100 }, quote));
  await expectToRestore(phone, (await phone.backUp()).zip);
});

test('no contact id and no draft is in the file', async () => {
  const phone = emptyPhone();
  const quote = aQuote({ speakerContactId: 'contact-17' });
  await phone.addHall('chat-a', [quote]);
  const draft = { ...quote, text: 'Half a thought', quoteId: 'draft', isEdit: false };
  await phone.storage.draftsCell('chat-a').write([draft]);
  const entries = Object.values(unzipSync((await phone.backUp()).zip));
  const text = entries.map((bytes) => strFromU8(bytes)).join();
  expect(text).toContain('We ride at dawn');
  expect(text).not.toMatch(/contact|Half a thought/i);
});

const renamed = (entries, rename) =>
  Object.fromEntries(
    Object.entries(entries)
      .map(([name, bytes]) => [rename(name), bytes])
      .reverse(),
  );

test.each([
  [
    'on a Mac',
    (entries) => ({
      ...renamed(entries, (name) => `__MACOSX/Résumé 2/${name.replace(/[^/]+$/, '._$&')}`),
      'Résumé 2/': new Uint8Array(),
      'Résumé 2/.DS_Store': bytesOf('Bud1'),
      ...renamed(entries, (name) => `Résumé 2/${name}`),
    }),
  ],
  ['on Windows', (entries) => renamed(entries, (name) => `Old/Q/${name}`.replaceAll('/', '\\'))],
])('a backup zipped again %s restores the same', async (_, repack) => {
  const phone = await usedPhone();
  const noise = createHash('shake256', { outputLength: 150_000 }).digest();
  await phone.documents.write('photos/beach.png', Uint8Array.from(noise));
  await expectToRestore(phone, rezip((await phone.backUp()).zip, repack, { level: 9 }));
});

test('progress only rises, from 0 to at most 1', async () => {
  const [writing, merging] = [[], []];
  const { zip } = await (await usedPhone()).backUp(async (fraction) => writing.push(fraction));
  await emptyPhone().restore(zip, async (fraction) => merging.push(fraction));
  for (const fractions of [writing, merging]) {
    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].toSorted((a, b) => a - b));
  }
});

describe('backing up a phone with faults', () => {
  test('damaged records and missing photos are counted, then and at the restore', async () => {
    const phone = await usedPhone();
    const { values } = phone.repository;
    await phone.addTemplate(aTemplate({ id: 'bare', layers: [photoLayer('gone')] }));
    await phone.documents.remove('photos/gone.png');
    values.set('template/torn', '{"version":1,');
    values.set('settings', 'not JSON');
    values.set('hall/chat-a/page/0', values.get('hall/chat-a/page/0').replace('"dawn"', '7'));

    const { zip, leftOut } = await phone.backUp();
    expect(leftOut).toEqual({ records: 3, photos: 1 });
    expect(await emptyPhone().restore(zip)).toMatchObject({
      leftOut,
      added: { quotes: 131, templates: 3 },
    });
  });

  test.each(['repository', 'documents'])('a failed read of the %s saves no file', async (name) => {
    const phone = await usedPhone();
    phone[name].failsWhen = (method, key) => method === 'read' && /page|photos/.test(key);
    await expect(phone.backUp()).rejects.toThrow('set to fail');
    expect(phone.backupFiles.folder.size).toBe(0);
  });

  test('more than the limit saves no file', async () => {
    const phone = await usedPhone();
    jest.replaceProperty(LIMITS, 'backupBytes', 10_000);
    await expect(phone.backUp()).rejects.toThrow('A backup holds up to 0.01 MB');
    expect(phone.backupFiles.folder.size).toBe(0);
  });
});
