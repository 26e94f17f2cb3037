import type { ObservationChanges } from "@deulpan/domain";
import { Refusal, type SeqPageQuery } from "../http";
import { showRecords, type Showing } from "./view";

/** The cursor is the number of the last change that the phone has. */
export async function changesSince(
  showing: Showing,
  ownerId: string,
  { cursor = 0, limit }: SeqPageQuery,
): Promise<ObservationChanges> {
  const { db } = showing;
  const owner = await db
    .selectFrom("users")
    .select("lastChange")
    .where("id", "=", ownerId)
    .executeTakeFirst();
  if (!owner) throw new Refusal("unauthenticated");
  // A cursor from the future means that the server was restored from a backup.
  const after = cursor > owner.lastChange ? 0 : cursor;

  // Both reads stop at a change that had committed before either began.
  function changesIn(table: "observations" | "deletedObservations") {
    return db
      .selectFrom(table)
      .where("ownerId", "=", ownerId)
      .where("change", ">", after)
      .where("change", "<=", owner!.lastChange)
      .orderBy("change")
      .limit(limit + 1);
  }
  const saved = await changesIn("observations")
    .select(["change", "seq"])
    .execute();
  const deleted = await changesIn("deletedObservations")
    .select(["change", "id"])
    .execute();

  const numbers = [...saved, ...deleted]
    .map((row) => row.change)
    .sort((a, b) => a - b);
  const hasMore = numbers.length > limit;
  const last = hasMore ? numbers[limit - 1] : owner.lastChange;
  return {
    items: await showRecords(
      showing,
      saved.filter((row) => row.change <= last).map((row) => row.seq),
      ownerId,
    ),
    deletedIds: deleted
      .filter((row) => row.change <= last)
      .map((row) => row.id),
    cursor: String(last),
    hasMore,
  };
}
