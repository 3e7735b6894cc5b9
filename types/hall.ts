import * as z from 'zod/mini';

import { daySchema, instantSchema, quoteSchema, type Quote } from './quote';

/** A cache of what the Compact Hall and the Halls screen show. The pages are the truth. */
const summarySchema = z.object({
  count: z.int(),
  top: z.array(quoteSchema),
  speakers: z.array(z.string()),
  lastSaidOn: z.nullable(daySchema),
});
export type HallSummary = z.infer<typeof summarySchema>;

/** A conversation's record. Its id is the conversation's, or a made-up one for a hall with no chat. */
export const hallSchema = z.object({
  id: z.string(),
  firstSeenAt: instantSchema,
  name: z.nullable(z.string()),
  participantIds: z.array(z.string()),
  /** Whether the offer to bring an earlier hall's quotes over has been answered. */
  offerAnswered: z.boolean(),
  summary: z.catch(z.nullable(summarySchema), null),
});
export type Hall = z.infer<typeof hallSchema>;
export type SummarizedHall = Hall & { summary: HallSummary };
export type HallDetails = Omit<Hall, 'id' | 'summary'>;

export interface HallContents {
  hall: SummarizedHall;
  /** Newest first. */
  quotes: Quote[];
  damagedCount: number;
}

/** A hall as a list offers it. */
export interface HallChoice {
  id: string;
  label: string;
}
