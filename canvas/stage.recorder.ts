import { Skia, type SkMaskFilter, type SkPicture } from '@shopify/react-native-skia';

import type { Theme } from '@/design';
import type { Brushing } from '@/rules/studio/brushing';
import type { Hold } from '@/rules/studio/hold';
import { outcomeOf } from '@/rules/studio/outcome';
import { middleOf, type Viewport } from '@/rules/studio/viewport';
import type { Brush } from '@/types/studio';

import {
  paintBrushRing,
  paintCardShadow,
  paintGuide,
  paintSelection,
  type Pen,
} from './overlay.painter';
import type { SceneItem } from './scene.builder';
import { paintScene, withOutcome } from './scene.painter';

interface Moment {
  items: SceneItem[];
  selectedId: string | null;
  view: Viewport;
  hold: Hold | null;
  brush: Brush | null;
  brushing: Brushing | null;
  isBrushShown: boolean;
}

function paintMarks(pen: Pen, moment: Moment): void {
  'worklet';
  const { items, selectedId, view, hold, brush, brushing, isBrushShown } = moment;
  if (brush) {
    const tip = isBrushShown ? middleOf(view.room) : brushing?.tip;
    if (tip) paintBrushRing(pen, tip, brush.size);
    return;
  }
  const moved = hold?.moved;
  for (const guide of moved?.guides ?? []) paintGuide(pen, guide);
  const selected = items.find(({ layer }) => layer.id === (moved?.id ?? selectedId));
  if (selected) paintSelection(pen, selected.layer, moved?.frame ?? selected.layer);
}

/** One frame of the Studio's canvas, which the caller disposes. */
export function recordStage(
  moment: Moment,
  colors: Theme['colors'],
  shadowBlur: SkMaskFilter,
): SkPicture {
  'worklet';
  const { items, selectedId, view, hold, brushing } = moment;
  const recorder = Skia.PictureRecorder();
  const pen = { canvas: recorder.beginRecording(), paint: Skia.Paint(), view, colors };
  paintCardShadow(pen, shadowBlur);
  paintScene(pen.canvas, withOutcome(items, outcomeOf(selectedId, hold, brushing)), view);
  paintMarks(pen, moment);
  const picture = recorder.finishRecordingAsPicture();
  pen.paint.dispose();
  recorder.dispose();
  return picture;
}
