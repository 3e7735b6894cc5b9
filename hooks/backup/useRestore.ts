import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { changesNothing } from '@/rules/backup';
import { explain } from '@/rules/failure';
import type { PickedFile } from '@/services/backup.files';
import { checkBackup, restoreBackup } from '@/store/backup.thunks';
import { useAppDispatch } from '@/store/store.hooks';
import type { BackupSurvey } from '@/types/backup';

import { Stopped, useJob } from './useJob';
import { useSingleRun } from '../useSingleRun';

const UNREAD = "The file, or the data on this phone, couldn't be read.";
const UNFINISHED =
  "Couldn't finish restoring. Nothing is lost: check that the phone has room, and restore again.";

type Step =
  | { name: 'choosing' }
  | { name: 'refused'; cause: string }
  | { name: 'checked'; file: PickedFile; survey: BackupSurvey; failure?: string }
  | { name: 'restored'; survey: BackupSurvey };

/** From choosing a file, through checking it, to merging it. */
export function useRestore() {
  const dispatch = useAppDispatch();
  const { backupFiles } = useServices();
  const toast = useToast();
  const { fraction, track } = useJob();
  const [step, setStep] = useState<Step>({ name: 'choosing' });

  const open = useRef<PickedFile | null>(null);
  useEffect(() => () => keepOpen(open, null), []);

  function finish(last: Step) {
    keepOpen(open, null);
    setStep(last);
  }

  async function pickAndCheck() {
    const file = await backupFiles.pick();
    if (!file) return;
    keepOpen(open, file);
    setStep({ name: 'choosing' });
    const survey = await track((checkpoint) => dispatch(checkBackup(file, checkpoint)));
    if (changesNothing(survey)) finish({ name: 'restored', survey });
    else setStep({ name: 'checked', file, survey });
  }

  const [choose, isChoosing] = useSingleRun(() =>
    pickAndCheck().catch((error: unknown) =>
      finish({ name: 'refused', cause: explain(error, UNREAD) }),
    ),
  );

  const [restore, isRestoring] = useSingleRun((file: PickedFile, survey: BackupSurvey) =>
    track((checkpoint) => dispatch(restoreBackup(file, checkpoint))).then(
      () => finish({ name: 'restored', survey }),
      (error: unknown) => {
        if (error instanceof Stopped) toast.failure('Restore stopped. Restore again to finish.');
        else setStep({ name: 'checked', file, survey, failure: explain(error, UNFINISHED) });
      },
    ),
  );

  return { step, fraction, choose, isChoosing, restore, isRestoring };
}

function keepOpen(slot: { current: PickedFile | null }, file: PickedFile | null) {
  slot.current?.close();
  slot.current = file;
}
