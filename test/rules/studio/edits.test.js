import * as fc from 'fast-check';

import { gradient, solid } from '@/constants/templates/parts';
import { BLANK_LAYERS, NEW_PHOTO, NEW_SHAPE } from '@/constants/templates/starters';
import { readHex, stopToAdd, withFillType } from '@/rules/studio/colors';
import {
  addLayer,
  duplicateLayer,
  placeLayer,
  removeLayer,
  reorderLayer,
  roomProblem,
} from '@/rules/studio/layerEdits';
import { copyName, newTemplateName } from '@/rules/templates';
import { nameProblem } from '@/rules/validation';

import { anyLayer, holds } from '../../support/layers';

const idsOf = (layers) => layers.map(({ id }) => id);

test('z follows the order, and a locked ground stays lowest, through any edits', () => {
  const anyEdit = fc.constantFrom(
    'add',
    'duplicate',
    'remove',
    'back',
    'backward',
    'forward',
    'front',
  );
  holds(
    fc.property(fc.array(fc.tuple(anyEdit, fc.nat(), anyLayer)), (edits) => {
      const layers = edits.reduce((before, [edit, pick, added], serial) => {
        const { id } = before[pick % before.length];
        if (edit === 'add') return addLayer(before, { ...added, id: `${serial}` });
        if (edit === 'duplicate') return duplicateLayer(before, id, `${serial}`);
        if (edit === 'remove') return id === 'ground' ? before : removeLayer(before, id);
        const after = reorderLayer(before, id, edit);
        expect(idsOf(after).sort()).toEqual(idsOf(before).sort());
        return after;
      }, BLANK_LAYERS);
      expect(layers.map(({ z }) => z)).toEqual([...layers.keys()]);
      expect(layers[0].id).toBe('ground');
    }),
    100,
  );
});

test('photos arrive over the ground and under the text', () => {
  const layers = ['first', 'second'].reduce(
    (before, id) => addLayer(before, { ...NEW_PHOTO, id }),
    BLANK_LAYERS,
  );
  expect(idsOf(layers)).toEqual(['ground', 'first', 'second', 'quote', 'speaker']);
  expect(idsOf(addLayer(BLANK_LAYERS.slice(1), NEW_PHOTO))).toEqual(['photo', 'quote', 'speaker']);
  expect(idsOf(reorderLayer(layers, 'first', 'front')).at(-1)).toBe('first');
});

test('the limits on layers and photos are named', () => {
  expect(roomProblem(Array(59).fill(NEW_SHAPE.rect), 'image')).toBeNull();
  expect(roomProblem(Array(60).fill(NEW_SHAPE.rect), 'text')).toMatch('60 layers');
  expect(roomProblem(Array(3).fill(NEW_PHOTO), 'text')).toBeNull();
  expect(roomProblem(Array(3).fill(NEW_PHOTO), 'image')).toMatch('3 photos');
});

test('pinched text grows with its box', () => {
  const frame = { x: 0, y: 0, w: 1080, h: 775, rotation: 0 };
  const [, quote] = placeLayer(BLANK_LAYERS, { id: 'quote', frame, growth: 1.25 });
  expect(quote).toMatchObject({ ...frame, fontSize: 70 });
});

test('a fill remembers its other type, and a new stop changes no color', () => {
  const sunset = gradient(90, '#000000', '#FF8000');
  expect(withFillType(withFillType(sunset, 'solid'), 'gradient').stops).toEqual(sunset.stops);
  expect(withFillType(solid('#123456'), 'gradient').stops).toMatchObject([
    { offset: 0, color: '#123456' },
    { offset: 1 },
  ]);
  expect(stopToAdd(sunset)).toEqual({ offset: 0.5, color: '#804000' });
});

test.each([
  ['f80', '#FF8800'],
  [' #e11d2e ', '#E11D2E'],
  ['#FFFFFF14', '#FFFFFF14'],
  ['#FFFFFF15', '#FFFFFF15'],
  ['#12345', null],
  ['red', null],
])('"%s" is read as the color %s', (typed, color) => expect(readHex(typed)).toBe(color));

test('a suggested name is unused and within the limit', () => {
  const named = (...names) => names.map((name) => ({ name }));
  expect(newTemplateName(named('My template'))).toBe('My template 2');
  expect(copyName('Sunset copy', named('Sunset', 'Sunset copy'))).toBe('Sunset copy 2');
  expect(nameProblem(copyName('👨‍👩‍👧'.repeat(60), []))).toBeNull();
});
