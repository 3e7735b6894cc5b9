import { colord, type AnyColor, type Colord } from 'colord';

import { CARD_PAPER } from '@/constants/card';
import { SWATCHES } from '@/constants/studio';
import { gradient, solid } from '@/constants/templates/parts';
import type { Fill, GradientStop, Layer, ShapeLayer, TextLayer } from '@/types/template';

import { groundOf, type Layers } from './layerEdits';

export const hexOf = (color: AnyColor | Colord): string => colord(color).toHex().toUpperCase();

/** Evenly spaced stops. */
export const rampOf = (...colors: AnyColor[]): GradientStop[] =>
  gradient(0, ...colors.map(hexOf)).stops;

/** Takes 3, 6 or 8 digits, with or without the #. Null for anything else. */
export function readHex(typed: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6}|[\da-f]{8})$/i.exec(typed.trim())?.[1];
  return digits ? hexOf(`#${digits}`) : null;
}

/** A fill's colors in the order they are drawn. A solid one has a single stop. */
export const stopsOf = ({ type, color, stops }: Fill): GradientStop[] =>
  type === 'gradient'
    ? [...stops].sort((a, b) => a.offset - b.offset)
    : [{ offset: 0, color: color ?? CARD_PAPER }];

export const leadingColor = (fill: Fill): string => stopsOf(fill)[0]?.color ?? CARD_PAPER;

/** The other type's colors are kept, so that switching back restores them. */
export function withFillType(fill: Fill, type: Fill['type']): Fill {
  if (type === fill.type) return fill;
  const color = fill.color ?? leadingColor(fill);
  const turned = colord(color).rotate(-40);
  const companion = hexOf(turned.isDark() ? turned.lighten(0.2) : turned.darken(0.1));
  const fresh = [color, companion].map((stop, offset) => ({ offset, color: stop }));
  return { ...fill, type, color, stops: fill.stops.length > 1 ? fill.stops : fresh };
}

export const withStop = (fill: Fill, index: number, patch: Partial<GradientStop>): Fill => ({
  ...fill,
  stops: fill.stops.map((stop, at) => (at === index ? { ...stop, ...patch } : stop)),
});

/** A stop for the middle of the widest gap, in the color that is there already. */
export function stopToAdd(fill: Fill): GradientStop {
  const [from, to] = stopsOf(fill)
    .map((stop, index, stops) => [stop, stops[index + 1] ?? stop] as const)
    .reduce((a, b) => (b[1].offset - b[0].offset > a[1].offset - a[0].offset ? b : a));
  const [start, end] = [colord(from.color).toRgb(), colord(to.color).toRgb()];
  const mean = (channel: keyof typeof start) => (start[channel] + end[channel]) / 2;
  return {
    offset: (from.offset + to.offset) / 2,
    color: hexOf({ r: mean('r'), g: mean('g'), b: mean('b'), a: mean('a') }),
  };
}

/** The palette, with the template's own plain colors straight after its white and black. */
export function swatchesFor(layers: Layers): { name: string; color: string }[] {
  const used = layers.flatMap((layer) => {
    if (layer.kind === 'shape' && layer.fill.type === 'solid') return leadingColor(layer.fill);
    return layer.kind === 'text' ? layer.color : [];
  });
  const names = new Map<string, string>(Object.entries(SWATCHES).map(([name, hex]) => [hex, name]));
  const colors = new Set([SWATCHES.White, SWATCHES.Black, ...used.map(hexOf), ...names.keys()]);
  return [...colors].map((color) => ({ name: names.get(color) ?? color, color }));
}

/** A color that shows on a template: its quote's, or else one that stands out from its ground. */
function inkFor(layers: Layers): string {
  const texts = layers.filter((layer) => layer.kind === 'text');
  const quote = texts.find(({ binding }) => binding === 'quoteText');
  const ground = groundOf(layers);
  const isDark = ground && colord(leadingColor(ground.fill)).isDark();
  return quote?.color ?? (isDark ? SWATCHES.White : SWATCHES.Black);
}

/** A new layer, colored so that it can be seen among the others. */
export function inked(layer: ShapeLayer | TextLayer, layers: Layers): Layer {
  const color = inkFor(layers);
  if (layer.kind === 'text') return { ...layer, color };
  const accent = colord(color).isDark() ? SWATCHES.Blue : SWATCHES.Yellow;
  return { ...layer, fill: solid(layer.shapeType === 'line' ? color : accent) };
}
