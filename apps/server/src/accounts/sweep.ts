import type { Db } from "../db";

export async function sweepExpired(db: Db, now: number): Promise<void> {
  for (const table of ["sessions", "magicLinks", "attempts"] as const) {
    await db.deleteFrom(table).where("expiresAt", "<", now).execute();
  }
}
