import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { minus } from '@/rules/studio/geometry';
import type { Point } from '@/types/studio';

/** Given where a finger lands, gives what to do as it shifts from there. */
type Grab = (start: Point) => (shift: Point) => void;

/** A control is drawn again as it moves, so the drag in progress is kept apart from any one render. */
function createDrag() {
  let follow = (_at: Point) => {};
  return {
    begin(grab: Grab, start: Point) {
      const onShift = grab(start);
      follow = (at) => onShift(minus(at, start));
    },
    move: (at: Point) => follow(at),
  };
}

/** The gesture of a slider or a pad. */
export function useDrag(grab: Grab, onRelease: () => void) {
  const [drag] = useState(createDrag);
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((start) => drag.begin(grab, start))
    .onUpdate((at) => drag.move(at))
    .onFinalize(() => onRelease());
}
