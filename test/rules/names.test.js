import { suggestContacts } from '@/rules/contacts';
import { initialsOf, speakersOf } from '@/rules/speakers';

import { aQuote } from '../support/halls';

const NAMES = [
  'Marjorie Day',
  'Ana Jordão',
  'Mary-Jo Kline',
  'José Álvarez',
  'Jordan Park',
  'Jordan Lee',
  'Jørgen Berg',
];

it.each([
  ['Jor', ['Jordan Lee', 'Jordan Park', 'Jørgen Berg', 'Ana Jordão']],
  ['jo', ['Jordan Lee', 'Jordan Park', 'Jørgen Berg', 'José Álvarez', 'Ana Jordão']],
  [' jordan  p', ['Jordan Park']],
  ['ALVA', ['José Álvarez']],
  ['jo k', ['Mary-Jo Kline']],
  ['ordan', []],
  [' ', []],
])('suggests contacts for %j', (query, expected) => {
  const contacts = NAMES.map((name) => ({ id: name, name }));
  expect(suggestContacts(contacts, query).map(({ name }) => name)).toEqual(expected);
});

it('takes "sam" and "Sam" for one speaker', () => {
  const quotes = ['sam', 'Ana', 'Sam', 'SAM'].map((speakerName) => aQuote({ speakerName }));
  expect(speakersOf(quotes)).toMatchObject([
    { name: 'Sam', count: 3 },
    { name: 'Ana', count: 1 },
  ]);
});

it.each([
  ['jordan van der Lee', 'JL'],
  ['Mom ❤️', 'M'],
  ['e\u0301mile', 'E\u0301'],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
])('gives %s the initials %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
