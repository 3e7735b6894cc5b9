import type { Fill, Layer, ShapeLayer, Template, TextLayer } from '@/types/template';

import { CARD } from '../card';

type Box = [x: number, y: number, w: number, h: number];

export const WHOLE_CARD: Box = [0, 0, CARD.width, CARD.height];

export const placed = (id: string, [x, y, w, h]: Box) => ({
  id,
  z: 0,
  x,
  y,
  w,
  h,
  rotation: 0,
  opacity: 1,
  locked: false,
});

export const solid = (color: string): Fill => ({ type: 'solid', color, stops: [], angle: 180 });

/** With its stops evenly spaced. */
export const gradient = (angle: number, ...colors: string[]): Fill => ({
  type: 'gradient',
  color: null,
  stops: colors.map((color, index) => ({ offset: index / (colors.length - 1), color })),
  angle,
});

export const shape = (
  id: string,
  box: Box,
  fill: Fill,
  rest?: Partial<ShapeLayer>,
): ShapeLayer => ({
  ...placed(id, box),
  kind: 'shape',
  shapeType: 'rect',
  fill,
  cornerRadius: 0,
  ...rest,
});

export const text = (
  id: string,
  box: Box,
  rest: Pick<TextLayer, 'fontId' | 'fontSize' | 'color'> & Partial<TextLayer>,
): TextLayer => ({
  ...placed(id, box),
  kind: 'text',
  binding: 'static',
  staticText: null,
  align: 'left',
  maxLines: 1,
  verticalAlign: 'middle',
  letterSpacing: 0,
  grow: false,
  capitals: false,
  shadow: false,
  ...rest,
});

/** More lines than any built-in's box holds, so the box is the only limit. */
export const QUOTE_SLOT = { binding: 'quoteText', maxLines: 20, grow: true } as const;
export const SPEAKER_SLOT = { binding: 'speaker', maxLines: 2 } as const;

export const builtIn = (id: string, name: string, layers: Layer[]): Template => ({
  id,
  name,
  builtIn: true,
  ...CARD,
  layers: layers.map((layer, z) => ({ ...layer, z })),
  createdAt: 0,
  updatedAt: 0,
});
