import { CARD } from '@/constants/card';
import { RANGES, TOUCH } from '@/constants/studio';
import type { Point, Size } from '@/types/studio';

import { clamp, minus, plus, times, type Pinch } from './geometry';

export interface Zoom {
  factor: number;
  /** The card pixel in the middle of the room. */
  focus: Point;
}

export const WHOLE_VIEW: Zoom = { factor: 1, focus: { x: CARD.width / 2, y: CARD.height / 2 } };

/** Where the card lies in the room it is given, in screen points. */
export interface Viewport {
  room: Size;
  origin: Point;
  /** Screen points to a card pixel. */
  scale: number;
}

export function middleOf({ width, height }: Size): Point {
  'worklet';
  return { x: width / 2, y: height / 2 };
}

function scaleIn({ width, height }: Size, factor: number): number {
  'worklet';
  const inner = (length: number) => Math.max(length - 2 * TOUCH.margin, length / 2, 1);
  return factor * Math.min(inner(width) / CARD.width, inner(height) / CARD.height);
}

export function viewportOf(room: Size, { factor, focus }: Zoom): Viewport {
  'worklet';
  const scale = scaleIn(room, factor);
  return { room, scale, origin: minus(middleOf(room), times(focus, scale)) };
}

export function onCard({ origin, scale }: Viewport, point: Point): Point {
  'worklet';
  return times(minus(point, origin), 1 / scale);
}

export function onScreen({ origin, scale }: Viewport, point: Point): Point {
  'worklet';
  return plus(origin, times(point, scale));
}

/** Keeps the card pixel that was under the fingers under them, as far as the card's edges allow. */
export function zoomBy(zoom: Zoom, room: Size, pinch: Omit<Pinch, 'degrees'>): Zoom {
  'worklet';
  const factor = clamp(zoom.factor * pinch.growth, RANGES.zoom);
  const scale = scaleIn(room, factor);
  const held = onCard(viewportOf(room, zoom), pinch.from);
  const { x, y } = plus(held, times(minus(middleOf(room), pinch.to), 1 / scale));
  const within = (length: number, seen: number) => {
    const half = Math.min((seen / 2 - TOUCH.margin) / scale, length / 2);
    return { min: half, max: length - half };
  };
  const focus = {
    x: clamp(x, within(CARD.width, room.width)),
    y: clamp(y, within(CARD.height, room.height)),
  };
  return { factor, focus };
}
