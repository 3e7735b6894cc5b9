import * as z from 'zod/mini';

import { daySchema, quoteFieldsSchema } from './quote';

/** Capture's fields as typed, untrimmed. */
export const draftSchema = z.object({
  /** The quote being edited, or the id that the new one will get, so it cannot be saved twice. */
  quoteId: z.string(),
  isEdit: z.boolean(),
  ...quoteFieldsSchema.shape,
  /** Null until a date is chosen, meaning today. */
  saidOn: z.nullable(daySchema),
});
export type Draft = z.infer<typeof draftSchema>;
