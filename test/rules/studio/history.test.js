import * as fc from 'fast-check';

import { commit, redo, settle, shownIn, startHistory, tryOut, undo } from '@/rules/studio/history';

import { holds } from '../../support/layers';

const repeat = (count, step, start) => Array.from({ length: count }).reduce(step, start);

test('any run of edits, drags, undos and redos matches a list with a cursor', () => {
  const value = fc.nat(20);
  const anyAction = fc.oneof(
    { weight: 3, arbitrary: fc.record({ edit: value }) },
    { weight: 3, arbitrary: fc.record({ drag: fc.array(value, { minLength: 1 }) }) },
    fc.constantFrom('undo', 'redo'),
  );
  holds(
    fc.property(fc.array(anyAction, { maxLength: 200, size: 'max' }), (actions) => {
      let history = startHistory(0);
      let [states, cursor] = [[0], 0];
      for (const action of [...actions, ...Array(60).fill('undo'), ...Array(60).fill('redo')]) {
        if (action === 'undo') [history, cursor] = [undo(history), Math.max(cursor - 1, 0)];
        else if (action === 'redo')
          [history, cursor] = [redo(history), Math.min(cursor + 1, states.length - 1)];
        else {
          const next = action.edit ?? action.drag.at(-1);
          history = action.drag
            ? settle(action.drag.reduce((known, at) => tryOut(known, 'slider', () => at), history))
            : commit(history, () => next);
          if (next !== states[cursor]) {
            states = [...states.slice(0, cursor + 1), next].slice(-51);
            cursor = states.length - 1;
          }
        }
        expect(shownIn(history)).toBe(states[cursor]);
      }
    }),
    60,
  );
});

test('it keeps 50 steps', () => {
  const history = repeat(70, (known) => commit(known, (count) => count + 1), startHistory(0));
  expect(repeat(70, undo, history).present).toBe(20);
});

test('a control left unsettled becomes a step of its own when anything else happens', () => {
  const typed = tryOut(startHistory(''), 'x', (text) => `${text}a`);
  const retyped = tryOut(typed, 'x', (text) => `${text}b`);
  const other = tryOut(retyped, 'y', (text) => `${text}c`);
  expect(shownIn(other)).toBe('bc');
  expect(shownIn(undo(other))).toBe('b');
  expect(shownIn(redo(undo(other)))).toBe('bc');
});
