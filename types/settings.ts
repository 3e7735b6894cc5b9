import * as z from 'zod/mini';

export const settingsSchema = z.object({
  citationStyle: z.enum(['dash', 'quotes']),
  defaultSort: z.enum(['top', 'new']),
});
export type Settings = z.infer<typeof settingsSchema>;
export type CitationStyle = Settings['citationStyle'];
export type SortOrder = Settings['defaultSort'];
