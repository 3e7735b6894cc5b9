import { randomUUID } from 'expo-crypto';

import { readsTheSame } from '@/rules/drafts';
import { timeOfEdit } from '@/rules/editTime';
import { Refusal } from '@/rules/failure';
import { summarize } from '@/rules/halls';
import { applyReaction, type ReactionChange } from '@/rules/reactions';
import type { Repository } from '@/services/data.repository';
import { hallSchema, type Hall, type HallContents, type HallDetails } from '@/types/hall';
import type { Quote, QuoteFields } from '@/types/quote';

import { planMerge, type MergeCounts } from './quote.merge';
import { QuotePages, type OnProgress } from './quote.pages';
import { encodeRecord, openRecord } from './record.codec';
import { KEYS } from './storage.keys';

const newHall = (id: string): Hall => ({
  id,
  firstSeenAt: Date.now(),
  name: null,
  participantIds: [],
  offerAnswered: false,
  summary: null,
});

/** One hall, read whole: its record and its quotes. Callers take turns through the task queue. */
export class StoredHall {
  private constructor(
    private readonly repository: Repository,
    private readonly pages: QuotePages,
    private record: Hall,
    private storedRecord: string | null,
    private readonly isRecordDamaged: boolean,
  ) {}

  static async load(
    repository: Repository,
    id: string,
    known?: Partial<HallDetails>,
  ): Promise<StoredHall> {
    const stored = await repository.read(KEYS.hallRecord(id));
    const record = stored === null ? newHall(id) : openRecord(stored, hallSchema);
    const pages = await QuotePages.load(repository, id);
    return new StoredHall(
      repository,
      pages,
      { ...(record ?? newHall(id)), ...known, id },
      stored,
      !record,
    );
  }

  get id(): string {
    return this.record.id;
  }

  contents(): HallContents {
    const quotes = this.pages.all();
    return {
      hall: { ...this.record, summary: summarize(quotes) },
      quotes,
      damagedCount: this.pages.damagedCount + Number(this.isRecordDamaged),
    };
  }

  quote(quoteId: string): Quote {
    const quote = this.pages.find(quoteId);
    if (!quote) throw new Refusal('That quote is no longer in this hall');
    return quote;
  }

  /** Adding the same draft again changes nothing, and a reused id never replaces another quote. */
  async addQuote(quoteId: string, fields: QuoteFields): Promise<Quote> {
    const earlier = this.pages.find(quoteId);
    if (earlier && readsTheSame(earlier, fields)) return earlier;
    const id = earlier ? randomUUID() : quoteId;
    const now = Date.now();
    return this.put({
      id,
      conversationId: this.id,
      ...fields,
      createdAt: now,
      updatedAt: now,
      reactions: [],
    });
  }

  async editQuote(quoteId: string, fields: QuoteFields): Promise<Quote> {
    const quote = this.quote(quoteId);
    // Merging trusts `updatedAt`, so it rises only on a change.
    if (readsTheSame(quote, fields) && quote.speakerContactId === fields.speakerContactId)
      return quote;
    return this.put({ ...quote, ...fields, updatedAt: timeOfEdit(quote) });
  }

  react(change: ReactionChange): Promise<Quote> {
    return this.put(applyReaction(this.quote(change.reaction.quoteId), change));
  }

  removeQuote(quoteId: string): Promise<void> {
    return this.pages.remove(quoteId);
  }

  planMerge(quotes: readonly Quote[]) {
    return planMerge(this.id, (quoteId) => this.pages.find(quoteId), quotes);
  }

  async merge(quotes: readonly Quote[], onProgress?: OnProgress): Promise<MergeCounts> {
    const { changes, counts } = this.planMerge(quotes);
    await this.pages.put(changes, onProgress);
    return counts;
  }

  async update(details: Partial<HallDetails>): Promise<void> {
    if (this.isRecordDamaged)
      throw new Refusal("This hall's details are damaged and can't be changed");
    await this.writeRecord({ ...this.contents().hall, ...details });
  }

  /** Catches up on what can wait: stale copies and the summary. A chat never used stores nothing. */
  async tidy(): Promise<void> {
    await this.pages.settle();
    const { hall } = this.contents();
    const isUnused = this.storedRecord === null && hall.summary.count === 0;
    if (!isUnused && !this.isRecordDamaged) await this.writeRecord(hall);
  }

  private async put(quote: Quote) {
    await this.pages.put([quote]);
    return quote;
  }

  private async writeRecord(record: Hall) {
    // Parsing puts the keys in one order, so an unchanged record is the same text.
    const encoded = encodeRecord(hallSchema.parse(record));
    if (encoded !== this.storedRecord)
      await this.repository.write(KEYS.hallRecord(this.id), encoded);
    this.record = record;
    this.storedRecord = encoded;
  }
}
