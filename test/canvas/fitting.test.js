import * as fc from 'fast-check';

import { TextBlock } from '@/canvas/text.block';
import { measureInk } from '@/canvas/text.ink';
import { FONTS } from '@/constants/fonts';
import { LIMITS } from '@/constants/limits';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { FONT_IDS } from '@/types/template';

import { LONGEST_NAME, LONGEST_QUOTE, quoteSlot, saying } from '../support/cards';
import { loadSkia } from '../support/skia';
import { inspectSlot, loadSlot } from '../support/typography';

beforeAll(loadSkia);

const SOUND = { splitsWord: false, splitsCharacter: false, overflows: false, missingGlyphs: 0 };
const SCRIPTS = {
  emoji: 'no 😂 👍🏽 👨‍👩‍👧‍👦 🇯🇵 ❤️ 1️⃣',
  Arabic: 'سننطلق عند الفجر، لا تتأخروا',
  Hebrew: 'יוצאים לדרך עם שחר',
  Chinese: '我们明天一早就出发，别迟到。',
  Japanese: '明日は夜明けに出発します！',
  Korean: '우리는 새벽에 출발한다',
  Thai: 'พรุ่งนี้เราจะออกเดินทางตอนเช้า',
  Devanagari: 'हम सुबह होते ही निकलेंगे',
  Greek: 'Φεύγουμε την αυγή',
  Cyrillic: 'Выезжаем на рассвете',
  Vietnamese: 'Chúng ta sẽ khởi hành lúc bình minh',
};
const AWKWARD = [
  'jiffy',
  'Éclair',
  '(Qq)',
  'Z\u0351\u036b\u0343\u036a\u0302algo',
  'WOW'.repeat(20),
  '\n',
];

const set = (words, rest) => inspectSlot(quoteSlot(rest), saying(words));
const textsOf = (words) =>
  fc
    .array(fc.constantFrom(...words), { minLength: 1, maxLength: 30, size: 'max' })
    .map((some) => `A ${some.join(' ')}`);
const prose = textsOf(LONGEST_QUOTE.split(' '));

test('the size is the one that shrinking by 1 pt at a time arrives at', () =>
  fc.assert(
    fc.asyncProperty(
      prose,
      fc.constantFrom(...FONT_IDS),
      fc.boolean(),
      async (words, fontId, grow) => {
        const slot = await loadSlot(quoteSlot({ fontId, grow }), saying(words));
        const block = new TextBlock(slot, FONTS[fontId].lineHeight, measureInk(slot));
        let size = grow ? 160 : 80;
        while (size > 40 && !block.fitsAt(size)) size -= 1;
        block.dispose();
        expect((await set(words, { fontId, grow })).size).toBe(size);
      },
    ),
    { seed: 4, numRuns: 100 },
  ));

test('any text stays whole and inside any slot', () => {
  const slots = fc.record({
    w: fc.integer({ min: 40, max: 1000 }),
    h: fc.integer({ min: 20, max: 800 }),
    fontId: fc.constantFrom(...FONT_IDS),
    fontSize: fc.integer({ min: 16, max: 240 }),
    maxLines: fc.integer({ min: 1, max: 12 }),
    align: fc.constantFrom('left', 'center', 'right'),
    verticalAlign: fc.constantFrom('top', 'middle', 'bottom'),
    letterSpacing: fc.constantFrom(0, 0, -2, 6),
    grow: fc.boolean(),
    capitals: fc.boolean(),
    shadow: fc.boolean(),
  });
  const texts = fc.oneof(
    prose,
    textsOf([...Object.values(SCRIPTS), ...AWKWARD]),
    fc.constantFrom(...Object.values(SCRIPTS)),
  );
  return fc.assert(
    fc.asyncProperty(texts, slots, async (words, slot) => {
      const report = await set(words, slot);
      expect(report).toMatchObject(SOUND);
      expect(report.lines.length).toBeLessThanOrEqual(slot.maxLines);
      expect(report.lines.at(-1).endsWith('…')).toBe(report.isCut);
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a short text keeps its set size, or doubles it with grow', async () => {
  expect((await set('Hi')).size).toBe(80);
  expect((await set('Hi', { grow: true })).size).toBe(160);
});

test('a long word shrinks the text rather than split', async () => {
  const { size, lines } = await set('Incomprehensible');
  expect(size).toBeLessThan(80);
  expect(lines).toEqual(['Incomprehensible']);
});

test('a run too wide at any size breaks, and the words around it do not', async () => {
  const link = `example.com/${'x7Kq'.repeat(12)}`;
  const { lines, isCut } = await set(`unbelievable ${link} congratulations`, {
    grow: true,
    h: 1200,
  });
  expect(isCut).toBe(false);
  expect(lines.join('')).toContain(link);
  expect(lines.join(' ').split(' ')).toEqual(
    expect.arrayContaining(['unbelievable', 'congratulations']),
  );
});

test.each([
  ['maxLines', { maxLines: 2 }],
  ['the last line the box holds', { h: 100 }],
])('a text too long at half size ends after a whole word at %s', async (_, slot) => {
  const { size, lines, isCut } = await set(LONGEST_QUOTE, slot);
  expect({ size, isCut, count: lines.length }).toEqual({ size: 40, isCut: true, count: 2 });
  expect(lines.join(' ')).toBe('So the plan was simple: get to the airport…');
});

test('lines are balanced, so no word hangs alone', async () => {
  const { lines } = await set('Soup is just a drink with a résumé', { w: 1200 });
  expect(lines).toEqual(['Soup is just a drink', 'with a résumé']);
});

test("the writer's line breaks are kept", async () => {
  expect((await set('Me:\n\nno')).lines).toEqual(['Me:', '', 'no']);
});

describe.each(BUILT_IN_TEMPLATES)('$name', ({ layers }) => {
  const slots = layers.filter(({ kind }) => kind === 'text');

  test('holds the longest quote and name uncut', async () => {
    expect(LONGEST_QUOTE).toHaveLength(LIMITS.quoteCharacters);
    expect(LONGEST_NAME).toHaveLength(LIMITS.speakerCharacters);
    for (const name of [LONGEST_NAME, LONGEST_NAME.replace('A', 'Å')]) {
      for (const slot of slots) {
        expect(await inspectSlot(slot, saying(LONGEST_QUOTE, name))).toMatchObject({
          ...SOUND,
          isCut: false,
        });
      }
    }
  });

  test.each(Object.entries(SCRIPTS))('sets %s', async (_, words) => {
    for (const slot of slots) {
      expect(await inspectSlot(slot, saying(words, words))).toMatchObject({
        ...SOUND,
        isCut: false,
      });
    }
  });
});
