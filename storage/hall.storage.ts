import type { Repository } from '@/services/data.repository';
import {
  hallSchema,
  type Hall,
  type HallContents,
  type HallDetails,
  type SummarizedHall,
} from '@/types/hall';

import { openRecord } from './record.codec';
import { hallIdsIn, KEYS } from './storage.keys';
import { StoredHall } from './stored.hall';
import type { Enqueue } from './task.queue';

/** The way to every hall. Only the one on screen stays in memory; others are read for each task. */
export class HallStorage {
  private onScreen: { id: string; known: Partial<HallDetails>; loaded?: StoredHall } | undefined;

  constructor(
    private readonly repository: Repository,
    private readonly enqueue: Enqueue,
  ) {}

  /** The record alone, in one read however large the hall. Null when missing or damaged. */
  peek(hallId: string): Promise<Hall | null> {
    return this.enqueue(() => this.readRecord(hallId));
  }

  /** Keeps this hall in memory from its next read on, with what the host knows of it. */
  putOnScreen(hallId: string, known: Partial<HallDetails>): void {
    void this.enqueue(async () => {
      this.onScreen = { id: hallId, known };
    });
  }

  read(hallId: string): Promise<HallContents> {
    return this.enqueue(async () => (await this.load(hallId)).contents());
  }

  change<Result>(
    hallId: string,
    work: (hall: StoredHall) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.commit(async (load) => work(await load(hallId)));
  }

  /** One task, so that no change falls between the copy and the removal. The copy is first. */
  move(quoteId: string, fromId: string, toId: string): Promise<void> {
    return this.commit(async (load) => {
      const source = await load(fromId);
      await (await load(toId)).merge([source.quote(quoteId)]);
      await source.removeQuote(quoteId);
    });
  }

  list(): Promise<SummarizedHall[]> {
    return this.enqueue(async () => {
      const halls: SummarizedHall[] = [];
      for (const hallId of hallIdsIn(await this.repository.keys())) {
        const record = await this.readRecord(hallId);
        const summary = record?.summary;
        halls.push(
          record && summary?.count
            ? { ...record, summary }
            : (await this.load(hallId)).contents().hall,
        );
      }
      return halls;
    });
  }

  remove(hallId: string): Promise<void> {
    return this.enqueue(async () => {
      if (this.onScreen?.id === hallId) this.onScreen.loaded = undefined;
      // The record goes first, so that an interruption leaves no summary of quotes that are gone.
      await this.repository.remove(KEYS.hallRecord(hallId));
      for (const key of await this.repository.keys()) {
        if (key.startsWith(KEYS.hallPrefix(hallId))) await this.repository.remove(key);
      }
    });
  }

  /** Resolves when `work` has committed. The summaries follow, and are rebuilt later if that fails. */
  private commit<Result>(work: (load: HallStorage['load']) => Promise<Result>): Promise<Result> {
    const loaded: StoredHall[] = [];
    const result = this.enqueue(() =>
      work(async (hallId) => {
        const hall = await this.load(hallId);
        loaded.push(hall);
        return hall;
      }),
    );
    void this.enqueue(() => Promise.allSettled(loaded.map((hall) => hall.tidy())));
    return result;
  }

  private async load(hallId: string) {
    if (this.onScreen?.id !== hallId) return StoredHall.load(this.repository, hallId);
    return (this.onScreen.loaded ??= await StoredHall.load(
      this.repository,
      hallId,
      this.onScreen.known,
    ));
  }

  private async readRecord(hallId: string) {
    const stored = await this.repository.read(KEYS.hallRecord(hallId));
    return stored === null ? null : openRecord(stored, hallSchema);
  }
}
