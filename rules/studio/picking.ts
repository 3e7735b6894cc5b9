import type { Point } from '@/types/studio';
import type { Frame } from '@/types/template';

import { gapTo } from './geometry';

/**
 * The topmost layer at a point. A thin layer above it counts as up to twice `reach` thick, but
 * never so thick that it hides a small layer that was hit squarely.
 */
export function layerAt<Placed extends Frame>(
  layers: readonly Placed[],
  point: Point,
  reach: number,
): Placed | undefined {
  'worklet';
  const hitIndex = layers.map((layer) => gapTo(layer, point)).lastIndexOf(0);
  const hit = layers[hitIndex];
  const allowance = hit ? Math.min(reach, hit.w / 4, hit.h / 4) : reach;
  const nearMisses = layers
    .slice(hitIndex + 1)
    .filter((layer) => gapTo(layer, point) <= allowance - Math.min(layer.w, layer.h) / 2);
  return nearMisses.sort((a, b) => gapTo(b, point) - gapTo(a, point)).pop() ?? hit;
}
