import type { Context } from "./context";
import { openCopy } from "./copy";
import { CACHE_KEY_PREFIX, parseKey } from "./keys";
import { openOutbox } from "./outbox";
import { idsOf } from "./pending";
import { openProgress } from "./progress";
import { openShelf } from "./shelf";
import { readUnsentFiles } from "./unsentFiles";
import { removeKeys } from "./values";

/** Everything that one account keeps on the phone. */
export async function openStores(context: Context) {
  const { storage, owner } = context;
  const outbox = await openOutbox(context);
  const progress = await openProgress(context, idsOf(outbox.all()));
  const copy = await openCopy(context);
  const shelf = await openShelf(context, outbox, copy);

  async function evictCaches(): Promise<void> {
    await removeKeys(storage, (key) => key.startsWith(CACHE_KEY_PREFIX));
    await shelf.clearOriginals();
  }

  async function evictCopy(): Promise<void> {
    await copy.evict();
    await shelf.clearThumbnails();
  }

  return {
    outbox,
    progress,
    copy,
    shelf,

    /** What the server can give again, least missed first. */
    evictions: [evictCaches, evictCopy],

    async eraseUnsent(): Promise<void> {
      const { names } = await readUnsentFiles(storage, (id) => id === owner.id);
      await removeKeys(storage, (key) => parseKey(key).accountId === owner.id);
      await outbox.rescan();
      await shelf.release([...names]);
    },
  };
}

export type Stores = Awaited<ReturnType<typeof openStores>>;
