import type { RawBuilder } from "kysely";
import { Piscina } from "piscina";
import { isPostgres, type Db } from "./database";
import { sqliteFileIn } from "./open";

const THREADS = 2;
const NICENESS = 10;
const IDLE_MS = 10 * 60_000;

export type HeavyReads = {
  rows<Row>(query: RawBuilder<Row>): Promise<Row[]>;
  close(): Promise<void>;
};

/** SQLite works on the thread that calls it, so a long read goes to a thread of its own. */
export function openHeavyReads(db: Db, dataDir: string): HeavyReads {
  if (isPostgres(db)) {
    return {
      rows: async (query) => (await query.execute(db)).rows,
      close: async () => {},
    };
  }
  const threads = new Piscina({
    filename: new URL("./readWorker.js", import.meta.url).href,
    workerData: { file: sqliteFileIn(dataDir) },
    // The worker needs none of the loaders that this process may have been given.
    execArgv: [],
    minThreads: 0,
    maxThreads: THREADS,
    // When cores are short, a long read gives way. Elsewhere than on Linux, the whole process would.
    niceIncrement: process.platform === "linux" ? NICENESS : 0,
    idleTimeout: IDLE_MS,
    recordTiming: false,
  });
  return {
    rows(query) {
      const { sql, parameters } = query.compile(db);
      return threads.run({ sql, parameters });
    },
    close: () => threads.close(),
  };
}
