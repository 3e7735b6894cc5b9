import {
  ClipOp,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkRRect,
} from '@shopify/react-native-skia';
import { colord } from 'colord';

import { gradientBands, gradientLength } from '@/rules/gradientBands';
import type { GradientStop, ShapeLayer } from '@/types/template';

/** Card pixels by which a band runs under the next, so that no seam shows when it is turned. */
const BAND_OVERLAP = 1;

function outlineOf({ shapeType, w, h, cornerRadius }: ShapeLayer): SkRRect {
  const box = Skia.XYWHRect(0, 0, w, h);
  if (shapeType === 'ellipse') return Skia.RRectXY(box, w / 2, h / 2);
  const radius = Math.min(cornerRadius, w / 2, h / 2);
  return Skia.RRectXY(box, radius, radius);
}

/** A gradient that runs from y = 0 down to `length`, and `reach` to either side of x = 0. */
interface Ramp {
  stops: GradientStop[];
  length: number;
  reach: number;
}

/** The pixels a shader would give, but filled a row at a time instead of computed one by one. */
function paintBands(canvas: SkCanvas, { stops, length, reach }: Ramp, paint: SkPaint): void {
  paint.setAntiAlias(false);
  for (const { from, to, rgb } of gradientBands(stops)) {
    const top = from === 0 ? -reach : from * length;
    const bottom = to * length > length - BAND_OVERLAP ? length + reach : to * length;
    paint.setColor(Float32Array.of(...rgb, 1));
    canvas.drawRect(
      { x: -reach, y: top, width: 2 * reach, height: bottom - top + BAND_OVERLAP },
      paint,
    );
  }
}

function paintShaded(canvas: SkCanvas, { stops, length }: Ramp, paint: SkPaint): void {
  const shader = Skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: 0, y: length },
    stops.map(({ color }) => Skia.Color(color)),
    stops.map(({ offset }) => offset),
    TileMode.Clamp,
  );
  paint.setShader(shader);
  canvas.drawPaint(paint);
  shader.dispose();
}

function paintGradient(canvas: SkCanvas, layer: ShapeLayer, paint: SkPaint): void {
  const { w, h, fill, opacity } = layer;
  const stops = [...fill.stops].sort((a, b) => a.offset - b.offset);
  const ramp = { stops, length: gradientLength(w, h, fill.angle), reach: Math.hypot(w, h) };
  const isOpaque = opacity === 1 && stops.every(({ color }) => colord(color).alpha() === 1);

  canvas.save();
  canvas.clipRRect(outlineOf(layer), ClipOp.Intersect, true);
  canvas.translate(w / 2, h / 2);
  canvas.rotate(fill.angle - 180, 0, 0);
  canvas.translate(0, -ramp.length / 2);
  paint.setAlphaf(opacity);
  (isOpaque ? paintBands : paintShaded)(canvas, ramp, paint);
  canvas.restore();
}

export function paintShape(canvas: SkCanvas, layer: ShapeLayer): void {
  const { fill, opacity } = layer;
  const paint = Skia.Paint();
  if (fill.type === 'gradient' && fill.stops.length > 0) {
    paintGradient(canvas, layer, paint);
  } else if (fill.color) {
    paint.setColor(Skia.Color(fill.color));
    paint.setAlphaf(colord(fill.color).alpha() * opacity);
    canvas.drawRRect(outlineOf(layer), paint);
  }
  paint.dispose();
}
