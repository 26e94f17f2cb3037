import { sql } from "kysely";
import { inBatches, isPostgres, type Db, type Trx } from "../../db";
import { Refusal } from "../../http";
import { fromRow, type StoredRecord } from "./storedRecord";
import { canSee } from "./visibility";

const RECORD_WRITES_LOCK = 7_301_002;

export async function findRecord(
  db: Db,
  id: string,
): Promise<StoredRecord | undefined> {
  const row = await db
    .selectFrom("observations")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  return row && fromRow(row);
}

/** A record that is private to another is as absent as one never made. */
export async function findVisibleRecord(
  db: Db,
  id: string,
  viewerId: string | null,
): Promise<StoredRecord> {
  const record = await findRecord(db, id);
  if (record && canSee(record, viewerId)) return record;
  throw await absenceOf(db, id, viewerId);
}

/** Only its owner learns that a record was deleted. */
export async function absenceOf(
  db: Db,
  id: string,
  viewerId: string | null,
): Promise<Refusal> {
  const deleted = viewerId !== null && (await hasDeleted(db, viewerId, id));
  return new Refusal(deleted ? "deleted" : "not_found");
}

export async function hasDeleted(
  db: Db,
  ownerId: string,
  id: string,
): Promise<boolean> {
  const tombstone = await db
    .selectFrom("deletedObservations")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where("id", "=", id)
    .executeTakeFirst();
  return tombstone !== undefined;
}

/**
 * An owner's row is the lock for all their records, and is taken before any
 * other. Their changes then commit in the order of their numbers, so a cursor
 * misses none. On SQLite a transaction already excludes every other writer.
 */
async function lockOwners(trx: Trx, ownerIds: string[]): Promise<number> {
  if (isPostgres(trx))
    await sql`select pg_advisory_xact_lock_shared(${RECORD_WRITES_LOCK})`.execute(
      trx,
    );
  let found = 0;
  for (const batch of inBatches([...new Set(ownerIds)].sort())) {
    const owners = await trx
      .selectFrom("users")
      .select("id")
      .where("id", "in", batch)
      .orderBy("id")
      .$if(isPostgres(trx), (query) => query.forNoKeyUpdate())
      .execute();
    found += owners.length;
  }
  return found;
}

/** Waits for every write to a record that is under way, and holds back the next until this transaction ends. */
export async function lockAllRecords(trx: Trx): Promise<void> {
  if (isPostgres(trx))
    await sql`select pg_advisory_xact_lock(${RECORD_WRITES_LOCK})`.execute(trx);
}

export async function lockOwner(trx: Trx, ownerId: string): Promise<void> {
  // The account was deleted while this request waited.
  if (!(await lockOwners(trx, [ownerId]))) throw new Refusal("unauthenticated");
}

/** Call this first in any transaction that writes to a record or to what hangs from it. */
export async function lockVisibleRecord(
  trx: Trx,
  id: string,
  viewerId: string | null,
): Promise<StoredRecord> {
  const { ownerId } = await findVisibleRecord(trx, id, viewerId);
  await lockOwners(trx, [ownerId]);
  return findVisibleRecord(trx, id, viewerId);
}

/** Those of the records that still exist once their owners are locked. */
export async function lockRecords(
  trx: Trx,
  records: Pick<StoredRecord, "seq" | "ownerId">[],
): Promise<StoredRecord[]> {
  await lockOwners(
    trx,
    records.map((record) => record.ownerId),
  );
  const locked = [];
  for (const batch of inBatches(records)) {
    const rows = await trx
      .selectFrom("observations")
      .selectAll()
      .where(
        "seq",
        "in",
        batch.map((record) => record.seq),
      )
      .execute();
    locked.push(...rows.map(fromRow));
  }
  return locked;
}
