import type { NotebookOptions } from "../types";

/** What every part of an open notebook shares. */
export type Context = NotebookOptions & {
  /** Tells this opening's writes from those of another runtime on the same store. */
  writer: string;
  isClosed: () => boolean;
  /** Stores the observer's own work, evicting caches if the disk is full. */
  storeWork: (key: string, value: string) => Promise<void>;
  /** Announces that the snapshot is out of date, and for which records. */
  changed: (recordIds?: Iterable<string>) => void;
};
