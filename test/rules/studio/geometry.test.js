import * as fc from 'fast-check';

import { NEW_PHOTO, NEW_SHAPE } from '@/constants/templates/starters';
import { placePhoto } from '@/rules/cards/photoPlacement';
import { followBrush } from '@/rules/studio/brushing';
import { keepOnCard } from '@/rules/studio/frames';
import { handleAt, handleSpot, handlesOf } from '@/rules/studio/handles';
import { followHold } from '@/rules/studio/hold';
import { dragMove, resizeMove } from '@/rules/studio/moves';
import { outcomeOf } from '@/rules/studio/outcome';
import { layerAt } from '@/rules/studio/picking';
import { snapTurn } from '@/rules/studio/snapping';
import { onCard, onScreen, viewportOf, WHOLE_VIEW, zoomBy } from '@/rules/studio/viewport';

import { anyFrame, anyLayer, anyPoint, holds } from '../../support/layers';

const room = { width: 320, height: 302 };
const view = viewportOf(room, WHOLE_VIEW);
const ground = { ...NEW_SHAPE.rect, id: 'ground', x: 0, y: 0, w: 1080, h: 1350, locked: true };
const magnets = { others: [], pull: 20 };

/** The point at shares from -1 to 1 of a frame's own axes, worked out apart from the rules. */
function spot({ x, y, w, h, rotation }, across, down) {
  const [dx, dy] = [(across * w) / 2, (down * h) / 2];
  const [length, angle] = [Math.hypot(dx, dy), Math.atan2(dy, dx) + (rotation * Math.PI) / 180];
  return { x: x + w / 2 + length * Math.cos(angle), y: y + h / 2 + length * Math.sin(angle) };
}

const near = ({ x, y }, digits = 4) => ({
  x: expect.closeTo(x, digits),
  y: expect.closeTo(y, digits),
});

function gesture(layers, selectedId, ...steps) {
  const board = { layers, selectedId, view };
  const hold = steps.reduce((held, fingers) => followHold(held, board, fingers), null);
  return outcomeOf(selectedId, hold, null);
}

test('resizing leaves the opposite corner or side where it was, at any rotation', () => {
  const anyHandle = anyPoint(1).filter(({ x, y }) => x || y);
  holds(
    fc.property(anyFrame, anyHandle, anyPoint(3000), fc.boolean(), (from, handle, shift, keeps) => {
      const { frame } = resizeMove(
        from,
        handle,
        shift,
        keeps && handle.x * handle.y !== 0,
        magnets,
      );
      expect(spot(frame, -handle.x, -handle.y)).toEqual(near(spot(from, -handle.x, -handle.y)));
      expect(Math.min(frame.w, frame.h)).toBeGreaterThanOrEqual(2);
      expect(Math.max(frame.w, frame.h)).toBeLessThanOrEqual(4000);
    }),
  );
});

test('a corner pulled far off the card still leaves the opposite one where it was', () => {
  const roomy = anyFrame.filter(({ w, h }) => Math.min(w, h) > 250);
  holds(
    fc.property(roomy, anyPoint(3000), (from, to) => {
      const layer = { ...NEW_SHAPE.rect, ...from };
      const { moved } = gesture([layer], layer.id, [spot(from, 1, 1)], [to]);
      expect(spot(moved?.frame ?? from, -1, -1)).toEqual(near(spot(from, -1, -1)));
    }),
  );
});

test('a corner of a turned layer follows the finger', () => {
  const layer = { ...NEW_SHAPE.rect, rotation: 30 };
  const to = { x: 800, y: 1100 };
  const { moved } = gesture([layer], layer.id, [spot(layer, 1, 1)], [to]);
  expect(spot(moved.frame, 1, 1)).toEqual(near(to, -0.3));
});

test('no fingers can lose a layer off the card, or move a locked one', () => {
  const anySteps = fc.array(fc.array(anyPoint(4000), { minLength: 1, maxLength: 2 }));
  holds(
    fc.property(anyLayer, anySteps, (layer, steps) => {
      const { moved } = gesture([layer], layer.id, [spot(layer, 0, 0)], ...steps);
      if (layer.locked) expect(moved).toBeNull();
      const frame = moved?.frame ?? layer;
      const { x, y } = spot(frame, 0, 0);
      const offCard = Math.hypot(Math.max(-x, x - 1080, 0), Math.max(-y, y - 1350, 0));
      expect(offCard).toBeLessThan(Math.min(frame.w, frame.h) / 2);
      expect(keepOnCard(frame)).toBe(frame);
    }),
  );
});

test('a tap finds the topmost layer anywhere inside it, and not beyond its corners', () => {
  holds(
    fc.property(anyFrame, anyPoint(99), (frame, { x, y }) => {
      expect(layerAt([ground, { ...frame }, frame], spot(frame, x / 100, y / 100), 60)).toBe(frame);
      const beyond = spot(frame, 1 + 130 / frame.w, 1 + 130 / frame.h);
      expect(layerAt([ground, frame], beyond, 60)).not.toBe(frame);
    }),
  );
});

