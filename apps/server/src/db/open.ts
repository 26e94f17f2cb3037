import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Kysely } from "kysely";
import type { Db, Tables } from "./database";
import { migrate } from "./migrate";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";

export type DatabaseSettings = { dataDir: string; databaseUrl?: string };

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, "deulpan.sqlite");
}

/** Opens the database and brings its tables up to this release. */
export async function openDatabase({
  dataDir,
  databaseUrl,
}: DatabaseSettings): Promise<Db> {
  if (!databaseUrl) mkdirSync(dataDir, { recursive: true });
  const db = new Kysely<Tables>({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl)
      : sqliteDialect(sqliteFileIn(dataDir)),
  });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
