import * as z from 'zod/mini';

/** In the photo's own coordinates: from its top left, in units of its width on both axes. */
const strokeSchema = z.object({
  mode: z.enum(['erase', 'restore']),
  diameter: z.number(),
  /** x, y, x, y, … */
  points: z.array(z.number()),
});
export type Stroke = z.infer<typeof strokeSchema>;

export const maskSchema = z.object({ strokes: z.array(strokeSchema) });
