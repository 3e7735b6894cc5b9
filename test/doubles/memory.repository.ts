import type { Repository } from '@/services/data.repository';

type RepositoryMethod = keyof Repository;

/** A Repository on a Map. Set `failsWhen` to make chosen calls reject. */
export class MemoryRepository implements Repository {
  readonly calls: { method: RepositoryMethod; key?: string }[] = [];
  failsWhen: (method: RepositoryMethod, key?: string) => boolean = () => false;

  constructor(readonly values = new Map<string, string>()) {}

  async read(key: string) {
    this.record('read', key);
    return this.values.get(key) ?? null;
  }

  async write(key: string, value: string) {
    this.record('write', key);
    this.values.set(key, value);
  }

  async remove(key: string) {
    this.record('remove', key);
    this.values.delete(key);
  }

  async keys() {
    this.record('keys');
    return [...this.values.keys()];
  }

  private record(method: RepositoryMethod, key?: string) {
    this.calls.push({ method, key });
    if (this.failsWhen(method, key)) throw new Error(`The repository was set to fail on ${method}`);
  }
}
