import * as fc from 'fast-check';

import { CALENDAR_VIEWS } from '@/rules/calendar';
import { cite } from '@/rules/citation';
import { repeatsRecentQuote } from '@/rules/duplicates';
import { findEarlierHall, summarize } from '@/rules/halls';
import { newestFirst, rankByScore } from '@/rules/ranking';
import { REACTION_EMOJI } from '@/types/quote';

import { aQuote, fields } from '../support/halls';

it('ranks by score, with ties to the newest', () => {
  const quote = fc
    .record({ createdAt: fc.nat(), emoji: fc.subarray([...REACTION_EMOJI]) })
    .map(aQuote);
  const property = fc.property(
    fc.uniqueArray(quote, { selector: ({ createdAt }) => createdAt }),
    (quotes) => {
      const expected = [...quotes].sort(
        (a, b) => b.reactions.length - a.reactions.length || b.createdAt - a.createdAt,
      );
      expect(rankByScore([...quotes].sort(newestFirst))).toEqual(expected);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('summarizes a hall by its top three, its regulars and its latest day', () => {
  const quotes = [
    aQuote({ speakerName: 'Ana' }),
    aQuote({ saidOn: '2024-06-01' }),
    aQuote(),
    aQuote({ emoji: ['🔥'] }),
  ];
  expect(summarize(quotes)).toEqual({
    count: 4,
    top: [quotes[3], quotes[0], quotes[1]],
    speakers: ['Sam', 'Ana'],
    lastSaidOn: '2024-06-01',
  });
});

it('cites in both styles', () => {
  expect(cite(fields('Hi', 'Ana'), 'dash')).toBe('"Hi" — Ana, Mar 5, 2024');
  expect(cite(fields('Hi', 'Ana'), 'quotes')).toBe('Ana: "Hi" (Mar 5, 2024)');
});

it.each([
  ['the same words 23 hours later', 23, 'new', fields('Hi', 'sam'), true],
  ['the same words 25 hours later', 25, 'new', fields('Hi'), false],
  ['another speaker', 1, 'new', fields('Hi', 'Ana'), false],
  ['an edit of the quote itself', 1, 'saved', fields('Hi'), false],
])('decides whether %s is a duplicate', (_, hours, quoteId, entered, isRepeat) => {
  const saved = aQuote({ id: 'saved', text: 'Hi', createdAt: Date.now() - hours * 3_600_000 });
  expect(repeatsRecentQuote([saved], quoteId, entered)).toBe(isRepeat);
});

it.each([
  ['someone joined', 'abcd', 'abc'],
  ['someone left', 'ab', 'abc'],
  ['someone changed their number', 'abq', 'abc'],
  ['it is a chat with one of the members', 'a', undefined],
  ['it is a group with a friend from another chat', 'zq', undefined],
  ['the earlier hall is empty', 'mno', undefined],
  ['nobody is known', '', undefined],
])('picks the earlier hall, if any, when %s', (_, members, expected) => {
  const hall = (id, count) => ({ id, participantIds: [...id], firstSeenAt: 1, summary: { count } });
  expect(
    findEarlierHall([...members], [hall('abc', 2), hall('z', 2), hall('mn', 0), hall('', 2)])?.id,
  ).toBe(expected);
});

it('lays a leap February out from its Thursday', () => {
  const weeks = CALENDAR_VIEWS.days
    .rowsOf(new Date(2024, 1))
    .map((week) => week.map((date) => date?.getDate() ?? 0));
  expect(weeks[0]).toEqual([0, 0, 0, 0, 1, 2, 3]);
  expect(weeks[4]).toEqual([25, 26, 27, 28, 29, 0, 0]);
});
