import { Gesture, type GestureTouchEvent, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { withOutcome } from '@/canvas/scene.painter';
import { followBrush } from '@/rules/studio/brushing';
import type { Fingers } from '@/rules/studio/geometry';
import { followHold } from '@/rules/studio/hold';
import { outcomeOf, type Outcome } from '@/rules/studio/outcome';
import { onCard, viewportOf } from '@/rules/studio/viewport';

import type { Stage } from './useStage';

function withTouches(down: TouchData[], changed: TouchData[], areDown: boolean): TouchData[] {
  'worklet';
  const others = down.filter(({ id }) => changed.every((touch) => touch.id !== id));
  return [...others, ...(areDown ? changed : [])].sort((a, b) => a.id - b.id);
}

function follow(stage: Stage, fingers: Fingers): void {
  'worklet';
  const [room, zoom, brush] = [stage.room.get(), stage.zoom.get(), stage.brush.get()];
  const items = stage.items.get();
  const selectedId = stage.selectedId.get();

  if (!brush) {
    const view = viewportOf(room, zoom);
    const board = { layers: items.map(({ layer }) => layer), selectedId, view };
    const [first, ...rest] = fingers;
    const points: Fingers = [onCard(view, first), ...rest.map((point) => onCard(view, point))];
    stage.hold.set(followHold(stage.hold.get(), board, points));
    return;
  }

  const { layer, photo } = items.find((item) => item.layer.id === selectedId) ?? {};
  if (layer?.kind !== 'image' || !photo) return;
  const aspect = photo.image.width() / photo.image.height();
  const brushing = followBrush(stage.brushing.get(), { layer, aspect, brush, room, zoom }, fingers);
  stage.brushing.set(brushing);
  stage.zoom.set(brushing.zoom);
  stage.isBrushShown.set(false);
}

function letGo(stage: Stage): void {
  'worklet';
  stage.hold.set(null);
  stage.brushing.set(null);
}

/** The outcome stays on the canvas until React has made an edit of it and sent the layers back. */
function finish(stage: Stage): Outcome {
  'worklet';
  const outcome = outcomeOf(stage.selectedId.get(), stage.hold.get(), stage.brushing.get());
  stage.items.set(withOutcome(stage.items.get(), outcome));
  stage.selectedId.set(outcome.layerId);
  letGo(stage);
  return outcome;
}

/** Follows fingers on the canvas on the UI thread, and reports once, when the last one lifts. */
export function useStageGesture(stage: Stage, onFinished: (outcome: Outcome) => void) {
  // Kept here because `allTouches` includes a lifted finger on some platforms and not on others.
  const touches = useSharedValue<TouchData[]>([]);

  const track = (event: GestureTouchEvent, areDown: boolean) => {
    'worklet';
    touches.set(withTouches(touches.get(), event.changedTouches, areDown));
    const [first, second] = touches.get();
    if (first) follow(stage, second ? [first, second] : [first]);
    else scheduleOnRN(onFinished, finish(stage));
  };

  const press = (event: GestureTouchEvent) => {
    'worklet';
    track(event, true);
  };
  const lift = (event: GestureTouchEvent) => {
    'worklet';
    track(event, false);
  };
  const reset = () => {
    'worklet';
    touches.set([]);
    letGo(stage);
  };

  return Gesture.Pan()
    .minDistance(0)
    .onTouchesDown(press)
    .onTouchesMove(press)
    .onTouchesUp(lift)
    .onFinalize(reset);
}
