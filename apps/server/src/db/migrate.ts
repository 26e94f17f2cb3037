import { sql } from "kysely";
import { isPostgres, type Db } from "./database";
import { migrations } from "./migrations";
import type { Untyped } from "./migrations/columns";

const MIGRATION_LOCK = 7_301_001;

/**
 * Kysely's own migrator runs SQLite's steps outside a transaction, so a kill
 * would leave half a schema. Here all steps commit together, under one lock.
 */
export async function migrate(db: Db): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (isPostgres(trx))
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
    await trx.schema
      .createTable("migrations")
      .ifNotExists()
      .addColumn("version", "integer", (column) => column.primaryKey())
      .execute();

    const applied = await trx.selectFrom("migrations").selectAll().execute();
    if (applied.length > migrations.length) {
      throw new Error(
        `The database is from a newer release of Deulpan (schema ${applied.length}; this release knows ${migrations.length}). Install that release or restore a backup.`,
      );
    }
    for (const [index, step] of migrations.entries()) {
      if (index < applied.length) continue;
      await step(trx as unknown as Untyped);
      await trx
        .insertInto("migrations")
        .values({ version: index + 1 })
        .execute();
    }
  });
}
