import * as z from 'zod/mini';

import type { Stroke } from './mask';
import { templateSchema } from './template';

/** Unsaved work in the Studio. It holds no quote and no history. */
export const studioDraftSchema = z.object({
  /** The template being edited, or null for one begun blank. */
  sourceId: z.nullable(z.string()),
  /** The id that a new template or a copy will get, so it cannot be saved twice. */
  newId: z.string(),
  layers: templateSchema.shape.layers,
});
export type StudioDraft = z.infer<typeof studioDraftSchema>;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Range {
  min: number;
  max: number;
}

export interface Brush {
  /** `pan` moves the zoomed card, for someone with only one finger to spare. */
  mode: Stroke['mode'] | 'pan';
  /** Screen points. */
  size: number;
}
