import * as z from 'zod/mini';

import { hallSchema } from './hall';
import { daySchema, quoteSchema, reactionSchema } from './quote';
import { settingsSchema } from './settings';
import { templateSchema } from './template';

/** One entry of the zip, as the manifest vouches for it. */
const partSchema = z.object({ name: z.string(), size: z.uint32(), crc32: z.uint32() });
export type Part = z.infer<typeof partSchema>;

const backedUpHallSchema = z.extend(z.omit(hallSchema, { summary: true }), {
  // It becomes part of a storage key, which cannot hold half of a surrogate pair.
  id: z.string().check(z.regex(/^\P{Cs}+$/u)),
  quotes: z.array(partSchema),
});
export type BackedUpHall = z.infer<typeof backedUpHallSchema>;

/** What could not be read when the backup was made. */
const leftOutSchema = z.object({ records: z.uint32(), photos: z.uint32() });
export type LeftOut = z.infer<typeof leftOutSchema>;

export const manifestSchema = z.object({
  madeOn: daySchema,
  settings: z.nullable(settingsSchema),
  halls: z.array(backedUpHallSchema),
  templates: z.array(partSchema),
  /** Photos, their previews and masks, named as the templates' layers name them. */
  files: z.array(partSchema),
  leftOut: leftOutSchema,
});
export type Manifest = z.infer<typeof manifestSchema>;

// Parsing drops what a schema does not name, so a contact id can neither leave nor arrive.
const backedUpQuoteSchema = z.extend(
  z.omit(quoteSchema, { conversationId: true, speakerContactId: true }),
  { reactions: z.array(z.omit(reactionSchema, { quoteId: true })) },
);
export const quoteBatchSchema = z.object({ quotes: z.array(backedUpQuoteSchema) });

export const backedUpTemplateSchema = z.omit(templateSchema, { builtIn: true });

export interface Tally {
  halls: number;
  quotes: number;
  templates: number;
  photos: number;
}

/** What a backup holds, and what restoring it does to this phone. */
export interface BackupSurvey extends Pick<Manifest, 'madeOn' | 'leftOut'> {
  held: Tally;
  added: Tally;
  updated: Tally;
  takesSettings: boolean;
}