test('a thin line is found from beside it, but does not hide a small layer under it', () => {
  const line = { x: 240, y: 674, w: 600, h: 2, rotation: 45 };
  const beside = spot(line, 0.5, 40);
  const dot = { x: beside.x - 12, y: beside.y - 12, w: 24, h: 24, rotation: 0 };
  expect(layerAt([ground, line], beside, 60)).toBe(line);
  expect(layerAt([ground, dot, line], beside, 60)).toBe(dot);
});

test('every handle can be caught, and even a speck has a middle to drag by', () => {
  holds(
    fc.property(anyLayer, (layer) => {
      for (const handle of handlesOf(layer, view.scale)) {
        expect(handleAt(layer, handleSpot(layer, handle, view.scale), view)).toBe(handle);
      }
      expect(handleAt(layer, spot(layer, 0, 0), view)).toBeNull();
    }),
  );
});

test('a covered layer is dragged while selected, but a tap selects its cover', () => {
  const layers = [NEW_SHAPE.rect, NEW_SHAPE.ellipse];
  const middle = { x: 540, y: 675 };
  expect(gesture(layers, 'rect', [middle], [{ x: 545, y: 680 }])).toMatchObject({
    layerId: 'ellipse',
    moved: null,
  });
  expect(gesture(layers, 'rect', [middle], [{ x: 540, y: 300 }]).moved.id).toBe('rect');
});

test('a drag snaps to centers and edges, with a guide for each', () => {
  const box = { x: 0, y: 0, w: 200, h: 100, rotation: 90 };
  const others = [{ x: 0, y: 900, w: 10, h: 300, rotation: 0 }];
  const snapped = dragMove(box, { x: 430, y: 760 }, { others, pull: 20 });
  expect(snapped.frame).toMatchObject(near({ x: 440, y: 750 }));
  expect(snapped.guides).toMatchObject([{ to: { x: expect.closeTo(540) } }, { to: { y: 900 } }]);
  expect(dragMove(box, { x: 300, y: 300 }, magnets)).toMatchObject({
    frame: { x: 300, y: 300 },
    guides: [],
  });
});

test.each([
  [42, 45],
  [38, 38],
  [-178, 180],
  [268, -90],
  [723, 0],
])('a turn of %d° comes to %d°', (degrees, rotation) => {
  expect(snapTurn(NEW_SHAPE.rect, degrees).frame.rotation).toBe(rotation);
});

describe('the brush', () => {
  const brush = { mode: 'erase', size: 20 };
  const brushed = (easel, ...steps) =>
    steps.reduce((held, fingers) => followBrush(held, { room, brush, ...easel }, fingers), null);
  const whole = { layer: NEW_PHOTO, aspect: 1, zoom: WHOLE_VIEW };

  test('lands under the finger on any photo, at any zoom', () => {
    const anyFit = fc.constantFrom('cover', 'contain');
    const anyAspect = fc.constantFrom(0.5, 1, 4 / 3);
    holds(
      fc.property(
        anyFrame,
        anyFit,
        anyAspect,
        fc.integer({ min: 1, max: 8 }),
        anyPoint(300),
        (frame, fit, aspect, factor, tip) => {
          const [layer, zoom] = [
            { ...frame, fit },
            { ...WHOLE_VIEW, factor },
          ];
          const { points, diameter } = brushed({ layer, aspect, zoom }, [tip]).stroke;
          const { x, y, width } = placePhoto(layer, aspect);
          const [across, down] = [x + points[0] * width, y + points[1] * width];
          const drawn = spot(frame, (2 * across) / frame.w - 1, (2 * down) / frame.h - 1);
          const zoomed = viewportOf(room, zoom);
          expect(onScreen(zoomed, drawn)).toEqual(near(tip, 0));
          expect(diameter * width * zoomed.scale).toBeCloseTo(brush.size, 0);
        },
      ),
    );
  });

  test('leaves nothing when it misses the photo, or when a second finger starts a pinch', () => {
    const middle = { x: 160, y: 150 };
    expect(outcomeOf('photo', null, brushed(whole, [middle])).stroke).not.toBeNull();
    expect(outcomeOf('photo', null, brushed(whole, [{ x: 5, y: 5 }])).stroke).toBeNull();
    expect(brushed(whole, [middle], [middle, { x: 200, y: 150 }]).stroke).toBeNull();
  });

  test('zooms about the fingers, and comes back to the whole card', () => {
    const at = { x: 130, y: 100 };
    const close = zoomBy(WHOLE_VIEW, room, { from: at, to: at, growth: 4 });
    expect(onCard(viewportOf(room, close), at)).toEqual(near(onCard(view, at)));
    expect(zoomBy(close, room, { from: at, to: at, growth: 0.01 })).toEqual({
      factor: 1,
      focus: near(WHOLE_VIEW.focus),
    });
  });
});
