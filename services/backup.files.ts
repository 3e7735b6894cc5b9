export type Append = (bytes: Uint8Array) => void;

export interface PickedFile {
  size: number;
  /** Gives fewer bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Removes any temporary copy. The user's own file is never touched. */
  close(): void;
}

/** Files outside the app, too large to hold in memory. Null means canceled; a failure rejects. */
export interface BackupFiles {
  /** Asks where to save. The file appears there only after `fill` has written all of it. */
  save<Result>(name: string, fill: (append: Append) => Promise<Result>): Promise<Result | null>;
  pick(): Promise<PickedFile | null>;
}
