import type { Point, Range } from '@/types/studio';
import type { Frame } from '@/types/template';

export function clamp(value: number, { min, max }: Range): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function plus(a: Point, b: Point): Point {
  'worklet';
  return { x: a.x + b.x, y: a.y + b.y };
}

export function minus(a: Point, b: Point): Point {
  'worklet';
  return { x: a.x - b.x, y: a.y - b.y };
}

export function times({ x, y }: Point, factor: number): Point {
  'worklet';
  return { x: x * factor, y: y * factor };
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Degrees clockwise from pointing right. */
export function bearing(from: Point, to: Point): number {
  'worklet';
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** Clockwise about the origin. */
export function turn({ x, y }: Point, degrees: number): Point {
  'worklet';
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function centerOf({ x, y, w, h }: Frame): Point {
  'worklet';
  return { x: x + w / 2, y: y + h / 2 };
}

export function frameOf({ x, y, w, h, rotation }: Frame): Frame {
  'worklet';
  return { x, y, w, h, rotation };
}

export function frameAround(center: Point, w: number, h: number, rotation: number): Frame {
  'worklet';
  return { x: center.x - w / 2, y: center.y - h / 2, w, h, rotation };
}

/** From the card to a frame's own axes, whose origin is its center. */
export function intoFrame(frame: Frame, point: Point): Point {
  'worklet';
  return turn(minus(point, centerOf(frame)), -frame.rotation);
}

export function outOfFrame(frame: Frame, point: Point): Point {
  'worklet';
  return plus(centerOf(frame), turn(point, frame.rotation));
}

/** How far a point lies outside a frame: 0 when inside. */
export function gapTo(frame: Frame, point: Point): number {
  'worklet';
  const { x, y } = intoFrame(frame, point);
  return Math.hypot(Math.max(Math.abs(x) - frame.w / 2, 0), Math.max(Math.abs(y) - frame.h / 2, 0));
}

/** What one or two fingers did, as a move of their midpoint, a growth and a turn. */
export interface Pinch {
  from: Point;
  to: Point;
  growth: number;
  degrees: number;
}

export type Fingers = readonly [Point, ...Point[]];

export function pinchOf(before: Fingers, after: Fingers): Pinch {
  'worklet';
  const [a, b] = before;
  const [c, d] = after;
  if (!b || !d) return { from: a, to: c, growth: 1, degrees: 0 };
  return {
    from: times(plus(a, b), 0.5),
    to: times(plus(c, d), 0.5),
    growth: Math.max(distance(c, d), 1) / Math.max(distance(a, b), 1),
    degrees: bearing(c, d) - bearing(a, b),
  };
}
