/** Text by key. Every method rejects on failure; all logic lives in storage/. */
export interface Repository {
  /** Null only when nothing is stored under the key. */
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
}
