import * as fc from 'fast-check';

import { findQuotes, markMatches, searchTerms } from '@/rules/search';

import { aQuote } from '../support/halls';

const QUOTES = [
  aQuote({ text: 'Soup is a drink with a résumé', speakerName: 'Ana' }),
  aQuote({ text: 'That’s a “Tuesday”\nproblem (.*)' }),
  aQuote({ text: 'ΚΑΦΈΣ πρώτα ❤️', speakerName: 'Zoë' }),
];

it.each([
  ['RESUME', [0]],
  ['that\'s "tuesday"', [1]],
  ['drink ana', [0]],
  ['drink sam', []],
  ['.*', [1]],
  ['καφες', [2]],
  ['zoe ❤', [2]],
  ['  ', [0, 1, 2]],
])('finds %j', (query, indexes) => {
  expect(findQuotes(QUOTES, searchTerms(query))).toEqual(indexes.map((index) => QUOTES[index]));
});

it.each([
  ['A re\u0301sume\u0301, a RÉSUMÉ', 'resume', ['re\u0301sume\u0301', 'RÉSUMÉ']],
  ['Straße 9', 'ss 9', ['ß', '9']],
  ['us 👨‍👩‍👧', '👩', ['👨‍👩‍👧']],
])('marks whole characters of %j', (text, query, matches) => {
  const runs = markMatches(text, searchTerms(query));
  expect(runs.filter(({ isMatch }) => isMatch).map((run) => run.text)).toEqual(matches);
});

it('never changes the text that it marks', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), fc.nat(5), (text, start) => {
    const runs = markMatches(text, searchTerms([...text].slice(start, start + 2).join('')));
    expect(runs.map((run) => run.text).join('')).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});
