import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { crc32 } from 'node:zlib';

import { broadcast } from '@/constants/templates/broadcast';
import { filesOf } from '@/rules/photoPaths';
import { createStorage } from '@/storage';
import { mergeBackup, surveyBackup } from '@/storage/backup/backup.restorer';
import { writeBackup } from '@/storage/backup/backup.writer';

import { MemoryBackups } from '../../doubles/memory.backups';
import { aQuote, localServices } from '../../support/halls';

export const carryOn = async () => {};
export const CHOSEN_SETTINGS = { citationStyle: 'quotes', defaultSort: 'new' };

export const manyQuotes = (count) =>
  Array.from({ length: count }, (_, index) => aQuote({ text: `Line ${index}`, createdAt: index }));

export const photoLayer = (name) => ({
  ...{ id: name, kind: 'image', z: 1, x: 0, y: 0, w: 1080, h: 1350, rotation: 0, fit: 'cover' },
  ...{ opacity: 1, locked: false },
  assetPath: `photos/${name}.png`,
  eraseMaskPath: `masks/${name}.json`,
});

export const aTemplate = (overrides) => ({
  ...broadcast,
  ...{ id: 'mine', name: 'Mine', builtIn: false, createdAt: 1, updatedAt: 1 },
  layers: broadcast.layers.toSpliced(1, 0, photoLayer('beach')),
  ...overrides,
});

/** A phone's storage, with shortcuts for filling, backing up and restoring it. */
export function emptyPhone(overrides) {
  const services = localServices({ backupFiles: new MemoryBackups(), ...overrides });
  const { backupFiles, documents, repository } = services;
  const storage = createStorage(services);
  const pick = (bytes) => Object.assign(backupFiles, { toPick: bytes }).pick();

  const phone = {
    ...services,
    services,
    storage,
    async addHall(id, quotes, details = {}) {
      await storage.halls.change(id, (hall) => hall.merge(quotes));
      await storage.halls.change(id, (hall) => hall.update(details));
    },
    /** Each of its files holds its own path. */
    async addTemplate(template) {
      for (const path of filesOf(template.layers)) await documents.write(path, bytesOf(path));
      await storage.templates.save(template);
    },
    async backUp(checkpoint = carryOn) {
      const fill = (append) => writeBackup(phone, append, checkpoint);
      const leftOut = await backupFiles.save('backup.zip', fill);
      return { leftOut, zip: backupFiles.folder.get('backup.zip') };
    },
    survey: async (zip) => surveyBackup(phone, await pick(zip), carryOn),
    async restore(zip, checkpoint = carryOn) {
      const survey = await phone.survey(zip);
      await mergeBackup(phone, await pick(zip), checkpoint);
      return survey;
    },
    /** All that a new process would read. */
    async contents() {
      await storage.halls.list();
      const { halls, templates, settingsCell } = createStorage(services);
      const ids = (await halls.list()).map(({ id }) => id).sort();
      return {
        halls: await Promise.all(ids.map((id) => halls.read(id))),
        ...(await templates.list()),
        settings: (await settingsCell().read()).value,
        files: new Map(documents.files),
      };
    },
    /** Every stored byte. */
    async stored() {
      await storage.halls.peek('wait for the queue');
      return { values: new Map(repository.values), files: new Map(documents.files) };
    },
  };
  return phone;
}

export async function usedPhone() {
  const phone = emptyPhone();
  const dawn = aQuote({ id: 'dawn', emoji: ['🔥', '😂'] });
  const scripts = aQuote({ text: '👨‍👩‍👧 می‌خواهم\n"寿司" \\ PK\u0003\u0004', createdAt: 2 });
  await phone.addHall('chat-a', [dawn, scripts], { name: 'Brunch', participantIds: ['ana'] });
  await phone.addHall('chat/b+ü', manyQuotes(130));
  await phone.addHall('named', [], { name: 'Still empty' });
  await phone.addTemplate(aTemplate());
  await phone.addTemplate(aTemplate({ id: 'copy', name: 'Mine copy', createdAt: 2 }));
  await phone.storage.settingsCell().write(CHOSEN_SETTINGS);
  return phone;
}

export const bytesOf = (text) => Uint8Array.from(strToU8(text));

export function rezip(zip, change, options) {
  const entries = unzipSync(zip);
  return zipSync(change(entries) ?? entries, options);
}

/** Changes one JSON entry and puts its checksum right, so that only its contents are at fault. */
export const withRecord = (zip, name, change) =>
  rezip(zip, (entries) => {
    function edit(entry, apply) {
      const record = JSON.parse(strFromU8(entries[entry]));
      apply(record);
      entries[entry] = bytesOf(JSON.stringify(record));
    }
    edit(name, change);
    if (name === 'quipsake.json') return;
    edit('quipsake.json', ({ halls, templates }) => {
      const parts = [...halls.flatMap(({ quotes }) => quotes), ...templates];
      const sealed = { size: entries[name].length, crc32: crc32(entries[name]) };
      Object.assign(
        parts.find((part) => part.name === name),
        sealed,
      );
    });
  });
