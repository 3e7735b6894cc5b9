import { changesNothing } from '@/rules/backup';
import { filesOf } from '@/rules/photoPaths';

import { aTemplate, bytesOf, emptyPhone, photoLayer, usedPhone } from './phones';
import { aQuote } from '../../support/halls';

let zip;
let original;
let phone;
beforeAll(async () => {
  const source = await usedPhone();
  ({ zip } = await source.backUp());
  original = await source.contents();
});
beforeEach(() => {
  phone = emptyPhone();
});

test('restoring twice changes nothing the second time, and says so', async () => {
  expect(changesNothing(await phone.restore(zip))).toBe(false);
  const before = await phone.stored();
  expect(changesNothing(await phone.restore(zip))).toBe(true);
  expect(await phone.stored()).toEqual(before);
});

test('checking a good file writes nothing', async () => {
  await phone.survey(zip);
  expect(await phone.stored()).toEqual({ values: new Map(), files: new Map() });
});

test("this phone's quotes, newer edits, hall name, members and settings stay", async () => {
  const edited = aQuote({ id: 'dawn', text: 'At noon', updatedAt: 9, speakerContactId: 'sam' });
  const details = { name: 'Lunch', participantIds: ['lee'] };
  const newer = aTemplate({ name: 'Reworked', updatedAt: 9, layers: [photoLayer('hills')] });
  const settings = { citationStyle: 'dash', defaultSort: 'top' };
  await phone.addHall('chat-a', [edited, aQuote({ text: 'Only here' })], details);
  await phone.addTemplate(newer);
  await phone.storage.settingsCell().write(settings);

  expect(await phone.restore(zip)).toMatchObject({
    added: { halls: 2, quotes: 131, templates: 1 },
    updated: { halls: 1, quotes: 1, templates: 0 },
    takesSettings: false,
  });
  const { hall, quotes } = await phone.storage.halls.read('chat-a');
  expect(hall).toMatchObject(details);
  expect(quotes).toHaveLength(3);
  expect(quotes.find(({ id }) => id === 'dawn')).toMatchObject({
    ...edited,
    reactions: [{ emoji: '🔥' }, { emoji: '😂' }],
  });
  expect(await phone.contents()).toMatchObject({ settings, templates: [newer, { id: 'copy' }] });
});

test("the backup's newer edits win", async () => {
  await phone.addHall('chat-a', [aQuote({ id: 'dawn', text: 'We rid', updatedAt: 0 })]);
  await phone.addTemplate(aTemplate({ name: 'Rough', updatedAt: 0, layers: [] }));
  expect((await phone.restore(zip)).updated).toMatchObject({ quotes: 1, templates: 1 });
  expect(await phone.contents()).toEqual(original);
});

test('a lost photo comes back, and one that is here is not written over', async () => {
  await phone.restore(zip);
  await phone.documents.remove('photos/beach.preview.png');
  await phone.documents.write('photos/beach.png', bytesOf('mine'));
  expect((await phone.restore(zip)).added.photos).toBe(1);
  expect(phone.documents.files).toEqual(
    new Map([...original.files, ['photos/beach.png', bytesOf('mine')]]),
  );
});

test('damaged records are left as they are, and what they held comes back beside them', async () => {
  const keys = ['hall/chat-a/record', 'hall/chat-a/page/0', 'template/mine', 'settings'];
  for (const key of keys) phone.repository.values.set(key, 'torn');
  await phone.restore(zip);
  await phone.restore(zip);

  const { halls, templates, settings } = await phone.contents();
  for (const key of keys) expect(phone.repository.values.get(key)).toBe('torn');
  expect(halls[0].quotes).toEqual(original.halls[0].quotes);
  expect(templates.map(({ name }) => name)).toEqual(['Mine', 'Mine copy']);
  expect(settings).toEqual(original.settings);
});

test.each(['hall/named/record', 'template/copy', 'settings'])(
  'a newer format under %s stops the restore before it writes',
  async (key) => {
    phone.repository.values.set(key, '{"version":2}');
    const before = await phone.stored();
    await expect(phone.restore(zip)).rejects.toThrow('newer Quipsake');
    expect(await phone.stored()).toEqual(before);
  },
);

test('a sweep at any moment of a restore takes none of its photos', async () => {
  const { write } = phone.documents;
  phone.documents.write = (path, bytes) =>
    write.call(phone.documents, path, bytes).then(() => phone.storage.sweeper.sweep());
  await phone.restore(zip);
  expect(await phone.contents()).toEqual(original);
});

test('ended at any write, it leaves no template without its photos, and a repeat finishes', async () => {
  let interruptions = 0;
  for (let isFinished = false; !isFinished; interruptions += 1) {
    const { repository, documents, restore, stored } = emptyPhone();
    let writesLeft = interruptions;
    repository.failsWhen = documents.failsWhen = (method) =>
      method === 'write' && writesLeft-- <= 0;
    isFinished = await restore(zip).then(Boolean, () => false);
    await stored();
    repository.failsWhen = documents.failsWhen = () => false;

    const restarted = emptyPhone({ repository, documents });
    const { templates, files } = await restarted.contents();
    const needed = filesOf(templates.flatMap(({ layers }) => layers));
    expect(needed.filter((path) => !files.has(path))).toEqual([]);
    await restarted.storage.sweeper.sweep();
    await restarted.restore(zip);
    expect(await restarted.contents()).toEqual(original);
  }
  expect(interruptions).toBeGreaterThan(12);
});

test('a restore that is stopped lets the sweep run again', async () => {
  const stopAmongPhotos = async () => {
    if (phone.documents.files.size > 0) throw new Error('Stopped');
  };
  await expect(phone.restore(zip, stopAmongPhotos)).rejects.toThrow('Stopped');
  await phone.storage.sweeper.sweep();
  expect(phone.documents.files.size).toBe(0);
});
