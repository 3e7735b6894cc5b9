import * as fc from 'fast-check';
import { zipSync } from 'fflate';

import { LIMITS } from '@/constants/limits';
import { broadcast } from '@/constants/templates/broadcast';
import { Refusal } from '@/rules/failure';
import { surveyBackup } from '@/storage/backup/backup.restorer';

import {
  aTemplate,
  bytesOf,
  carryOn,
  emptyPhone,
  manyQuotes,
  photoLayer,
  rezip,
  usedPhone,
  withRecord,
} from './phones';

let zip;
let original;
beforeAll(async () => {
  const source = await usedPhone();
  ({ zip } = await source.backUp());
  original = await source.contents();
});

async function expectRefusal(file, words, phone = emptyPhone()) {
  const before = await phone.stored();
  const refusal = await phone.restore(file).catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.message).toContain(words);
  expect(await phone.stored()).toEqual(before);
}

const withManifest = (change) => withRecord(zip, 'quipsake.json', change);
const withHall = (change) => withManifest(({ halls }) => Object.assign(halls[2], change));
const withQuote = (change) =>
  withRecord(zip, 'halls/2/2.json', ({ quotes }) => Object.assign(quotes[0], change));
const withTemplate = (change) =>
  withRecord(zip, 'templates/2.json', (template) => Object.assign(template, change));
const withEntry = (name, bytes) => rezip(zip, (entries) => ({ ...entries, [name]: bytes }));
const reactedAs = (ids) => ({
  reactions: [{ id: 'id', participantId: 'me', emoji: '🔥', createdAt: 1, ...ids }],
});

/** Sets a field in the last header of a zip's directory. */
function withField(file, offset, value, length) {
  const bytes = Buffer.from(file);
  bytes.writeUIntLE(value, bytes.lastIndexOf('PK\x01\x02') + offset, length);
  return Uint8Array.from(bytes);
}

const LONG = 'a'.repeat(LIMITS.storedUnits + 1);

test.each([
  ['an empty file', "isn't a Quipsake backup", () => new Uint8Array()],
  ['a text file', "isn't a Quipsake backup", () => bytesOf('We ride at dawn. '.repeat(9))],
  ['another zip', "isn't a Quipsake backup", () => zipSync({ 'manifest.json': bytesOf('{}') })],
  ['a file cut short', 'its end is missing', () => zip.slice(0, -30)],
  ['a changed byte', 'damaged', () => zip.with(100, zip[100] ^ 1)],
  ['a swapped photo', 'damaged', () => withEntry('photos/beach.png', bytesOf('photos/other.png'))],
  ['a lost part', 'damaged', () => rezip(zip, ({ 'masks/beach.json': lost, ...rest }) => rest)],
  ['two backups', 'more than one', () => rezip(zip, (entries) => ({ a: entries, b: entries }))],
  ['a password', 'password', () => withField(zip, 8, 1, 2)],
  ['another compression', 'packed in a way', () => withField(zip, 10, 14, 2)],
  ['a newer format', 'newer Quipsake', () => withEntry('quipsake.json', bytesOf('{"version":2}'))],
  ['a hall twice', 'damaged', () => withHall({ id: 'chat-a' })],
  ['a hall id that is no key', 'damaged', () => withHall({ id: '\ud83d' })],
  ['a template twice', 'damaged', () => withTemplate({ id: 'mine' })],
  ["a built-in's id", 'damaged', () => withTemplate({ id: broadcast.id })],
  ['an impossible date', 'damaged', () => withQuote({ saidOn: '2023-02-30' })],
  ['a path that climbs', 'damaged', () => withTemplate({ layers: [photoLayer('../../x')] })],
  ['too long a quote', '8,000 letters', () => withQuote({ text: LONG })],
  ['too long a hall name', '8,000 letters', () => withHall({ name: LONG })],
  ['too long a template name', '8,000 letters', () => withTemplate({ name: LONG })],
  [
    'a quote that fills a page with escapes',
    '8,000 letters',
    () => withQuote({ text: '\0'.repeat(8_000), speakerName: '\0'.repeat(8_000) }),
  ],
  ['a long quote id', 'ID in it is too long', () => withQuote({ id: LONG })],
  ['a long hall id', 'ID in it is too long', () => withHall({ id: LONG })],
  [
    'a long reaction id',
    'ID in it is too long',
    () => withQuote(reactedAs({ id: 'a'.repeat(37) })),
  ],
  ['a long member id', 'ID in it is too long', () => withQuote(reactedAs({ participantId: LONG }))],
  ['a long photo name', 'ID in it is too long', () => withTemplate({ layers: [photoLayer(LONG)] })],
  ['61 layers', '60 layers', () => withTemplate({ layers: Array(61).fill(broadcast.layers[0]) })],
  ['4 photos', '3 photos', () => withTemplate({ layers: [...'abcd'].map(photoLayer) })],
  ['501 MB unpacked', '500 MB', () => withManifest(({ files }) => (files[0].size = 501e6))],
  ['a huge manifest', 'over 7 MB', () => withField(zip, 24, 4e9, 4)],
])('%s is refused, and changes nothing', (_, words, makeFile) => expectRefusal(makeFile(), words));

