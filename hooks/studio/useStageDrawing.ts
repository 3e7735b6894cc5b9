import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { cardShadowBlur } from '@/canvas/overlay.painter';
import { recordStage } from '@/canvas/stage.recorder';
import { useTheme } from '@/design';
import { viewportOf } from '@/rules/studio/viewport';

import type { Stage } from './useStage';

const viewApi = globalThis.SkiaViewApi;

let lastViewId = 0;
const nextViewId = () => (lastViewId += 1);

function show(viewId: number, shown: SharedValue<SkPicture | null>, picture: SkPicture | null) {
  'worklet';
  viewApi.setJsiProperty(viewId, 'picture', picture);
  shown.get()?.dispose();
  shown.set(picture);
}

/**
 * Redraws the stage whenever it changes, into the `SkiaPictureView` that is given the `nativeID`
 * returned. `<Canvas>` would wrap each frame in a picture of its own, which cannot be freed and
 * keeps the photos in memory.
 */
export function useStageDrawing(stage: Stage): string {
  const { colors } = useTheme();
  const [viewId] = useState(nextViewId);
  const shown = useSharedValue<SkPicture | null>(null);
  const shadowBlur = cardShadowBlur();

  useAnimatedReaction(
    () => {
      'worklet';
      return {
        items: stage.items.get(),
        selectedId: stage.selectedId.get(),
        view: viewportOf(stage.room.get(), stage.zoom.get()),
        hold: stage.hold.get(),
        brush: stage.brush.get(),
        brushing: stage.brushing.get(),
        isBrushShown: stage.isBrushShown.get(),
      };
    },
    (moment) => {
      'worklet';
      show(viewId, shown, recordStage(moment, colors, shadowBlur));
    },
  );

  // Skia would keep for ever a frame that was sent just after its view had gone.
  useEffect(() => () => scheduleOnUI(show, viewId, shown, null), [viewId, shown]);

  return String(viewId);
}
