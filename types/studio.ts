import * as z from 'zod/mini';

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
