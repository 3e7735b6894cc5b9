import * as fc from 'fast-check';

import { LIMITS } from '@/constants/limits';

import { read, TODAY } from './reading';

const PIECES = [
  ...['"', '“', '”', '""', ' - ', ' — ', ': ', ', ', ';', '|', '\t', '\n', '\r\n', ' ', '[', '] '],
  ...[
    'Sam',
    'Quote',
    'Speaker',
    'Loved ',
    '- ',
    '1. ',
    '3/5',
    '25/03/2024',
    '31.02.99',
    '9999',
    '0',
  ],
  ...['21:41', 'Mar 5, 2024', '[3/5/24, 9:41 PM] ', '\u200e', '\ud83d', '٣', '(', ')', '45376'],
];

test('random input gives rows with real past days, and never throws', () => {
  const unit = fc.oneof(
    { arbitrary: fc.constantFrom(...PIECES), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 3 }), weight: 1 },
  );
  const input = fc.string({ unit, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(input, fc.constantFrom('en-US', 'de', 'ko', 'th'), (text, locale) => {
      const days = read(text, locale).quotes.flatMap(({ saidOn }) => saidOn ?? []);
      expect(days.filter((day) => day > TODAY || !new Date(day).toJSON()?.startsWith(day))).toEqual(
        [],
      );
    }),
    { seed: 7, numRuns: 3000 },
  );
});

// A reader that is quadratic on any of these runs into the test's time-out.
test.each([
  ' ',
  '"',
  '" - ',
  '" — ',
  ': "',
  '\t',
  '\t"a',
  ', ',
  '[',
  '1',
  '1/',
  '(',
  'a',
  '\u200e<',
])('reads a megabyte of %j', (piece) => {
  const run = piece.repeat((LIMITS.pastedBytes - 100) / Buffer.byteLength(piece));
  for (const text of [
    `"a${run}b" — Sam, Mar 5, 2024`,
    `[25/03/2024, 21:41] Sam: a${run}b`,
    `a${run}b`,
  ]) {
    expect(read(text).quotes).toHaveLength(1);
  }
});

test('reads a chat export of a megabyte', () => {
  const lines = Array.from(
    { length: 20_000 },
    (_, at) => `3/25/24, 9:41 PM - Sam: Message number ${at}`,
  );
  const { quotes } = read(lines.join('\n'));
  expect(quotes).toHaveLength(20_000);
  expect(quotes.at(-1)).toMatchObject({ text: 'Message number 19999', saidOn: '2024-03-25' });
});

test.each([
  ['a'.repeat(LIMITS.pastedBytes + 1), '1 MB'],
  ['é'.repeat(LIMITS.pastedBytes / 2 + 1), '1 MB'],
  ['a\n'.repeat(LIMITS.pastedLines + 1), '50,000 lines'],
])('refuses text past a limit, and names it (%#)', (text, limit) => {
  expect(() => read(text)).toThrow(`over the limit of ${limit}`);
});
