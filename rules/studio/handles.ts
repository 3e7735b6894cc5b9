import { TOUCH } from '@/constants/studio';
import type { Point } from '@/types/studio';
import type { Frame, Layer } from '@/types/template';

import type { Handle } from './frames';
import { centerOf, distance, intoFrame, outOfFrame } from './geometry';
import { onScreen, type Viewport } from './viewport';

const ENDS = [-1, 1].map((x) => ({ x, y: 0 }));
const SIDES = [...ENDS, ...[-1, 1].map((y) => ({ x: 0, y }))];
const CORNERS = ENDS.flatMap(({ x }) => [-1, 1].map((y) => ({ x, y })));

/** Where the rotation handle may sit, best first: past the top or bottom edge, else within it. */
const PERCHES = [1, -1].flatMap((outward) => [-1, 1].map((edge) => ({ edge, outward })));

/** Half the box that the handles sit on. It stands off a small layer, to leave room to drag it. */
export function halfBox({ w, h }: Frame, scale: number): Point {
  'worklet';
  return { x: Math.max(w / 2, TOUCH.reach / scale), y: Math.max(h / 2, TOUCH.reach / scale) };
}

/** As many handles as a thumb can tell apart. */
export function handlesOf(layer: Layer, scale: number): Handle[] {
  'worklet';
  if (layer.kind === 'shape' && layer.shapeType === 'line') return ENDS;
  const isNarrow = layer.w * scale < 2 * TOUCH.reach;
  const isShort = layer.h * scale < 2 * TOUCH.reach;
  if (isNarrow !== isShort) return SIDES;
  return isShort ? CORNERS : [...CORNERS, ...SIDES];
}

export function handleSpot(frame: Frame, handle: Handle, scale: number): Point {
  'worklet';
  const half = halfBox(frame, scale);
  return outOfFrame(frame, { x: handle.x * half.x, y: handle.y * half.y });
}

/** Its perch is chosen by where the layer is `atRest`, so that it never hops during a gesture. */
export function rotorSpot(frame: Frame, atRest: Frame, view: Viewport): Point | null {
  'worklet';
  const spotOn = (placed: Frame, { edge, outward }: (typeof PERCHES)[number]) => {
    const y = edge * (halfBox(placed, view.scale).y + (outward * TOUCH.stalk) / view.scale);
    return outOfFrame(placed, { x: 0, y });
  };
  const perch = PERCHES.find((candidate) => {
    const spot = spotOn(atRest, candidate);
    const { x, y } = onScreen(view, spot);
    const isInSight = Math.min(x, y, view.room.width - x, view.room.height - y) >= TOUCH.reach / 2;
    return isInSight && distance(spot, centerOf(atRest)) * view.scale > 2 * TOUCH.reach;
  });
  return perch ? spotOn(frame, perch) : null;
}

/** The handle that a finger on the card catches, if any. */
export function handleAt(layer: Layer, point: Point, view: Viewport): Handle | 'rotor' | null {
  'worklet';
  const reach = TOUCH.reach / view.scale;
  const half = halfBox(layer, view.scale);
  const local = intoFrame(layer, point);
  const isDeepInside = Math.min(half.x - Math.abs(local.x), half.y - Math.abs(local.y)) > reach / 2;

  const rotor = rotorSpot(layer, layer, view);
  let nearest = Math.min(rotor ? distance(rotor, point) : reach, reach);
  let caught: Handle | 'rotor' | null = nearest < reach ? 'rotor' : null;
  for (const handle of isDeepInside ? [] : handlesOf(layer, view.scale)) {
    const gap = distance(handleSpot(layer, handle, view.scale), point);
    if (gap < nearest) {
      nearest = gap;
      caught = handle;
    }
  }
  return caught;
}
