import {
  builtIn,
  gradient,
  QUOTE_SLOT,
  shape,
  solid,
  SPEAKER_SLOT,
  text,
  WHOLE_CARD,
} from './parts';

const NAVY = '#06122E';
const RED = '#E11D2E';
const WHITE = '#FFFFFF';
const FAINT_WHITE = '#FFFFFF0F';

const disc = { shapeType: 'ellipse' } as const;
const caption = { fontId: 'oswald', capitals: true } as const;
const tab = { ...caption, fontSize: 40, letterSpacing: 4, color: WHITE };
const ticker = { ...caption, fontSize: 30, letterSpacing: 3 };

export const broadcast = builtIn('broadcast', 'Broadcast', [
  shape('ground', WHOLE_CARD, gradient(160, NAVY, '#0B2F7A', '#1457D6'), { locked: true }),
  shape('outer-disc', [520, -300, 900, 900], solid(FAINT_WHITE), disc),
  shape('inner-disc', [700, -120, 540, 540], solid(FAINT_WHITE), disc),
  shape('live-tab', [72, 80, 190, 76], solid(RED), { cornerRadius: 12 }),
  shape('live-dot', [96, 106, 24, 24], solid(WHITE), disc),
  shape('breaking-tab', [72, 1000, 264, 68], solid(RED)),
  shape('name-bar', [72, 1068, 936, 136], solid(WHITE)),
  shape('ticker', [72, 1204, 936, 66], solid(NAVY)),
  text('live', [136, 88, 116, 60], { ...tab, staticText: 'Live' }),
  text('breaking', [100, 1004, 228, 60], { ...tab, staticText: 'Breaking' }),
  text('source', [100, 1212, 520, 50], {
    ...ticker,
    staticText: 'From the group chat',
    color: '#BFD3FF',
  }),
  text('date', [640, 1212, 340, 50], {
    ...ticker,
    binding: 'date',
    color: '#FFD60A',
    align: 'right',
  }),
  text('quote', [72, 210, 936, 740], {
    ...QUOTE_SLOT,
    fontId: 'rubik',
    fontSize: 88,
    color: WHITE,
  }),
  text('speaker', [100, 1080, 880, 112], {
    ...SPEAKER_SLOT,
    ...caption,
    fontSize: 76,
    color: NAVY,
  }),
]);
