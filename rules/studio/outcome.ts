import type { Stroke } from '@/types/mask';

import type { Brushing } from './brushing';
import type { Hold, Moved } from './hold';

/** What a gesture on the canvas comes to if it ends now. */
export interface Outcome {
  /** The layer to select, which is also the one moved or brushed. */
  layerId: string | null;
  moved: Moved | null;
  stroke: Stroke | null;
}

export function outcomeOf(
  selectedId: string | null,
  hold: Hold | null,
  brushing: Brushing | null,
): Outcome {
  'worklet';
  if (hold) return { layerId: hold.moved?.id ?? hold.tappedId, moved: hold.moved, stroke: null };
  const stroke = brushing?.hasTouchedPhoto ? brushing.stroke : null;
  return { layerId: selectedId, moved: null, stroke };
}
