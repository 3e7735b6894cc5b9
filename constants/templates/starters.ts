import type { ImageLayer, Layer, ShapeLayer, TextLayer } from '@/types/template';

import { SWATCHES } from '../studio';
import {
  gradient,
  placed,
  QUOTE_SLOT,
  shape,
  solid,
  SPEAKER_SLOT,
  text,
  WHOLE_CARD,
} from './parts';

const { White, Yellow, Purple, Pink, Orange } = SWATCHES;
const centered = { color: White, align: 'center' } as const;

export const NEW_TEXT: Record<TextLayer['binding'], TextLayer> = {
  quoteText: text('quote', [108, 300, 864, 620], {
    ...QUOTE_SLOT,
    ...centered,
    fontId: 'unbounded',
    fontSize: 56,
  }),
  speaker: text('speaker', [108, 990, 864, 130], {
    ...SPEAKER_SLOT,
    ...centered,
    fontId: 'caveat',
    fontSize: 96,
  }),
  date: text('date', [290, 1170, 500, 70], {
    ...centered,
    binding: 'date',
    fontId: 'oswald',
    fontSize: 44,
  }),
  static: text('words', [190, 120, 700, 110], {
    ...centered,
    staticText: 'Your words',
    fontId: 'oswald',
    fontSize: 72,
    maxLines: 2,
  }),
};

export const NEW_SHAPE: Record<ShapeLayer['shapeType'], ShapeLayer> = {
  rect: shape('rect', [290, 515, 500, 320], solid(Yellow)),
  ellipse: shape('ellipse', [340, 475, 400, 400], solid(Yellow), { shapeType: 'ellipse' }),
  line: shape('line', [240, 950, 600, 10], solid(White), { shapeType: 'line' }),
};

export const NEW_PHOTO: Omit<ImageLayer, 'assetPath'> = {
  ...placed('photo', WHOLE_CARD),
  kind: 'image',
  eraseMaskPath: null,
  fit: 'cover',
};

export const BLANK_LAYERS: readonly Layer[] = [
  shape('ground', WHOLE_CARD, gradient(160, Purple, Pink, Orange), { locked: true }),
  { ...NEW_TEXT.quoteText, z: 1 },
  { ...NEW_TEXT.speaker, z: 2 },
];
