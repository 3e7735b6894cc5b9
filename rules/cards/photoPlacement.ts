import type { ImageLayer } from '@/types/template';

/**
 * Where the whole photo lies in its layer's coordinates. With `cover` it overhangs the layer.
 * A mask's point (u, v) is at (x + u * width, y + v * width).
 */
export function placePhoto({ w, h, fit }: Pick<ImageLayer, 'w' | 'h' | 'fit'>, aspect: number) {
  'worklet';
  const width = fit === 'cover' ? Math.max(w, h * aspect) : Math.min(w, h * aspect);
  const height = width / aspect;
  return { x: (w - width) / 2, y: (h - height) / 2, width, height };
}
