import { LIMITS } from '@/constants/limits';
import { photosWhere } from '@/rules/backup';
import { filesOf } from '@/rules/photoPaths';
import { counted } from '@/rules/text';
import type { Template } from '@/types/template';

import { storedFiles } from '../file.sweeper';
import { KEYS } from '../storage.keys';
import type { Archive } from './backup.archive';
import type { Phone } from './backup.types';
import { refusePast, unusable } from './refusals';

/** Reads what this phone has, to settle what becomes of each of the backup's templates. */
async function openShelf({ storage, services }: Phone, { manifest }: Archive) {
  const { templates, damagedCount } = await storage.templates.list();
  const keys = new Set(await services.repository.keys());
  const onPhone = new Set(await storedFiles(services.documents));

  /** `stays` is the newer edit. A damaged record is left where it is, and the id gains a `+`. */
  function place(incoming: Template): { stays: Template; change: 'added' | 'updated' | null } {
    const kept = templates.find(({ id }) => id === incoming.id);
    if (kept) {
      return incoming.updatedAt > kept.updatedAt
        ? { stays: incoming, change: 'updated' }
        : { stays: kept, change: null };
    }
    return keys.has(KEYS.template(incoming.id))
      ? place({ ...incoming, id: `${incoming.id}+` })
      : { stays: incoming, change: 'added' };
  }

  const lacking = manifest.files.filter(({ name }) => !onPhone.has(name));
  return {
    count: templates.length + damagedCount,
    place,
    /** The backup's files that this phone lacks, by path. */
    lacking: new Map(lacking.map((part) => [part.name, part])),
  };
}

/** Reads every template and photo and counts what a restore would do, writing nothing. */
export async function surveyTemplates(phone: Phone, archive: Archive) {
  const { count, place, lacking } = await openShelf(phone, archive);
  const { templates, files } = archive.manifest;
  const inBackup = new Set(files.map(({ name }) => name));
  const ids = new Set<string>();
  const counts = { added: 0, updated: 0 };
  const photosHeld: string[] = [];
  const photosAdded: string[] = [];

  for (const part of templates) {
    const incoming = await archive.template(part);
    if (ids.has(incoming.id)) throw unusable('damaged');
    ids.add(incoming.id);
    const { stays, change } = place(incoming);
    if (change) counts[change] += 1;
    photosHeld.push(...photosWhere(incoming.layers, (path) => inBackup.has(path)));
    photosAdded.push(...photosWhere(stays.layers, (path) => lacking.has(path)));
  }

  const excess = count + counts.added - LIMITS.templates;
  if (excess > 0) {
    refusePast(
      `Quipsake keeps up to ${counted(LIMITS.templates, 'template')}, and this would be ${excess} too many`,
    );
  }
  for (const part of files) await archive.bytes(part);
  return {
    ...counts,
    photosHeld: new Set(photosHeld).size,
    photosAdded: new Set(photosAdded).size,
  };
}

/** Files go in ahead of their template, so an interruption leaves no card without its photo. */
export async function restoreTemplates(phone: Phone, archive: Archive): Promise<void> {
  const { storage, services } = phone;
  const release = storage.sweeper.hold();
  try {
    const { place, lacking } = await openShelf(phone, archive);
    for (const part of archive.manifest.templates) {
      const { stays, change } = place(await archive.template(part));
      // These paths have passed the template's schema. An entry's name is only ever looked up.
      for (const path of filesOf(stays.layers)) {
        const file = lacking.get(path);
        if (file) await services.documents.write(path, await archive.bytes(file));
        lacking.delete(path);
      }
      if (change) await storage.templates.save(stays);
    }
  } finally {
    release();
  }
}
