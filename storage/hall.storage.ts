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
  private onScreen: { id: string; known?: Partial<HallDetails>; loaded?: StoredHall } | undefined;

  constructor(
    private readonly repository: Repository,
    private readonly enqueue: Enqueue,
  ) {}

  /** The record alone, in one read however large the hall. Null when missing or damaged. */
  peek(hallId: string): Promise<Hall | null> {
    return this.enqueue(() => this.readRecord(hallId));
  }

  /** Reads a hall, notes what the host knows of it, and keeps it in memory. */
  open(hallId: string, known?: Partial<HallDetails>): Promise<HallContents> {
    void this.enqueue(async () => {
      if (this.onScreen?.id !== hallId) this.onScreen = { id: hallId, known };
    });
    return this.change(hallId, (hall) => hall.contents());
  }

  read(hallId: string): Promise<HallContents> {
    return this.enqueue(async () => (await this.load(hallId)).contents());
  }

  /** Resolves when `work` has committed. The summary follows, and is rebuilt later if that fails. */
  change<Result>(
    hallId: string,
    work: (hall: StoredHall) => Result | Promise<Result>,
  ): Promise<Result> {
    let hall: StoredHall | undefined;
    const result = this.enqueue(async () => {
      hall = await this.load(hallId);
      return work(hall);
    });
    this.enqueue(async () => hall?.tidy()).catch(() => {});
    return result;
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
