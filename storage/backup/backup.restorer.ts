import { emptyTally } from '@/rules/backup';
import type { PickedFile } from '@/services/backup.files';
import type { BackupSurvey } from '@/types/backup';
import type { Settings } from '@/types/settings';

import { openArchive } from './backup.archive';
import type { Checkpoint, Phone } from './backup.types';
import { restoreHall, surveyHall } from './hall.restorer';
import { restoreTemplates, surveyTemplates } from './template.restorer';

/** Checks the whole file, and that all of it fits on this phone. It writes nothing. */
export async function surveyBackup(
  phone: Phone,
  file: PickedFile,
  checkpoint: Checkpoint,
): Promise<BackupSurvey> {
  const { halls, settingsCell } = phone.storage;
  const archive = await openArchive(file, checkpoint);
  const { manifest } = archive;
  const [held, added, updated] = [emptyTally(), emptyTally(), emptyTally()];

  const keptIds = new Set((await halls.list()).map(({ id }) => id));
  for (const hall of manifest.halls) {
    const survey = await surveyHall(halls, archive, hall);
    held.halls += 1;
    if (!keptIds.has(hall.id)) added.halls += 1;
    else if (survey.gainsName || survey.added + survey.updated > 0) updated.halls += 1;
    held.quotes += survey.held;
    added.quotes += survey.added;
    updated.quotes += survey.updated;
  }

  const templates = await surveyTemplates(phone, archive);
  const takesSettings = manifest.settings !== null && (await settingsCell().read()).value === null;
  await checkpoint(1);
  return {
    madeOn: manifest.madeOn,
    leftOut: manifest.leftOut,
    held: { ...held, templates: manifest.templates.length, photos: templates.photosHeld },
    added: { ...added, templates: templates.added, photos: templates.photosAdded },
    updated: { ...updated, templates: templates.updated },
    takesSettings,
  };
}

/** Merges a file that has passed `surveyBackup`. Gives the backup's settings if it stored them. */
export async function mergeBackup(
  phone: Phone,
  file: PickedFile,
  checkpoint: Checkpoint,
): Promise<Settings | null> {
  const archive = await openArchive(file, checkpoint);
  const { halls, settings } = archive.manifest;
  for (const hall of halls) await restoreHall(phone.storage.halls, archive, hall);
  await restoreTemplates(phone, archive);

  // Nothing is stored until a setting is changed, so any stored value is a choice.
  const cell = phone.storage.settingsCell();
  if (!settings || (await cell.read()).value) return null;
  await cell.write(settings);
  return settings;
}
