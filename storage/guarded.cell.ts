import * as z from 'zod/mini';

import { utf8Length } from '@/rules/text';
import type { Repository } from '@/services/data.repository';

import { encodeRecord, openRecord } from './record.codec';
import type { Enqueue } from './task.queue';

// Android writes a value of over 2 MB without complaint, and then cannot read it.
export const READABLE_BYTES = 1_500_000;

/** One small value, such as the settings, that is never written over unless it was read first. */
export class GuardedCell<Value> {
  private readKey: string | null = null;

  constructor(
    private readonly repository: Repository,
    private readonly enqueue: Enqueue,
    private readonly key: string,
    private readonly schema: z.ZodMiniType<Value>,
  ) {}

  read(): Promise<{ value: Value | null; isDamaged: boolean }> {
    return this.enqueue(async () => {
      const { key, record } = await this.find(this.key);
      this.readKey = key;
      return { value: record?.value ?? null, isDamaged: key !== this.key && !record };
    });
  }

  write(value: Value): Promise<void> {
    return this.enqueue(async () => {
      if (this.readKey === null) {
        const { key, record } = await this.find(this.key);
        if (record) throw new Error(`${key} holds a value that was never read`);
        this.readKey = key;
      }
      const encoded = encodeRecord({ value });
      if (utf8Length(encoded) > READABLE_BYTES)
        throw new Error(`${this.key} is too large to read back`);
      await this.repository.write(this.readKey, encoded);
    });
  }

  /** A damaged value stays where it is, and the cell carries on under the same key with a `+`. */
  private async find(key: string): Promise<{ key: string; record?: { value: Value } }> {
    const stored = await this.repository.read(key);
    if (stored === null) return { key };
    const record = openRecord(stored, z.object({ value: this.schema }));
    return record ? { key, record } : this.find(`${key}+`);
  }
}
