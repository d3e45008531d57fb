import type { Readable } from 'node:stream';

/** Private storage that all server processes share. A file never changes after it is saved. */
export interface FileStorage {
  /** Resolves when the file is durable. Leaves no file when it rejects, also if `content` throws. */
  saveFile: (
    fileKey: string,
    content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  ) => Promise<void>;
  /** Rejects when the storage cannot be read. */
  hasFile: (fileKey: string) => Promise<boolean>;
  /** Rejects when the file is missing. */
  openFile: (fileKey: string) => Promise<Readable>;
  /** Does nothing when the file is missing. */
  deleteFile: (fileKey: string) => Promise<void>;
  /** Lists the keys that start with `prefix`, or all keys, in any order. */
  listFileKeys: (prefix?: string) => AsyncIterable<string>;
}
