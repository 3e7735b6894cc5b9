/** Files under one root, by relative path such as `photos/a.jpg`. */
export interface FileStore {
  /** Null when there is no such file. */
  read(path: string): Promise<Uint8Array | null>;
  /** All or nothing: a reader never sees part of a file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>;
  /** The paths of the files directly in a folder; none when it does not exist. */
  list(folder: string): Promise<string[]>;
  /** An address that an image view, the host and the photo library can open. */
  uri(path: string): Promise<string>;
}
