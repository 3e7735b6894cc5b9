import { backupFileName } from '@/rules/backup';
import type { PickedFile } from '@/services/backup.files';
import { mergeBackup, surveyBackup } from '@/storage/backup/backup.restorer';
import type { Checkpoint } from '@/storage/backup/backup.types';
import { takeStock, writeBackup } from '@/storage/backup/backup.writer';
import type { BackupSurvey, LeftOut, Tally } from '@/types/backup';

import { readHall } from './hall.thunks';
import { selectSettings, settingsChanged, settingsSlice } from './settings.slice';
import type { Thunk } from './store.types';
import { readTemplates } from './templates.thunks';

export interface SavedBackup {
  name: string;
  leftOut: LeftOut;
}

export const tallyPhone = (): Thunk<Tally> => async (_dispatch, _, phone) =>
  (await takeStock(phone)).tally;

/** Null when no place was chosen. */
export const saveBackup =
  (checkpoint: Checkpoint): Thunk<SavedBackup | null> =>
  async (_dispatch, _, phone) => {
    const name = backupFileName(new Date());
    return phone.services.backupFiles.save(name, async (append) => ({
      name,
      leftOut: await writeBackup(phone, append, checkpoint),
    }));
  };

export const checkBackup =
  (file: PickedFile, checkpoint: Checkpoint): Thunk<BackupSurvey> =>
  (_dispatch, _, phone) =>
    surveyBackup(phone, file, checkpoint);

/** For a file that has passed `checkBackup`. If it stops part of the way, what it did is shown. */
export const restoreBackup =
  (file: PickedFile, checkpoint: Checkpoint): Thunk =>
  async (dispatch, getState, phone) => {
    try {
      const settings = await mergeBackup(phone, file, checkpoint);
      // A choice that could not be stored is still a choice.
      const isUntouched = selectSettings(getState()) === settingsSlice.getInitialState().value;
      if (settings && isUntouched) dispatch(settingsChanged(settings));
    } finally {
      await Promise.all([dispatch(readHall()), dispatch(readTemplates())]);
    }
  };
