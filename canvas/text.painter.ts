import { BlurStyle, Skia, type SkCanvas, type SkMaskFilter } from '@shopify/react-native-skia';

import { TEXT_SHADOW } from '@/constants/card';
import { isRightToLeft } from '@/rules/cards/scripts';
import type { TextLayer } from '@/types/template';

import { roomIn, SLOT_INSET, type TextBlock } from './text.block';
import type { FittedText } from './text.fitter';
import { EM, shapeText } from './text.shaper';

const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

// A mask filter cannot be disposed on a phone, so it is made once.
let shadowBlur: SkMaskFilter | undefined;

/** In ems from the slot's left edge. */
function columnStart({ block, size }: FittedText): number {
  const spare = (block.columnAt(size) - block.paragraph.getMaxWidth()) / EM;
  const share = SHARE_BEFORE[block.slot.layer.align];
  return block.ink.left + spare * (isRightToLeft(block.slot.text) ? 1 - share : share);
}

/** In ems from the slot's top. The middle is judged by the capitals, as the eye does. */
function firstBaseline({ block, size }: FittedText, laterLines: number): number {
  const { slot, ink, lineHeight } = block;
  const spare = roomIn(slot).height / size - laterLines * lineHeight;
  const top = ink.above;
  const bottom = spare - ink.below;
  const middle = Math.max(top, Math.min((spare + ink.capHeight) / 2, bottom));
  return { top, middle, bottom }[slot.layer.verticalAlign];
}

/** A paragraph's own shadow keeps its blur at every scale, so a thumbnail would not match the card. */
function paintShadow(canvas: SkCanvas, { slot, lineHeight, paragraph }: TextBlock): void {
  shadowBlur ??= Skia.MaskFilter.MakeBlur(BlurStyle.Normal, TEXT_SHADOW.blur * EM, true);
  const foreground = Skia.Paint();
  foreground.setColor(Skia.Color(TEXT_SHADOW.color));
  foreground.setMaskFilter(shadowBlur);
  const background = Skia.Paint();
  background.setAlphaf(0);

  const shadow = shapeText(slot, lineHeight, [foreground, background]);
  shadow.layout(paragraph.getMaxWidth());
  shadow.paint(canvas, 0, TEXT_SHADOW.drop * EM);
  for (const used of [shadow, background, foreground]) used.dispose();
}

/** Fades the text as a whole, so that joined letters do not darken where they overlap. */
function beginFade(canvas: SkCanvas, { w, h, opacity }: TextLayer): void {
  const fade = Skia.Paint();
  fade.setAlphaf(opacity);
  canvas.saveLayer(fade, Skia.XYWHRect(0, 0, w, h));
  fade.dispose();
}

export function paintText(canvas: SkCanvas, fitted: FittedText): void {
  const { paragraph, slot } = fitted.block;
  const [firstLine, ...laterLines] = paragraph.getLineMetrics();
  if (!firstLine) return;

  const restorePoint = canvas.save();
  if (slot.layer.opacity < 1) beginFade(canvas, slot.layer);
  canvas.translate(SLOT_INSET, SLOT_INSET);
  canvas.scale(fitted.size / EM, fitted.size / EM);
  const baseline = firstBaseline(fitted, laterLines.length);
  canvas.translate(columnStart(fitted) * EM, baseline * EM - firstLine.baseline);
  if (slot.layer.shadow) paintShadow(canvas, fitted.block);
  paragraph.paint(canvas, 0, 0);
  canvas.restoreToCount(restorePoint);
}
