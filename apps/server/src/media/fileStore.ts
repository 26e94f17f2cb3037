import type { Readable } from "node:stream";

/** Both ends included, as in HTTP. */
export type ByteRange = { start: number; end: number };

export type FileStore = {
  /** Takes the local file, which may be moved. Resolves once a power cut can no longer lose it. */
  put(name: string, localPath: string): Promise<void>;
  /** Null when there is no such file. */
  read(
    name: string,
    range?: ByteRange,
  ): Promise<{ content: Readable; bytes: number } | null>;
  remove(name: string): Promise<void>;
  /** The names under a folder that were written before `before`, in batches. */
  list(folder: string, before: Date): AsyncIterable<string[]>;
  close(): void;
};
