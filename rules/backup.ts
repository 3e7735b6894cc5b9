import { format } from 'date-fns/format';

import { LIMITS, MEGABYTE } from '@/constants/limits';
import type { BackupSurvey, LeftOut, Tally } from '@/types/backup';
import type { Layer } from '@/types/template';

import { Refusal } from './failure';
import { filesOf } from './photoPaths';
import { counted } from './text';

/** To the second, so that it never meets an earlier backup in the same folder. */
export const backupFileName = (now: Date): string =>
  `Quipsake-${format(now, 'yyyy-MM-dd-HHmmss')}.zip`;

export const megabytes = (bytes: number): string => `${bytes / MEGABYTE} MB`;

export function refuseOversizedBackup(bytes: number): void {
  if (bytes > LIMITS.backupBytes) {
    throw new Refusal(`A backup holds up to ${megabytes(LIMITS.backupBytes)}, and this is more.`);
  }
}

export const emptyTally = (): Tally => ({ halls: 0, quotes: 0, templates: 0, photos: 0 });

export const isEmpty = (tally: Tally): boolean =>
  Object.values(tally).every((count) => count === 0);

export const changesNothing = ({ added, updated, takesSettings }: BackupSurvey): boolean =>
  isEmpty(added) && isEmpty(updated) && !takesSettings;

/** The photos, by `assetPath`, for which the photo itself, its preview or its mask matches. */
export const photosWhere = (layers: readonly Layer[], matches: (path: string) => boolean) =>
  layers.flatMap((layer) =>
    layer.kind === 'image' && filesOf([layer]).some(matches) ? layer.assetPath : [],
  );

/** `2 damaged records and 1 missing photo`, or nothing. */
export const describeLeftOut = ({ records, photos }: LeftOut): string =>
  [
    records > 0 && counted(records, 'damaged record'),
    photos > 0 && counted(photos, 'missing photo'),
  ]
    .filter(Boolean)
    .join(' and ');

/** `14 new, 2 updated`, or nothing. */
export const describeChange = (added: number, updated: number): string =>
  Object.entries({ new: added, updated })
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${count.toLocaleString('en-US')} ${word}`)
    .join(', ');
