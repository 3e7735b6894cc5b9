import { CARD } from '@/constants/card';
import type { Point } from '@/types/studio';
import type { Frame } from '@/types/template';

import { centerOf, plus, times, turn } from './geometry';

const ANGLE_STEP = 45;
const ANGLE_PULL = 4;
const AXES = ['x', 'y'] as const;
const CARD_FRAME = { x: 0, y: 0, w: CARD.width, h: CARD.height, rotation: 0 };

/** A line to show, in card pixels. */
export interface Guide {
  from: Point;
  to: Point;
}

interface Mark {
  axis: keyof Point;
  at: number;
  isCenter: boolean;
}

/** The center and the edges of the upright box around a frame. */
export function marksOf(frame: Frame): Mark[] {
  'worklet';
  const center = centerOf(frame);
  const across = turn({ x: frame.w / 2, y: 0 }, frame.rotation);
  const down = turn({ x: 0, y: frame.h / 2 }, frame.rotation);
  return AXES.flatMap((axis) => {
    const half = Math.abs(across[axis]) + Math.abs(down[axis]);
    return [0, -1, 1].map((side) => ({ axis, at: center[axis] + side * half, isCenter: !side }));
  });
}

/** The edges that move with a handle at `point`, which faces `outward` from its layer. */
export function marksOfHandle(point: Point, outward: Point): Mark[] {
  'worklet';
  return AXES.filter((axis) => Math.abs(outward[axis]) > 0.5).map((axis) => ({
    axis,
    at: point[axis],
    isCenter: false,
  }));
}

function guideThrough(point: Point, degrees: number): Guide {
  'worklet';
  const reach = turn({ x: CARD.width + CARD.height, y: 0 }, degrees);
  return { from: plus(point, times(reach, -1)), to: plus(point, reach) };
}

/** The least shift, within `pull`, that lays edge on edge or center on center of the card or others. */
export function snapMarks(moving: readonly Mark[], others: readonly Frame[], pull: number) {
  'worklet';
  const targets = [CARD_FRAME, ...others].flatMap((frame) => marksOf(frame));
  const shift = { x: 0, y: 0 };
  const guides: Guide[] = [];
  for (const axis of AXES) {
    let best: { gap: number; at: number } | null = null;
    for (const mark of moving) {
      for (const { at, isCenter, axis: targetAxis } of targets) {
        const isAlike = mark.axis === axis && targetAxis === axis && mark.isCenter === isCenter;
        const gap = at - mark.at;
        if (isAlike && Math.abs(gap) < Math.abs(best?.gap ?? pull)) best = { gap, at };
      }
    }
    if (!best) continue;
    shift[axis] = best.gap;
    guides.push(guideThrough({ x: 0, y: 0, [axis]: best.at }, axis === 'x' ? 90 : 0));
  }
  return { shift, guides };
}

/** Turns a frame to a whole angle above -180 and up to 180, drawn to the nearest 45° step. */
export function snapTurn(frame: Frame, degrees: number): { frame: Frame; guides: Guide[] } {
  'worklet';
  const free = Math.round(frame.rotation + degrees);
  const step = Math.round(free / ANGLE_STEP) * ANGLE_STEP;
  const isSnapped = Math.abs(free - step) <= ANGLE_PULL;
  const angle = isSnapped ? step : free;
  const rotation = angle - 360 * Math.ceil((angle - 180) / 360);
  return {
    frame: { ...frame, rotation },
    guides: isSnapped ? [guideThrough(centerOf(frame), rotation + 90)] : [],
  };
}
