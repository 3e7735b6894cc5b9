import { useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { explain } from '@/rules/failure';
import { saveBackup, type SavedBackup } from '@/store/backup.thunks';
import { useAppDispatch } from '@/store/store.hooks';

import { Stopped, useJob } from './useJob';
import { useSingleRun } from '../useSingleRun';

const UNSAVED = "Couldn't save the backup. Check that there is room for it, or try another folder.";

export function useBackup() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { fraction, track } = useJob();
  const [saved, setSaved] = useState<SavedBackup | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  function report(error: unknown) {
    if (error instanceof Stopped) toast.failure('Backup stopped. No file was saved.');
    else setFailure(explain(error, UNSAVED));
  }

  const [save, isSaving] = useSingleRun(() => {
    setFailure(null);
    return track((checkpoint) => dispatch(saveBackup(checkpoint))).then(setSaved, report);
  });

  return { save, isSaving, fraction, saved, failure };
}
