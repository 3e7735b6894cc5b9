import * as fc from 'fast-check';

import { cite } from '@/rules/citation';
import { tidyName, tidyText } from '@/rules/text';
import { firstProblem, quoteProblems } from '@/rules/validation';

import { messageOf, read, rowsOf, TODAY } from './reading';

const AWKWARD = [
  ...['"', '“', '”', "'", ' ', ' — ', ' - ', ', ', ': ', '\n', '\n\n', '\t', '(', ')', '- ', '1. '],
  ...['Sam', 'soup', 'Mar 5, 2024', 'Loved ', '[25/03/2024, 21:41] ', '👨‍👩‍👧', 'نمی\u200cخواهم'],
];
const pieces = (maxLength) =>
  fc.string({
    unit: fc.oneof(
      { arbitrary: fc.constantFrom(...AWKWARD), weight: 5 },
      { arbitrary: fc.string({ unit: 'grapheme', maxLength: 3 }), weight: 1 },
    ),
    maxLength,
    size: 'max',
  });
const quotes = fc
  .record({
    text: pieces(30).map(tidyText),
    speakerName: pieces(6).map(tidyName),
    saidOn: fc
      .date({ min: new Date('1200-01-01'), max: new Date(TODAY), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
  })
  .filter((quote) => !firstProblem(quoteProblems(quote, TODAY)))
  // Cited, `One" - Sam⏎"Two` is letter for letter a list of two quotes.
  .filter(({ text }) => !/^.*["“”],?\s*[-—].*\n(?:.*\n)*(?:\s*(?:[-—]|1\.)\s)?\s*".*$/.test(text));

const RUNS = { seed: 7, numRuns: 2000 };
const fieldsOf = ({ text, speakerName, saidOn }) => [text, speakerName, saidOn];

describe.each([
  ['dash', /" — |^— /],
  ['quotes', /: "/],
])('a citation in %s style', (style, joint) => {
  test('pastes back to the same fields', () => {
    const unambiguous = quotes.filter(({ speakerName }) => !joint.test(speakerName));
    fc.assert(
      fc.property(unambiguous, (quote) => {
        expect(messageOf(cite(quote, style))).toEqual(fieldsOf(quote));
      }),
      RUNS,
    );
  });

  // Two quotes can share a citation when the name holds the very marks that join it to the text.
  test('always pastes back to a quote with that citation', () => {
    fc.assert(
      fc.property(quotes, (quote) => {
        const citation = cite(quote, style);
        expect(read(citation).quotes.map((pasted) => cite(pasted, style))).toEqual([citation]);
      }),
      RUNS,
    );
  });

  const TRICKY = [
    { text: 'Hi', speakerName: 'Sam "The Man" — from work', saidOn: '2024-03-05' },
    { text: '"Be yourself" — Oscar', speakerName: 'Lee, Jr.', saidOn: '2023-12-31' },
    { text: 'Sam: "knock knock"\nAna: no', speakerName: 'Sam & Ana', saidOn: '2024-02-29' },
    { text: 'A 12" pizza', speakerName: 'Ana: the "boss"', saidOn: '2020-01-01' },
  ];

  test.each(TRICKY)('pairs up the marks in $text by $speakerName', (quote) => {
    expect(messageOf(cite(quote, style))).toEqual(fieldsOf(quote));
  });

  test('is one row among others', () => {
    const list = TRICKY.map((quote) => cite(quote, style)).join('\n');
    expect(rowsOf(list)).toEqual(TRICKY.map(fieldsOf));
  });
});
