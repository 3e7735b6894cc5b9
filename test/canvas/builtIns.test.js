import { drawCard } from '@/canvas/card.renderer';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { templateSchema } from '@/types/template';

import { LONGEST_NAME, LONGEST_QUOTE, saying } from '../support/cards';
import { differenceFromGolden } from '../support/golden';
import { cardSources, loadSkia } from '../support/skia';

beforeAll(loadSkia);

const QUOTES = {
  short: saying('We ride at dawn 🐎'),
  long: saying(LONGEST_QUOTE, LONGEST_NAME),
  hebrew: saying('"יוצאים לדרך עם שחר!"', 'נועה'),
};

describe.each(BUILT_IN_TEMPLATES)('$name', (template) => {
  test('is an ordinary template', () => {
    expect(templateSchema.parse(template)).toEqual(template);
  });

  test.each(Object.entries(QUOTES))('matches its %s golden image', async (name, quote) => {
    const { image } = await drawCard({ layers: template.layers, quote }, cardSources(), 432);
    expect(differenceFromGolden(image, `${__dirname}/goldens/${template.id}-${name}.png`)).toBe(0);
  });
});
