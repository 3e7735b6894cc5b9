import type { Point } from '@/types/studio';
import type { Frame, Layer } from '@/types/template';

import { limitGrowth, resizeFrame, type Handle } from './frames';
import {
  centerOf,
  frameAround,
  minus,
  outOfFrame,
  plus,
  times,
  turn,
  type Pinch,
} from './geometry';
import { marksOf, marksOfHandle, snapMarks, snapTurn, type Guide } from './snapping';

export interface Move {
  frame: Frame;
  guides: Guide[];
}

/** What a layer snaps to, and from how many card pixels away. */
interface Magnets {
  others: readonly Frame[];
  pull: number;
}

export function dragMove(from: Frame, shift: Point, { others, pull }: Magnets): Move {
  'worklet';
  const free = { ...from, x: Math.round(from.x + shift.x), y: Math.round(from.y + shift.y) };
  const snap = snapMarks(marksOf(free), others, pull);
  return { frame: { ...free, ...plus(free, snap.shift) }, guides: snap.guides };
}

/** A corner keeps a photo's crop and a circle's roundness; a side changes them. */
export function keepsShape(layer: Layer, handle: Handle): boolean {
  'worklet';
  const isRound = layer.kind === 'shape' && layer.shapeType === 'ellipse';
  return handle.x !== 0 && handle.y !== 0 && (isRound || layer.kind === 'image');
}

export function resizeMove(
  from: Frame,
  handle: Handle,
  shift: Point,
  isShapeKept: boolean,
  { others, pull }: Magnets,
): Move {
  'worklet';
  const free = resizeFrame(from, handle, shift, isShapeKept);
  if (from.rotation % 90 !== 0) return { frame: free, guides: [] };

  const spot = outOfFrame(free, { x: (handle.x * free.w) / 2, y: (handle.y * free.h) / 2 });
  const snap = snapMarks(marksOfHandle(spot, turn(handle, from.rotation)), others, pull);
  if (!isShapeKept) {
    return { frame: resizeFrame(free, handle, snap.shift, false), guides: snap.guides };
  }
  // The corner can only slide along its diagonal, so it meets one guide.
  const diagonal = minus(spot, centerOf(free));
  const slide = snap.shift.x / diagonal.x || snap.shift.y / diagonal.y;
  return {
    frame: resizeFrame(free, handle, times(diagonal, slide), true),
    guides: snap.shift.x ? snap.guides.slice(0, 1) : snap.guides.slice(-1),
  };
}

/** Grows and turns a layer about its center, which follows the fingers. */
export function pinchMove(from: Frame, pinch: Pinch): Move {
  'worklet';
  const growth = limitGrowth(from, pinch.growth);
  const center = plus(centerOf(from), minus(pinch.to, pinch.from));
  const [w, h] = [Math.round(from.w * growth), Math.round(from.h * growth)];
  return snapTurn(frameAround(center, w, h, from.rotation), pinch.degrees);
}
