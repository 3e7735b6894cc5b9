import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import { CARD } from '@/constants/card';
import { placePhoto } from '@/rules/cards/photoPlacement';
import type { Outcome } from '@/rules/studio/outcome';
import type { Viewport } from '@/rules/studio/viewport';
import type { Frame, ImageLayer, TextLayer } from '@/types/template';

import { beginCard, composeLayer, enterFrame } from './layer.composer';
import { outlineStroke } from './mask.painter';
import type { Photo } from './photo.loader';
import { paintPhoto } from './photo.painter';
import type { SceneItem } from './scene.builder';

const SHARE_BEFORE = { left: 0, top: 0, center: 0.5, middle: 0.5, right: 1, bottom: 1 };

/** Text is fitted again only when a gesture ends. Until then it keeps its shape inside its box. */
function unstretched(layer: TextLayer, recorded: Frame): Frame {
  'worklet';
  const scale = Math.min(layer.w / recorded.w, layer.h / recorded.h);
  const [w, h] = [recorded.w * scale, recorded.h * scale];
  const x = (layer.w - w) * SHARE_BEFORE[layer.align];
  return { x, y: (layer.h - h) * SHARE_BEFORE[layer.verticalAlign], w, h, rotation: 0 };
}

/**
 * Shows the strokes that are not flattened yet as clips, newest first. Painting them would take a
 * screen-sized layer, or a new copy of the photo at each frame.
 */
function paintBrushedPhoto(canvas: SkCanvas, layer: ImageLayer, photo: Photo): void {
  'worklet';
  const { image, original, strokes } = photo;
  const place = placePhoto(layer, image.width() / image.height());
  for (const stroke of [...strokes].reverse()) {
    const outline = outlineStroke(stroke, place);
    if (stroke.mode === 'restore') {
      canvas.save();
      canvas.clipPath(outline, ClipOp.Intersect, false);
      paintPhoto(canvas, layer, { image: original ?? image, strokes: [] });
      canvas.restore();
    }
    canvas.clipPath(outline, ClipOp.Difference, false);
    outline.dispose();
  }
  paintPhoto(canvas, layer, { image, strokes: [] });
}

function paintItem(canvas: SkCanvas, { layer, recorded, photo }: SceneItem): void {
  'worklet';
  if (layer.kind === 'shape' && recorded) return composeLayer(canvas, recorded, layer);
  canvas.save();
  enterFrame(canvas, layer);
  if (layer.kind === 'image' && photo) paintBrushedPhoto(canvas, layer, photo);
  if (layer.kind === 'text' && recorded) {
    composeLayer(canvas, recorded, unstretched(layer, recorded.frame));
  }
  canvas.restore();
}

/** The card being edited, on a canvas in screen points. */
export function paintScene(canvas: SkCanvas, items: readonly SceneItem[], view: Viewport): void {
  'worklet';
  canvas.save();
  canvas.translate(view.origin.x, view.origin.y);
  beginCard(canvas, CARD.width * view.scale);
  for (const item of items) paintItem(canvas, item);
  canvas.restore();
}

export function withOutcome(items: SceneItem[], { layerId, moved, stroke }: Outcome): SceneItem[] {
  'worklet';
  return items.map((item) => {
    const { layer, photo } = item;
    if (layer.id !== layerId) return item;
    if (moved) return { ...item, layer: { ...layer, ...moved.frame } };
    if (!stroke || !photo) return item;
    return { ...item, photo: { ...photo, strokes: [...photo.strokes, stroke] } };
  });
}
