import * as z from 'zod/mini';

import { instantSchema } from './quote';

export const FONT_IDS = [
  'playfair-display',
  'anton',
  'oswald',
  'rubik',
  'unbounded',
  'jetbrains-mono',
  'caveat',
  'pacifico',
] as const;
export type FontId = (typeof FONT_IDS)[number];

/** `#RRGGBB` or `#RRGGBBAA`. */
const hexSchema = z.string().check(z.regex(/^#[0-9a-f]{6}([0-9a-f]{2})?$/i));

// Relative, because the app's folder moves on update; strict, so no record can point outside it.
const photoPathSchema = z.string().check(z.regex(/^photos\/[\w-]+\.(jpg|png)$/));
const maskPathSchema = z.string().check(z.regex(/^masks\/[\w-]+\.json$/));

const gradientStopSchema = z.object({ offset: z.number(), color: hexSchema });
export type GradientStop = z.infer<typeof gradientStopSchema>;

const fillSchema = z.object({
  type: z.enum(['solid', 'gradient']),
  color: z.nullable(hexSchema),
  stops: z.array(gradientStopSchema),
  /** Degrees as in CSS: 0 runs upward, 90 to the right. */
  angle: z.number(),
});
export type Fill = z.infer<typeof fillSchema>;

/** Card pixels, turned by degrees clockwise about the center. */
const frameSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
  rotation: z.number(),
});
export type Frame = z.infer<typeof frameSchema>;

const everyLayer = {
  id: z.string(),
  /** Follows the layer's place in its array, which is the truth. */
  z: z.int(),
  ...frameSchema.shape,
  opacity: z._default(z.number(), 1),
  locked: z._default(z.boolean(), false),
};

const shapeLayerSchema = z.object({
  ...everyLayer,
  kind: z.literal('shape'),
  /** A line's thickness is `h`. */
  shapeType: z.enum(['rect', 'ellipse', 'line']),
  fill: fillSchema,
  cornerRadius: z.number(),
});
export type ShapeLayer = z.infer<typeof shapeLayerSchema>;

const textLayerSchema = z.object({
  ...everyLayer,
  kind: z.literal('text'),
  binding: z.enum(['quoteText', 'speaker', 'date', 'static']),
  staticText: z.nullable(z.string()),
  fontId: z.enum(FONT_IDS),
  fontSize: z.number(),
  color: hexSchema,
  /** `left` is the starting edge, so right-to-left text mirrors it. */
  align: z.enum(['left', 'center', 'right']),
  maxLines: z.int(),
  verticalAlign: z._default(z.enum(['top', 'middle', 'bottom']), 'top'),
  /** Card pixels at the set size; it shrinks and grows with the fitted size. */
  letterSpacing: z._default(z.number(), 0),
  grow: z._default(z.boolean(), false),
  capitals: z._default(z.boolean(), false),
  shadow: z._default(z.boolean(), false),
});
export type TextLayer = z.infer<typeof textLayerSchema>;

const imageLayerSchema = z.object({
  ...everyLayer,
  kind: z.literal('image'),
  assetPath: photoPathSchema,
  eraseMaskPath: z.nullable(maskPathSchema),
  fit: z.enum(['cover', 'contain']),
});
export type ImageLayer = z.infer<typeof imageLayerSchema>;

const layerSchema = z.discriminatedUnion('kind', [
  shapeLayerSchema,
  textLayerSchema,
  imageLayerSchema,
]);
export type Layer = z.infer<typeof layerSchema>;

export const templateSchema = z.object({
  id: z.string(),
  name: z.string(),
  builtIn: z.boolean(),
  width: z.literal(1080),
  height: z.literal(1350),
  layers: z.array(layerSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Template = z.infer<typeof templateSchema>;
