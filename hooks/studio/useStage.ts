import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { SceneItem } from '@/canvas/scene.builder';
import { motion } from '@/design';
import type { Brushing } from '@/rules/studio/brushing';
import type { Hold } from '@/rules/studio/hold';
import { middleOf, WHOLE_VIEW, zoomBy } from '@/rules/studio/viewport';
import type { Brush, Size } from '@/types/studio';

/** Milliseconds for which the brush is shown after it changes. */
const BRUSH_SHOWING = 1200;

/** What the UI thread needs to follow a gesture and draw it, with no help from React. */
export function useStage(
  items: SharedValue<SceneItem[]>,
  selection: string | null,
  chosenBrush: Brush | null,
) {
  const selectedId = useSharedValue(selection);
  const brush = useSharedValue(chosenBrush);
  const isBrushShown = useSharedValue(false);
  const room = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(WHOLE_VIEW);
  const hold = useSharedValue<Hold | null>(null);
  const brushing = useSharedValue<Brushing | null>(null);

  useEffect(() => selectedId.set(selection), [selectedId, selection]);

  useEffect(() => {
    brush.set(chosenBrush);
    if (!chosenBrush) return zoom.set(WHOLE_VIEW);
    isBrushShown.set(chosenBrush.mode !== 'pan');
    const timer = setTimeout(() => isBrushShown.set(false), BRUSH_SHOWING);
    return () => clearTimeout(timer);
  }, [brush, isBrushShown, zoom, chosenBrush]);

  function fitInto({ width, height }: Size) {
    const isGliding = room.get().width === width;
    const size = { width, height };
    room.set(isGliding ? withTiming(size, { duration: motion.quick }) : size);
  }

  function magnify(growth: number) {
    const middle = middleOf(room.get());
    zoom.set(zoomBy(zoom.get(), room.get(), { from: middle, to: middle, growth }));
  }

  const stage = { items, selectedId, brush, isBrushShown, room, zoom, hold, brushing };
  return { stage, fitInto, magnify };
}

export type Stage = ReturnType<typeof useStage>['stage'];
