import type { Db } from "../../db";
import { missionScope, ownMissionScope, speciesScope } from "../listings";

/** How many records this viewer finds in each mission. */
export async function missionRecordCounts(
  db: Db,
  missionIds: string[],
  viewerId: string | null,
): Promise<Map<string, number>> {
  if (missionIds.length === 0) return new Map();
  function scopesOf(id: string): string[] {
    return viewerId
      ? [missionScope(id), ownMissionScope(id, viewerId)]
      : [missionScope(id)];
  }
  const rows = await db
    .selectFrom("monthCounts")
    .select(({ fn }) => ["scope", fn.sum<number>("count").as("count")])
    .where("scope", "in", missionIds.flatMap(scopesOf))
    .groupBy("scope")
    .execute();
  const counts = new Map(rows.map(({ scope, count }) => [scope, count]));
  return new Map(
    missionIds.map((id) => [
      id,
      scopesOf(id).reduce((sum, scope) => sum + (counts.get(scope) ?? 0), 0),
    ]),
  );
}

/** A species' public records by month of the year, January first. */
export async function speciesRecordsByMonth(
  db: Db,
  speciesId: string,
): Promise<number[]> {
  const rows = await db
    .selectFrom("monthCounts")
    .select(["month", "count"])
    .where("scope", "=", speciesScope(speciesId))
    .execute();
  const byMonth = new Array<number>(12).fill(0);
  for (const { month, count } of rows) byMonth[(month % 100) - 1] += count;
  return byMonth;
}
