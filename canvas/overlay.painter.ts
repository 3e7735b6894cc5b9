import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkMaskFilter,
  type SkPaint,
} from '@shopify/react-native-skia';

import { CARD } from '@/constants/card';
import type { Theme } from '@/design';
import { centerOf, times } from '@/rules/studio/geometry';
import { halfBox, handleSpot, handlesOf, rotorSpot } from '@/rules/studio/handles';
import type { Guide } from '@/rules/studio/snapping';
import { onScreen, type Viewport } from '@/rules/studio/viewport';
import type { Point } from '@/types/studio';
import type { Frame, Layer } from '@/types/template';

// Screen points.
const CORNER = 12;
const SIDE = { length: 16, thickness: 7 };
const OUTLINE = 3;
const ROTOR = 24;
const SHADOW = { drop: 2, blur: 4 };

/** Draws the editor's marks over the card, in screen points. */
export interface Pen {
  canvas: SkCanvas;
  paint: SkPaint;
  view: Viewport;
  colors: Theme['colors'];
}

/** The pen's paint, set to draw lines of a width, or to fill when given none. */
function ink({ paint }: Pen, color: string, width?: number): SkPaint {
  'worklet';
  paint.setColor(Skia.Color(color));
  paint.setStyle(width ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(width ?? 0);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

function centeredBox(width: number, height: number) {
  'worklet';
  return { x: -width / 2, y: -height / 2, width, height };
}

function drawAt({ canvas, view }: Pen, spot: Point, rotation: number, draw: () => void): void {
  'worklet';
  const { x, y } = onScreen(view, spot);
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(rotation, 0, 0);
  draw();
  canvas.restore();
}

function paintKnob(pen: Pen, width: number, height: number): void {
  'worklet';
  const radius = Math.min(width, height) / 2;
  const knob = { rect: centeredBox(width, height), rx: radius, ry: radius };
  pen.canvas.drawRRect(knob, ink(pen, pen.colors.handle));
  pen.canvas.drawRRect(knob, ink(pen, pen.colors.accent, 1.5));
}

function paintRotor(pen: Pen): void {
  'worklet';
  paintKnob(pen, ROTOR, ROTOR);
  const arrow = ink(pen, pen.colors.onAccent, 1.5);
  pen.canvas.drawArc(centeredBox(10, 10), 20, 290, false, arrow);
  pen.canvas.drawLine(4.5, -6, 4.5, -2.5, arrow);
  pen.canvas.drawLine(4.5, -2.5, 1, -2.5, arrow);
}

/** The outline and handles of a layer, which a gesture may have taken to another `frame`. */
export function paintSelection(pen: Pen, layer: Layer, frame: Frame): void {
  'worklet';
  const { canvas, view, colors } = pen;
  // Clear of the layer, so that a thin line can still be seen inside its outline.
  const around = (side: number) => Math.max(side * view.scale + OUTLINE, CORNER);
  const handles = handlesOf(layer, view.scale);
  drawAt(pen, centerOf(frame), frame.rotation, () => {
    const outline = centeredBox(around(frame.w), around(frame.h));
    // Light on dark, so that it shows on any card.
    canvas.drawRect(outline, ink(pen, layer.locked ? colors.accent : colors.scrim, OUTLINE));
    canvas.drawRect(outline, ink(pen, colors.handle, 1.25));
    if (layer.locked || handles.every(({ y }) => y === 0)) return;
    const { x, y } = times(halfBox(frame, view.scale), 2 * view.scale);
    const isStoodOff = x > outline.width + 1 || y > outline.height + 1;
    if (isStoodOff) canvas.drawRect(centeredBox(x, y), ink(pen, colors.accent, 1));
  });
  if (layer.locked) return;

  for (const handle of handles) {
    const extent = (across: number) => (across ? SIDE.thickness : SIDE.length);
    drawAt(pen, handleSpot(frame, handle, view.scale), frame.rotation, () => {
      if (handle.x && handle.y) paintKnob(pen, CORNER, CORNER);
      else paintKnob(pen, extent(handle.x), extent(handle.y));
    });
  }
  const rotor = rotorSpot(frame, layer, view);
  if (rotor) drawAt(pen, rotor, frame.rotation, () => paintRotor(pen));
}

export function paintGuide(pen: Pen, guide: Guide): void {
  'worklet';
  const [from, to] = [onScreen(pen.view, guide.from), onScreen(pen.view, guide.to)];
  pen.canvas.drawLine(from.x, from.y, to.x, to.y, ink(pen, pen.colors.guide, 1));
}

export function paintBrushRing(pen: Pen, { x, y }: Point, size: number): void {
  'worklet';
  pen.canvas.drawCircle(x, y, size / 2, ink(pen, pen.colors.scrim, OUTLINE));
  pen.canvas.drawCircle(x, y, size / 2, ink(pen, pen.colors.handle, 1.5));
}

let shadowBlur: SkMaskFilter | undefined;

/** A mask filter cannot be disposed on a phone, so it is made once and handed to each frame. */
export const cardShadowBlur = (): SkMaskFilter =>
  (shadowBlur ??= Skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW.blur, true));

export function paintCardShadow(pen: Pen, blur: SkMaskFilter): void {
  'worklet';
  const { origin, scale } = pen.view;
  const paint = ink(pen, pen.colors.scrim);
  paint.setMaskFilter(blur);
  const size = { width: CARD.width * scale, height: CARD.height * scale };
  pen.canvas.drawRect({ x: origin.x, y: origin.y + SHADOW.drop, ...size }, paint);
  paint.setMaskFilter(null);
}
