import * as fc from 'fast-check';

import { keepOnCard } from '@/rules/studio/frames';
import { FONT_IDS } from '@/types/template';

const between = (min, max) => fc.integer({ min, max });
const share = between(0, 100).map((percent) => percent / 100);
const record = (fields) => fc.record(fields, { noNullPrototype: true });
const hex = fc.stringMatching(/^#[0-9A-F]{6}([0-9A-F]{2})?$/);

export const anyPoint = (reach) => record({ x: between(-reach, reach), y: between(-reach, reach) });

export const anyFrame = record({
  x: between(-500, 1000),
  y: between(-500, 1300),
  w: between(2, 1500),
  h: between(2, 1500),
  rotation: fc.oneof(between(-179, 180), fc.constantFrom(0, 90, 180, -90)),
}).map(keepOnCard);

const anyContent = fc.oneof(
  record({
    kind: fc.constant('shape'),
    shapeType: fc.constantFrom('rect', 'ellipse', 'line'),
    cornerRadius: between(0, 300),
    fill: record({
      type: fc.constantFrom('solid', 'gradient'),
      color: hex,
      stops: fc.array(record({ offset: share, color: hex }), { minLength: 2, maxLength: 4 }),
      angle: between(0, 360),
    }),
  }),
  record({
    kind: fc.constant('text'),
    binding: fc.constantFrom('quoteText', 'speaker', 'date', 'static'),
    staticText: fc.option(fc.string({ unit: 'grapheme' })),
    fontId: fc.constantFrom(...FONT_IDS),
    fontSize: between(12, 320),
    color: hex,
    align: fc.constantFrom('left', 'center', 'right'),
    maxLines: between(1, 30),
    verticalAlign: fc.constantFrom('top', 'middle', 'bottom'),
    letterSpacing: between(-5, 40),
    grow: fc.boolean(),
    capitals: fc.boolean(),
    shadow: fc.boolean(),
  }),
  record({
    kind: fc.constant('image'),
    assetPath: fc.uuid().map((id) => `photos/${id}.jpg`),
    eraseMaskPath: fc.option(fc.uuid().map((id) => `masks/${id}.json`)),
    fit: fc.constantFrom('cover', 'contain'),
  }),
);

/** Anything that the Studio's controls can make. */
export const anyLayer = fc
  .tuple(record({ id: fc.uuid(), opacity: share, locked: fc.boolean() }), anyFrame, anyContent)
  .map((parts) => Object.assign({ z: 0 }, ...parts));

export const holds = (property, numRuns = 300) => fc.assert(property, { seed: 5, numRuns });
