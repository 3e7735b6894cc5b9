import {
  BlendMode,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Stroke } from '@/types/mask';

import type { Photo } from './photo.loader';
import { makeSurface } from './raster.surface';

/** In the photo's pixels. Erasing clears them; restoring paints the original back. */
export function paintStroke(canvas: SkCanvas, original: SkImage, stroke: Stroke): void {
  'worklet';
  const { mode, diameter, points } = stroke;
  const unit = original.width();
  const at = (index: number) => (points[index] ?? 0) * unit;
  // The first point is visited twice, so that a tap leaves a dot.
  const builder = Skia.PathBuilder.Make();
  builder.moveTo(at(0), at(1));
  for (let index = 0; index < points.length; index += 2) builder.lineTo(at(index), at(index + 1));
  const path = builder.build();

  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(diameter * unit);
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
  builder.dispose();
}

/**
 * A new image of the photo with its strokes applied, which the caller disposes. As the photo's
 * `flattened`, it makes a live stroke cost the same however many came before.
 */
export function flattenPhoto({ original, flattened, strokes }: Photo): SkImage {
  'worklet';
  const surface = makeSurface(original.width(), original.height());
  const canvas = surface.getCanvas();
  const replace = Skia.Paint();
  replace.setBlendMode(BlendMode.Src);
  canvas.drawImage(flattened ?? original, 0, 0, replace);
  for (const stroke of strokes) paintStroke(canvas, original, stroke);
  const image = surface.makeImageSnapshot();
  replace.dispose();
  surface.dispose();
  return image;
}
