import { builtIn, QUOTE_SLOT, shape, solid, SPEAKER_SLOT, text, WHOLE_CARD } from './parts';

const PAPER = '#F6F1E7';
const INK = '#1B1A17';
const FADED_INK = '#6B655A';
const RUST = '#C2410C';

const serif = { fontId: 'playfair-display', color: INK } as const;
const masthead = {
  fontId: 'jetbrains-mono',
  fontSize: 28,
  letterSpacing: 3,
  capitals: true,
} as const;

export const editorial = builtIn('editorial', 'Editorial', [
  shape('ground', WHOLE_CARD, solid(PAPER), { locked: true }),
  shape('top-rule', [96, 96, 888, 6], solid(INK), { shapeType: 'line' }),
  shape('lower-rule', [96, 182, 888, 2], solid(INK), { shapeType: 'line' }),
  shape('dash', [96, 1198, 72, 6], solid(RUST), { shapeType: 'line' }),
  text('title', [96, 112, 480, 60], { ...masthead, staticText: 'On the record', color: INK }),
  text('mark', [96, 216, 200, 240], {
    ...serif,
    staticText: '“',
    fontSize: 280,
    color: RUST,
    verticalAlign: 'top',
  }),
  text('date', [600, 112, 384, 60], {
    ...masthead,
    binding: 'date',
    color: FADED_INK,
    align: 'right',
  }),
  text('quote', [96, 360, 888, 760], { ...QUOTE_SLOT, ...serif, fontSize: 88 }),
  text('speaker', [192, 1150, 792, 96], { ...SPEAKER_SLOT, ...serif, fontSize: 52 }),
]);
