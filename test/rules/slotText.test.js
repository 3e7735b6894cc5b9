import { isRightToLeft } from '@/rules/cards/scripts';
import { slotText } from '@/rules/cards/slotText';

import { quoteSlot, saying } from '../support/cards';

test.each([
  [{ binding: 'quoteText' }, 'Hi'],
  [{ binding: 'speaker' }, 'Sam'],
  [{ binding: 'date', capitals: true }, 'MAR 5, 2024'],
  [{ binding: 'static', staticText: 'Live' }, 'Live'],
  [{ binding: 'static' }, ''],
])('a slot with %j shows "%s"', (slot, shown) => {
  expect(slotText(quoteSlot(slot), saying('Hi'))).toBe(shown);
});

test.each([
  [`He said "I'm fine"`, 'He said “I’m fine”'],
  ["it's 'art' now", 'it’s ‘art’ now'],
  ["she said 'don't' twice", 'she said ‘don’t’ twice'],
  [`I am 5'11" tall`, `I am 5'11" tall`],
  ['"שלום"', '"שלום"'],
])('%s is set as %s', (typed, shown) => {
  expect(slotText(quoteSlot(), saying(typed))).toBe(shown);
});

test('capitals keep Latin accents and drop Greek stress marks', () => {
  expect(slotText(quoteSlot({ capitals: true }), saying('café αυγή'))).toBe('CAFÉ ΑΥΓΗ');
});

test.each([
  ['“مرحبا” ok', true],
  ['😂 12 שלום', true],
  ['ok שלום', false],
  ['😂', false],
])('the direction of %s follows its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
