import { useEffect, useEffectEvent, useRef } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { isSame } from '@/rules/studio/history';
import { faultChanged } from '@/store/faults.slice';
import { useAppDispatch } from '@/store/store.hooks';
import { studioDraftChanged, studioDraftSlice } from '@/store/studioDraft.slice';

import { useLeaveGuard } from '../useLeaveGuard';
import type { Editor } from './useEditor';
import type { Visit } from './useStudioVisit';

/** Milliseconds of rest after which a moving control or a run of strokes is written. */
const LULL = 200;

/** Keeps unsaved work as a draft, and asks before it is dropped. Call the result once it is saved. */
export function useStudioDraft(visit: Visit, { layers, isSettled }: Editor): () => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const latest = useRef(layers);
  const isDropped = useRef(false);
  const hasChanges = !isSame(layers, visit.baseline);

  const welcomeBack = useEffectEvent(() => toast.success('Picked up where you left off'));
  useEffect(() => {
    if (visit.resumed) welcomeBack();
  }, [visit]);

  useEffect(() => {
    const { source, newId, masks } = visit;
    const draft = { sourceId: source?.id ?? null, newId, layers: [...layers] };
    const isWanted = () => latest.current === layers && !isDropped.current;
    function keep() {
      if (!isWanted()) return;
      masks.write(layers).then(
        () => isWanted() && dispatch(studioDraftChanged(hasChanges ? draft : null)),
        () => dispatch(faultChanged({ name: studioDraftSlice.name, fault: 'unsaved' })),
      );
    }

    latest.current = layers;
    if (isSettled && masks.owedBy(layers).length === 0) keep();
    // Never cleared, so that the last change is kept even if the screen is taken away.
    else setTimeout(keep, LULL);
  }, [dispatch, visit, layers, isSettled, hasChanges]);

  function drop() {
    isDropped.current = true;
    dispatch(studioDraftChanged(null));
  }

  const allowLeaving = useLeaveGuard({
    hasChanges,
    title: 'Discard your changes?',
    message: visit.source
      ? 'The template will stay as it was.'
      : "This template hasn't been saved.",
    onDiscard: drop,
  });

  return () => {
    drop();
    allowLeaving();
  };
}
