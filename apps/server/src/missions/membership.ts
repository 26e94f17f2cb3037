import { isPostgres, type MissionRow, type Trx } from "../db";
import { Refusal } from "../http";
import { findVisibleMission } from "./queries";

/** Keeps a join or an edit from overtaking a close. On SQLite a transaction does that already. */
export async function lockMission(
  trx: Trx,
  id: string,
  viewerId: string,
): Promise<MissionRow> {
  if (isPostgres(trx)) {
    await trx
      .selectFrom("missions")
      .select("id")
      .where("id", "=", id)
      .forNoKeyUpdate()
      .execute();
  }
  return findVisibleMission(trx, id, viewerId);
}

export async function joinAs(
  trx: Trx,
  missionId: string,
  userId: string,
): Promise<void> {
  await trx
    .insertInto("participants")
    .values({ missionId, userId, joinedAt: Date.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function joinMission(
  trx: Trx,
  id: string,
  userId: string,
): Promise<void> {
  const { state } = await lockMission(trx, id, userId);
  if (state !== "open") throw new Refusal("mission_not_open");
  await joinAs(trx, id, userId);
}

/** The records already tagged stay in the mission. */
export async function leaveMission(
  trx: Trx,
  id: string,
  userId: string,
): Promise<void> {
  const { ownerId } = await findVisibleMission(trx, id, userId);
  if (ownerId === userId) throw new Refusal("organiser_cannot_leave");
  await trx
    .deleteFrom("participants")
    .where("missionId", "=", id)
    .where("userId", "=", userId)
    .execute();
}
