import type { FileStore } from '@/services/file.store';

/** A FileStore on a Map. Set `failsWhen` to make chosen calls reject. */
export class MemoryFiles implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  failsWhen: (method: keyof FileStore, path: string) => boolean = () => false;

  async read(path: string) {
    this.check('read', path);
    return this.files.get(path) ?? null;
  }

  async write(path: string, bytes: Uint8Array) {
    this.check('write', path);
    this.files.set(path, bytes);
  }

  async remove(path: string) {
    this.check('remove', path);
    this.files.delete(path);
  }

  async list(folder: string) {
    this.check('list', folder);
    return [...this.files.keys()].filter((path) => path.startsWith(`${folder}/`));
  }

  async uri(path: string) {
    return `memory:///${path}`;
  }

  private check(method: keyof FileStore, path: string) {
    if (this.failsWhen(method, path)) throw new Error(`The files were set to fail on ${method}`);
  }
}
