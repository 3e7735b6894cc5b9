import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';

import { CARD, CARD_PAPER } from '@/constants/card';
import type { Frame } from '@/types/template';

import type { RecordedLayer } from './layer.recorder';

/** Lays down a blank card `width` wide, and leaves the canvas in card pixels. */
export function beginCard(canvas: SkCanvas, width: number): void {
  'worklet';
  canvas.scale(width / CARD.width, width / CARD.width);
  canvas.clipRect({ x: 0, y: 0, ...CARD }, ClipOp.Intersect, false);
  canvas.drawColor(Skia.Color(CARD_PAPER));
}

/** Takes the canvas from card pixels to a layer's own coordinates. */
export function enterFrame(canvas: SkCanvas, { x, y, w, h, rotation }: Frame): void {
  'worklet';
  canvas.translate(x, y);
  canvas.rotate(rotation, w / 2, h / 2);
}

/** The last stage of drawing. In a frame other than its own, the picture is stretched to fill it. */
export function composeLayer(canvas: SkCanvas, recorded: RecordedLayer, frame: Frame): void {
  'worklet';
  canvas.save();
  enterFrame(canvas, frame);
  canvas.scale(frame.w / recorded.frame.w, frame.h / recorded.frame.h);
  canvas.drawPicture(recorded.picture);
  canvas.restore();
}
