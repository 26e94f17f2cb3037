import type { Db } from "../../db";

/** An unlisted mission shows on others' records to its participants only, and a draft to its organiser. */
export type MissionLabel = { title: string; isOpenToViewer: boolean };

export async function missionLabels(
  db: Db,
  missionIds: string[],
  viewerId: string | null,
): Promise<Map<string, MissionLabel>> {
  if (missionIds.length === 0) return new Map();
  const missions = await db
    .selectFrom("missions")
    .leftJoin("participants", (join) =>
      join.onRef("missionId", "=", "id").on("userId", "=", viewerId),
    )
    .select(["id", "title", "isPublic", "state", "ownerId", "userId"])
    .where("id", "in", [...new Set(missionIds)])
    .execute();
  return new Map(
    missions.map(({ id, title, isPublic, state, ownerId, userId }) => {
      const isOpenToViewer =
        state === "draft"
          ? viewerId !== null && ownerId === viewerId
          : isPublic === 1 || userId !== null;
      return [id, { title, isOpenToViewer }];
    }),
  );
}
