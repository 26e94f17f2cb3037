import type { Db } from "../../db";
import { Refusal } from "../../http";
import { fromRow, type StoredRecord } from "./storedRecord";
import { canSee } from "./visibility";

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