test('a file of over 500 MB is refused unread', async () => {
  const file = { size: LIMITS.backupBytes + 1, read: jest.fn() };
  await expect(surveyBackup(emptyPhone(), file, carryOn)).rejects.toThrow('up to 500 MB');
  expect(file.read).not.toHaveBeenCalled();
});

test('an entry that inflates past its stated size is dropped at its first piece', async () => {
  const swelling = zipSync({ 'quipsake.json': new Uint8Array(30e6) }, { level: 1 });
  const phone = emptyPhone();
  await expectRefusal(withField(swelling, 24, 1_000, 4), 'damaged', phone);
  // The whole of so small a file is read once, in the search for its directory.
  expect(phone.backupFiles.bytesRead - swelling.length).toBeLessThan(swelling.length / 3);
});

test('a hall may be filled to its limit, and no further', async () => {
  const phone = emptyPhone();
  await phone.addHall('chat-a', manyQuotes(LIMITS.quotesInHall - 2));
  expect((await phone.survey(zip)).added.quotes).toBe(132);
  await phone.addHall('chat-a', manyQuotes(1));
  await expectRefusal(zip, '10,000 quotes, and “Brunch” would have 10,001', phone);
});

test('templates may be filled to their limit, and no further', async () => {
  const phone = emptyPhone();
  const add = (id) => phone.addTemplate(aTemplate({ id: String(id), layers: [] }));
  for (let id = 0; id < LIMITS.templates - 2; id += 1) await add(id);
  expect((await phone.survey(zip)).added.templates).toBe(2);
  await add('one more');
  await expectRefusal(zip, '200 templates, and this would be 1 too many', phone);
});

test("an entry's name never chooses where anything is written", async () => {
  const strays = ['../../outside.png', '/settings', 'photos/unused.png'];
  const listed = withManifest(({ files }) =>
    files.push(...strays.map((name) => ({ ...files[0], name }))),
  );
  const phone = emptyPhone();
  await phone.restore(
    rezip(listed, (entries) => {
      for (const name of strays) entries[name] = entries['photos/beach.png'];
    }),
  );
  expect(await phone.contents()).toEqual(original);
});

describe('seeded random input', () => {
  /** Gives the phone if the file was taken. Otherwise it must have been refused, with no write. */
  async function attempt(file) {
    const phone = emptyPhone();
    const error = await phone.restore(file).then(
      () => null,
      (thrown) => thrown,
    );
    if (!error) return phone;
    if (!(error instanceof Refusal)) throw error;
    expect(await phone.stored()).toEqual({ values: new Map(), files: new Map() });
    return null;
  }

  const check = (numRuns, ...property) =>
    fc.assert(fc.asyncProperty(...property), { seed: 7, numRuns });

  test('bytes between zip signatures are refused', () => {
    const signature = fc.constantFrom('PK\x01\x02', 'PK\x03\x04', 'PK\x05\x06').map(bytesOf);
    const piece = fc.oneof(signature, fc.uint8Array(), fc.uint8Array({ max: 1, minLength: 18 }));
    return check(1_000, fc.array(piece), async (pieces) => {
      expect(await attempt(Uint8Array.from(Buffer.concat(pieces)))).toBeNull();
    });
  });

  test.each([
    ['stored', () => zip],
    ['deflated', () => rezip(zip, () => {}, { level: 6 })],
  ])('a %s backup with bytes changed, added or cut is refused or restores whole', (_, make) => {
    const file = make();
    // Half of them fall in the directory, at the end.
    const fromEnd = fc.oneof(fc.nat(700), fc.nat(file.length));
    const harm = [fromEnd, fc.uint8Array({ maxLength: 4 }), fc.option(fc.nat(99), { freq: 2 })];
    return check(600, ...harm, async (distance, added, removed) => {
      const at = file.length - distance;
      const pieces = [file.slice(0, at), added, file.slice(at + (removed ?? added.length))];
      const phone = await attempt(Uint8Array.from(Buffer.concat(pieces)));
      if (phone) expect(await phone.contents()).toEqual(original);
    });
  });

  test('a record with any value replaced is refused, or leaves nothing damaged', () => {
    const name = fc.constantFrom('quipsake.json', 'halls/1/1.json', 'templates/1.json');
    const route = fc.array(fc.nat(), { minLength: 1, maxLength: 5 });
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.maxSafeInteger());
    function replace(node, [turn, ...turns], replacement) {
      const key = Object.keys(node)[turn % Object.keys(node).length] ?? 0;
      if (turns.length > 0 && Object(node[key]) === node[key])
        replace(node[key], turns, replacement);
      else node[key] = replacement;
    }
    return check(300, name, route, value, async (entry, turns, replacement) => {
      const change = (record) => replace(record, turns, replacement);
      const phone = await attempt(withRecord(zip, entry, change));
      if (phone) expect((await phone.backUp()).leftOut.records).toBe(0);
    });
  });
});
