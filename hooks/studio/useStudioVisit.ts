import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { BLANK_LAYERS } from '@/constants/templates/starters';
import { useServices, useStorage } from '@/contexts/ServicesContext';
import type { Layers } from '@/rules/studio/layerEdits';
import { MaskLedger } from '@/storage/mask.ledger';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import { studioDraftChanged } from '@/store/studioDraft.slice';
import { sweepFiles } from '@/store/templates.thunks';
import type { Template } from '@/types/template';

import { useTemplates } from '../cards/useTemplates';

/** What stays the same from opening the Studio to leaving it. */
export interface Visit {
  source: Template | undefined;
  newId: string;
  /** The layers that count as unchanged. */
  baseline: Layers;
  /** Unsaved work that was picked up again. */
  resumed: Layers | undefined;
  masks: MaskLedger;
}

type Obstacle = 'loading' | 'otherWork' | 'unreadable' | 'full';

/** Begins a visit as soon as nothing stands in the way. No file is swept until it ends. */
export function useStudioVisit(templateId: string | undefined) {
  const dispatch = useAppDispatch();
  const { sweeper } = useStorage();
  const { documents } = useServices();
  const own = useTemplates();
  const [sourceId, setSourceId] = useState(templateId ?? null);
  const [freshId] = useState(() => randomUUID());
  const [visit, setVisit] = useState<Visit>();
  const draft = useAppSelector(({ studioDraft: { value } }) => {
    const isOwn = value?.newId === visit?.newId;
    return isOwn ? null : value;
  });
  // An earlier visit's draft turns up this late when a failed read is tried again.
  if (visit && draft) setVisit(undefined);

  useEffect(() => {
    const release = sweeper.hold();
    return () => {
      release();
      void dispatch(sweepFiles());
    };
  }, [dispatch, sweeper]);

  const source = [...BUILT_IN_TEMPLATES, ...own.templates].find(({ id }) => id === sourceId);

  function findObstacle(): Obstacle | null {
    if (own.status === 'loading') return 'loading';
    if (draft && draft.sourceId !== sourceId) return 'otherWork';
    if (own.status === 'failed' && sourceId !== null && !source) return 'unreadable';
    const isFull = own.templates.length + own.damagedCount >= LIMITS.templates;
    return isFull && !draft && (!source || source.builtIn) ? 'full' : null;
  }

  const obstacle = findObstacle();
  if (!visit && !obstacle) {
    setVisit({
      source,
      newId: draft?.newId ?? freshId,
      baseline: source?.layers ?? BLANK_LAYERS,
      resumed: draft?.layers,
      masks: new MaskLedger(documents),
    });
  }

  return {
    visit,
    obstacle,
    retry: own.retry,
    resumeOtherWork: () => setSourceId(draft?.sourceId ?? null),
    discardOtherWork: () => dispatch(studioDraftChanged(null)),
  };
}
