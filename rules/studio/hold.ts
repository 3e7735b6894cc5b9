import { TOUCH } from '@/constants/studio';
import type { Layer } from '@/types/template';

import { keepOnCard, type Handle } from './frames';
import {
  bearing,
  centerOf,
  distance,
  frameOf,
  gapTo,
  minus,
  pinchOf,
  type Fingers,
} from './geometry';
import { handleAt } from './handles';
import { dragMove, keepsShape, pinchMove, resizeMove, type Move } from './moves';
import { layerAt } from './picking';
import { snapTurn } from './snapping';
import type { Viewport } from './viewport';

/** What the fingers come down on. */
interface Board {
  layers: readonly Layer[];
  selectedId: string | null;
  view: Viewport;
}

/** A layer as a gesture has left it. `growth` is the part of its change in size that was pinched. */
export interface Moved extends Move {
  id: string;
  growth: number;
}

/** One gesture on the layers, from the first finger down to the last one up, in card pixels. */
export interface Hold {
  /** What is selected if the gesture moves nothing. */
  tappedId: string | null;
  layer: Layer | undefined;
  grip: Handle | 'rotor' | null;
  /** The fingers, and what they had done so far, when their number last changed. */
  start: { fingers: Fingers; moved: Moved | null };
  isPastSlop: boolean;
  moved: Moved | null;
}

function movableSelection({ layers, selectedId }: Board): Layer | undefined {
  'worklet';
  return layers.find(({ id, locked }) => id === selectedId && !locked);
}

function takeHold(board: Board, fingers: Fingers): Hold {
  'worklet';
  const [point] = fingers;
  const reach = TOUCH.reach / board.view.scale;
  const tapped = layerAt(board.layers, point, reach);
  const selected = movableSelection(board);
  const grip = selected ? handleAt(selected, point, board.view) : null;
  // The selected layer is dragged even from under others, or a covered one could never be moved.
  const isOnSelected = selected && (grip !== null || gapTo(selected, point) < reach / 2);
  const layer = isOnSelected ? selected : tapped;
  return {
    tappedId: (grip === 'rotor' ? selected : tapped)?.id ?? null,
    layer: layer?.locked ? undefined : layer,
    grip,
    start: { fingers: [point], moved: null },
    isPastSlop: false,
    moved: null,
  };
}

/** Two fingers work on the selected layer wherever they land, since it may be smaller than they are. */
function changeFingers(hold: Hold, board: Board, fingers: Fingers): Hold {
  'worklet';
  const { moved } = hold;
  const layer = moved ? hold.layer : (movableSelection(board) ?? hold.layer);
  const start = { fingers, moved };
  return { tappedId: board.selectedId, layer, grip: null, start, isPastSlop: false, moved };
}

function moveLayer(hold: Hold, layer: Layer, board: Board, fingers: Fingers): Moved | null {
  'worklet';
  const { grip, start } = hold;
  const from = frameOf(start.moved?.frame ?? layer);
  const pinch = pinchOf(start.fingers, fingers);
  const shift = minus(pinch.to, pinch.from);
  const center = centerOf(from);
  const magnets = {
    others: board.layers.filter(({ id }) => id !== layer.id),
    pull: TOUCH.snap / board.view.scale,
  };

  let move: Move;
  let growth = start.moved?.growth ?? 1;
  if (fingers.length > 1) {
    move = pinchMove(from, pinch);
    growth *= move.frame.w / from.w;
  } else if (grip === 'rotor') {
    move = snapTurn(from, bearing(center, pinch.to) - bearing(center, pinch.from));
  } else if (grip) {
    move = resizeMove(from, grip, shift, keepsShape(layer, grip), magnets);
    // Pushing it back onto the card would move the corner that has to stay put.
    if (keepOnCard(move.frame) !== move.frame) return hold.moved;
  } else {
    move = dragMove(from, shift, magnets);
  }
  const frame = keepOnCard(move.frame);
  return { id: layer.id, frame, growth, guides: frame === move.frame ? move.guides : [] };
}

/** The gesture after a finger has come down, moved or lifted. */
export function followHold(held: Hold | null, board: Board, fingers: Fingers): Hold {
  'worklet';
  const hold = held ?? takeHold(board, fingers);
  if (fingers.length !== hold.start.fingers.length) return changeFingers(hold, board, fingers);

  const hasStrayed = hold.start.fingers.some(
    (from, index) => distance(from, fingers[index] ?? from) * board.view.scale > TOUCH.slop,
  );
  if (!hold.layer || !(hold.isPastSlop || hasStrayed)) return hold;
  return { ...hold, isPastSlop: true, moved: moveLayer(hold, hold.layer, board, fingers) };
}
