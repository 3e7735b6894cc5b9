import { ClipOp, FilterMode, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';

import { placePhoto } from '@/rules/cards/photoPlacement';
import type { ImageLayer } from '@/types/template';

import { paintStroke } from './mask.painter';
import type { Photo } from './photo.loader';

/** In the layer's coordinates. */
export function paintPhoto(canvas: SkCanvas, layer: ImageLayer, photo: Photo): void {
  'worklet';
  const { image, original, strokes } = photo;
  const place = placePhoto(layer, image.width() / image.height());
  const scale = place.width / image.width();
  const paint = Skia.Paint();
  paint.setAlphaf(layer.opacity);

  const restorePoint = canvas.save();
  canvas.clipRect({ x: 0, y: 0, width: layer.w, height: layer.h }, ClipOp.Intersect, true);
  if (strokes.length > 0) {
    // On a layer of its own, so that erasing clears the photo and not what lies beneath it.
    canvas.clipRect(place, ClipOp.Intersect, true);
    canvas.saveLayer(paint);
    paint.setAlphaf(1);
  }
  canvas.translate(place.x, place.y);
  canvas.scale(scale, scale);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
  for (const stroke of strokes) paintStroke(canvas, original ?? image, stroke);
  canvas.restoreToCount(restorePoint);
  paint.dispose();
}
