import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPath,
  type SkRect,
} from '@shopify/react-native-skia';

import type { Stroke } from '@/types/mask';

import type { Photo } from './photo.loader';
import { makeSurface } from './raster.surface';

/** All that a stroke covers, on a photo that lies at `x`, `y` and is `width` wide. The caller disposes it. */
export function outlineStroke(
  { diameter, points }: Stroke,
  { x, y, width }: Omit<SkRect, 'height'>,
): SkPath {
  'worklet';
  const at = (index: number) => (points[index] ?? 0) * width;
  // The first point is visited twice, so that a tap leaves a dot.
  const builder = Skia.PathBuilder.Make();
  builder.moveTo(x + at(0), y + at(1));
  for (let index = 0; index < points.length; index += 2) {
    builder.lineTo(x + at(index), y + at(index + 1));
  }
  const line = builder.build();
  const brush = { width: diameter * width, cap: StrokeCap.Round, join: StrokeJoin.Round };
  const outline = Skia.Path.Stroke(line, brush) ?? Skia.Path.Make();
  line.dispose();
  builder.dispose();
  return outline;
}

/** In the photo's pixels. Erasing clears them; restoring paints the original back. */
export function paintStroke(canvas: SkCanvas, original: SkImage, stroke: Stroke): void {
  'worklet';
  const { mode } = stroke;
  const path = outlineStroke(stroke, { x: 0, y: 0, width: original.width() });
  const paint = Skia.Paint();
  paint.setBlendMode(mode === 'erase' ? BlendMode.Clear : BlendMode.Src);
  if (mode === 'restore') {
    const { Clamp } = TileMode;
    const shader = original.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.Nearest);
    paint.setShader(shader);
    shader.dispose();
  }
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

/**
 * A new image of the photo with its strokes applied, which the caller disposes. As the photo's
 * `image`, it makes a live stroke cost the same however many came before.
 */
export function flattenPhoto({ image, original = image, strokes }: Photo): SkImage {
  const surface = makeSurface(image.width(), image.height());
  const canvas = surface.getCanvas();
  const replace = Skia.Paint();
  replace.setBlendMode(BlendMode.Src);
  canvas.drawImage(image, 0, 0, replace);
  for (const stroke of strokes) paintStroke(canvas, original, stroke);
  const flattened = surface.makeImageSnapshot();
  replace.dispose();
  surface.dispose();
  return flattened;
}
