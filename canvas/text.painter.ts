import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { isRightToLeft } from '@/rules/scripts';

import type { FittedText } from './text.fitter';
import { EM } from './text.shaper';

const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

/** Where the column starts, in ems from the slot's left edge. */
function columnStart({ block: { slot, ink, paragraph }, size }: FittedText): number {
  const spare = slot.layer.w / size - ink.left - ink.right - paragraph.getMaxWidth() / EM;
  const share = SHARE_BEFORE[slot.layer.align];
  return ink.left + spare * (isRightToLeft(slot.text) ? 1 - share : share);
}

/** In ems from the slot's top. The middle is judged by the capitals, as the eye does. */
function firstBaseline({ block: { slot, ink }, size }: FittedText, toLastBaseline: number): number {
  const spare = slot.layer.h / size - toLastBaseline;
  const top = ink.above;
  const bottom = spare - ink.below;
  const middle = Math.max(top, Math.min((spare + ink.capHeight) / 2, bottom));
  return { top, middle, bottom }[slot.layer.verticalAlign];
}

export function paintText(canvas: SkCanvas, fitted: FittedText): void {
  const { paragraph, slot, lineHeight } = fitted.block;
  const [firstLine, ...laterLines] = paragraph.getLineMetrics();
  if (!firstLine) return;

  const { w, h, opacity } = slot.layer;
  const restorePoint = canvas.save();
  if (opacity < 1) {
    const fade = Skia.Paint();
    fade.setAlphaf(opacity);
    canvas.saveLayer(fade, Skia.XYWHRect(0, 0, w, h));
    fade.dispose();
  }
  canvas.scale(fitted.size / EM, fitted.size / EM);
  const baseline = firstBaseline(fitted, laterLines.length * lineHeight);
  paragraph.paint(canvas, columnStart(fitted) * EM, baseline * EM - firstLine.baseline);
  canvas.restoreToCount(restorePoint);
}
