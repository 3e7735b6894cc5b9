import * as z from 'zod/mini';

// These schemas check shape only. Input rules live in rules/, so a stored quote never turns invalid.

export const REACTION_EMOJI = ['😂', '🔥', '💯', '👏', '😮'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJI)[number];

/** A calendar day, `YYYY-MM-DD`: the same in every time zone. */
export const daySchema = z.iso.date();
export type Day = z.infer<typeof daySchema>;

/** Milliseconds since 1970. */
export const instantSchema = z.int();

export const reactionSchema = z.object({
  id: z.string(),
  quoteId: z.string(),
  participantId: z.string(),
  emoji: z.enum(REACTION_EMOJI),
  createdAt: instantSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;

/** What a person enters about a quote. */
export const quoteFieldsSchema = z.object({
  text: z.string(),
  speakerName: z.string(),
  speakerContactId: z.nullable(z.string()),
  saidOn: daySchema,
});
export type QuoteFields = z.infer<typeof quoteFieldsSchema>;

export const quoteSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  ...quoteFieldsSchema.shape,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  reactions: z.array(reactionSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

/** What a card or a citation shows of a quote. */
export type QuoteContent = Pick<Quote, 'text' | 'speakerName' | 'saidOn'>;
