import {
  ClipOp,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkRRect,
  type SkShader,
} from '@shopify/react-native-skia';
import { colord } from 'colord';

import { gradientBands, gradientLength } from '@/rules/cards/gradientBands';
import type { GradientStop, ShapeLayer } from '@/types/template';

/** Card pixels by which a band runs under the next, so that no seam shows when it is turned. */
const BAND_OVERLAP = 1;
/** Card pixels at a shape's edge that are left to the shader, because bands would make it jagged. */
const RIM = 4;

function outlineOf({ shapeType, w, h, cornerRadius }: ShapeLayer, inset = 0): SkRRect {
  const box = Skia.XYWHRect(inset, inset, w - 2 * inset, h - 2 * inset);
  if (shapeType === 'ellipse') return Skia.RRectXY(box, w / 2 - inset, h / 2 - inset);
  const radius = Math.max(0, Math.min(cornerRadius, w / 2, h / 2) - inset);
  return Skia.RRectXY(box, radius, radius);
}

/** The pixels a shader would give inside the rim, but filled a row at a time instead of one by one. */
function paintBands(canvas: SkCanvas, layer: ShapeLayer, stops: GradientStop[]): void {
  const { w, h, fill } = layer;
  const length = gradientLength(w, h, fill.angle);
  const reach = Math.hypot(w, h);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);

  canvas.save();
  canvas.clipRRect(outlineOf(layer, RIM), ClipOp.Intersect, false);
  canvas.translate(w / 2, h / 2);
  canvas.rotate(fill.angle - 180, 0, 0);
  canvas.translate(0, -length / 2);
  for (const { from, to, rgb } of gradientBands(stops)) {
    const height = (to - from) * length + BAND_OVERLAP;
    paint.setColor(Float32Array.of(...rgb, 1));
    canvas.drawRect({ x: -reach, y: from * length, width: 2 * reach, height }, paint);
  }
  canvas.restore();
  paint.dispose();
}

function shaderOf({ w, h, fill }: ShapeLayer, stops: GradientStop[]): SkShader {
  const half = gradientLength(w, h, fill.angle) / 2;
  const radians = (fill.angle * Math.PI) / 180;
  const [across, up] = [half * Math.sin(radians), half * Math.cos(radians)];
  return Skia.Shader.MakeLinearGradient(
    { x: w / 2 - across, y: h / 2 + up },
    { x: w / 2 + across, y: h / 2 - up },
    stops.map(({ color }) => Skia.Color(color)),
    stops.map(({ offset }) => offset),
    TileMode.Clamp,
  );
}

function paintGradient(canvas: SkCanvas, layer: ShapeLayer, paint: SkPaint): void {
  const { w, h, fill, opacity } = layer;
  const stops = [...fill.stops].sort((a, b) => a.offset - b.offset);
  const isOpaque = opacity === 1 && stops.every(({ color }) => colord(color).alpha() === 1);
  const shader = shaderOf(layer, stops);
  paint.setShader(shader);
  paint.setAlphaf(opacity);

  if (isOpaque && Math.min(w, h) > 4 * RIM) {
    canvas.drawDRRect(outlineOf(layer), outlineOf(layer, 2 * RIM), paint);
    paintBands(canvas, layer, stops);
  } else {
    canvas.drawRRect(outlineOf(layer), paint);
  }
  shader.dispose();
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
