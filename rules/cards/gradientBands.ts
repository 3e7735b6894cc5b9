import { colord, type RgbaColor } from 'colord';

import type { GradientStop } from '@/types/template';

/** A stretch of a gradient, in offsets, over which its 8-bit color does not change. */
interface Band {
  from: number;
  to: number;
  /** Red, green and blue from 0 to 1. */
  rgb: number[];
}

const CHANNELS = ['r', 'g', 'b'] as const;

/** As in CSS: just long enough that the first and last stop touch opposite corners. */
export function gradientLength(width: number, height: number, angle: number): number {
  const radians = (angle * Math.PI) / 180;
  return Math.abs(width * Math.sin(radians)) + Math.abs(height * Math.cos(radians));
}

const mix = (from: RgbaColor, to: RgbaColor, share: number) =>
  CHANNELS.map((channel) => (from[channel] + (to[channel] - from[channel]) * share) / 255);

/** Bands from 0 to 1, no channel changing by more than one level in each. Stops are in order. */
export function gradientBands(stops: readonly GradientStop[]): Band[] {
  const held = [
    ...stops.slice(0, 1).map((first) => ({ ...first, offset: 0 })),
    ...stops,
    ...stops.slice(-1).map((last) => ({ ...last, offset: 1 })),
  ];
  return held.flatMap((start, index) => {
    const end = held[index + 1];
    if (!end || end.offset <= start.offset) return [];
    const from = colord(start.color).toRgb();
    const to = colord(end.color).toRgb();
    const count = Math.max(...CHANNELS.map((channel) => Math.abs(to[channel] - from[channel]))) + 1;
    const span = (end.offset - start.offset) / count;
    return Array.from({ length: count }, (_, step) => ({
      from: start.offset + step * span,
      to: start.offset + (step + 1) * span,
      rgb: mix(from, to, (step + 0.5) / count),
    }));
  });
}
