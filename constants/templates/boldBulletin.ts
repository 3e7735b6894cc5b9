import { builtIn, QUOTE_SLOT, shape, solid, SPEAKER_SLOT, text, WHOLE_CARD } from './parts';

const YELLOW = '#FFD60A';
const BLACK = '#111111';
const RED = '#D90429';
const WHITE = '#FFFFFF';

const headline = { fontId: 'anton', capitals: true } as const;
const tilted = { rotation: -2 };

export const boldBulletin = builtIn('bold-bulletin', 'Bold Bulletin', [
  shape('ground', WHOLE_CARD, solid(YELLOW), { locked: true }),
  shape('band', [0, 0, 1080, 170], solid(BLACK)),
  shape('tag-shadow', [86, 1134, 760, 130], solid(BLACK), tilted),
  shape('tag', [72, 1120, 760, 130], solid(RED), tilted),
  text('title', [72, 25, 520, 120], {
    ...headline,
    staticText: 'Bulletin',
    fontSize: 92,
    letterSpacing: 5,
    color: YELLOW,
  }),
  text('date', [624, 45, 384, 80], {
    binding: 'date',
    fontId: 'oswald',
    fontSize: 40,
    letterSpacing: 2,
    capitals: true,
    color: WHITE,
    align: 'right',
  }),
  text('quote', [72, 225, 936, 840], { ...QUOTE_SLOT, ...headline, fontSize: 104, color: BLACK }),
  text('speaker', [104, 1132, 696, 106], {
    ...SPEAKER_SLOT,
    ...headline,
    ...tilted,
    fontSize: 76,
    letterSpacing: 2,
    color: WHITE,
  }),
]);
