import { sql } from "kysely";
import type { Trx } from "../../db";
import { missionScope } from "../listings";
import {
  lockAllRecords,
  lockRecords,
  updateRecords,
  type Revision,
  type StoredRecord,
} from "../store";
import { judgeTags } from "./missionTags";
import { protectionOf } from "./protection";

/** The changed record, with its protection and its tags decided anew. */
async function settle(
  trx: Trx,
  before: StoredRecord,
  changes: Partial<StoredRecord>,
  missionIds?: string[],
): Promise<Revision> {
  const changed = { ...before, ...changes };
  const protection = await protectionOf(trx, changed);
  const tagging = await judgeTags(trx, before, changed, missionIds);
  return { before, after: { ...changed, ...protection, ...tagging } };
}

/** Changes a locked record. Call it after any change to its suggestions too, as they may obscure it. */
export async function reviseRecord(
  trx: Trx,
  record: StoredRecord,
  changes: Partial<StoredRecord>,
  missionIds?: string[],
): Promise<StoredRecord> {
  const [saved] = await updateRecords(trx, [
    await settle(trx, record, changes, missionIds),
  ]);
  return saved;
}

/** Obscures the records of species that became protected, and says how many there were. */
export async function refreshProtection(trx: Trx): Promise<number> {
  // Else a record saved meanwhile would see the old grade, and not be seen here.
  await lockAllRecords(trx);
  const protectedIds = trx
    .selectFrom("species")
    .select("id")
    .where("protectionGrade", "is not", null);
  const exposed = trx
    .selectFrom("observations")
    .select(["seq", "ownerId"])
    .where("obscured", "=", sql.lit(0));
  const suggested = trx
    .selectFrom("suggestions")
    .select("observationId")
    .where("speciesId", "in", protectedIds);
  const found = await exposed
    .where("speciesId", "in", protectedIds)
    .union(exposed.where("id", "in", suggested))
    .execute();

  const revisions = [];
  for (const record of await lockRecords(trx, found))
    revisions.push(await settle(trx, record, {}));
  return (await updateRecords(trx, revisions)).length;
}

/** For a mission about to gain an area, which would narrow its protected records' places. */
export async function hideProtectedInMission(
  trx: Trx,
  missionId: string,
): Promise<void> {
  const found = await trx
    .selectFrom("listings")
    .innerJoin("observations", "observations.seq", "listings.seq")
    .select(["observations.seq", "observations.ownerId"])
    .where("scope", "=", missionScope(missionId))
    .where("obscured", "=", 1)
    .execute();
  const revisions = (await lockRecords(trx, found)).map((before) => {
    const tags = before.tags.map((tag) =>
      tag.missionId === missionId ? { missionId, areaBound: true } : tag,
    );
    return { before, after: { ...before, tags } };
  });
  await updateRecords(trx, revisions);
}

/** An organiser's removal of a locked record, for good. A tag that is not there is left alone. */
export async function removeFromMission(
  trx: Trx,
  before: StoredRecord,
  missionId: string,
): Promise<void> {
  const tags = before.tags.filter((tag) => tag.missionId !== missionId);
  if (tags.length === before.tags.length) return;
  await trx
    .insertInto("missionRemovals")
    .values({ observationId: before.id, missionId })
    .execute();
  const rejectedMissions: StoredRecord["rejectedMissions"] = [
    ...before.rejectedMissions,
    { missionId, reason: "removed_by_organiser" },
  ];
  await updateRecords(trx, [
    { before, after: { ...before, tags, rejectedMissions } },
  ]);
}
