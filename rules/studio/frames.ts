import { CARD } from '@/constants/card';
import { RANGES } from '@/constants/studio';
import type { Point, Range } from '@/types/studio';
import type { Frame } from '@/types/template';

import {
  centerOf,
  clamp,
  distance,
  frameAround,
  minus,
  outOfFrame,
  plus,
  times,
  turn,
} from './geometry';

/** Card pixels of a layer that stay on the card. */
const FOOTHOLD = 60;
const SMALLEST_BY_HAND = 16;

/** How far the center may leave the card. Judged by the inscribed circle, so it holds at any turn. */
function leewayOf({ w, h }: Frame): number {
  'worklet';
  return Math.max(Math.min(w, h) / 2 - FOOTHOLD, 0);
}

export function keepOnCard<Placed extends Frame>(frame: Placed): Placed {
  'worklet';
  const center = centerOf(frame);
  const nearest = {
    x: clamp(center.x, { min: 0, max: CARD.width }),
    y: clamp(center.y, { min: 0, max: CARD.height }),
  };
  const away = distance(center, nearest);
  const excess = away - leewayOf(frame);
  // Under a pixel is left alone, so that rounding never makes a layer creep.
  if (excess < 1) return frame;
  return { ...frame, ...plus(frame, times(minus(nearest, center), excess / away)) };
}

/** The values of x and y that `keepOnCard` allows, each by itself. */
export function positionRanges(frame: Frame): Record<keyof Point, Range> {
  const along = (side: number, length: number) => ({
    min: Math.ceil(-leewayOf(frame) - side / 2),
    max: Math.floor(length + leewayOf(frame) - side / 2),
  });
  return { x: along(frame.w, CARD.width), y: along(frame.h, CARD.height) };
}

function sideRange(side: number): Range {
  'worklet';
  return { min: Math.min(side, SMALLEST_BY_HAND), max: Math.max(side, RANGES.side.max) };
}

/** The nearest growth that leaves the frame neither a speck nor larger than a layer can be. */
export function limitGrowth({ w, h }: Frame, growth: number): number {
  'worklet';
  const long = Math.max(w, h);
  const { min, max } = sideRange(long);
  const least = Math.max(min / long, RANGES.side.min / Math.min(w, h));
  return clamp(growth, { min: least, max: max / long });
}

/** A corner or the middle of a side: -1, 0 or 1 along each of the frame's own axes. */
export type Handle = Point;

/** Drags a handle by `shift`, while the opposite one stays put. */
export function resizeFrame(
  frame: Frame,
  handle: Handle,
  shift: Point,
  keepsShape: boolean,
): Frame {
  'worklet';
  const pull = turn(shift, -frame.rotation);
  const pulledW = frame.w + handle.x * pull.x;
  const pulledH = frame.h + handle.y * pull.y;
  const alongDiagonal = (pulledW * frame.w + pulledH * frame.h) / (frame.w ** 2 + frame.h ** 2);
  const growth = limitGrowth(frame, alongDiagonal);
  const w = Math.round(keepsShape ? frame.w * growth : clamp(pulledW, sideRange(frame.w)));
  const h = Math.round(keepsShape ? frame.h * growth : clamp(pulledH, sideRange(frame.h)));
  const drift = { x: (handle.x * (w - frame.w)) / 2, y: (handle.y * (h - frame.h)) / 2 };
  return frameAround(outOfFrame(frame, drift), w, h, frame.rotation);
}
