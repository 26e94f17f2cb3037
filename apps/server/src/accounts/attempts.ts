import type { Db } from "../db";
import { Refusal } from "../http";
import { digest } from "./tokens";

const WINDOW_MS = 15 * 60_000;

// An address has twice the room that 30 pupils need, if each uses up their own allowances.
const allowances = { password: 10, link: 5, address: 900 };
type Counted = keyof typeof allowances;

function keyOf(kind: Counted, subject: string): string {
  return digest(`${kind} ${subject}`);
}

// In the database, so that instances share the count and a restart does not clear it.
async function count(db: Db, kind: Counted, subject: string): Promise<void> {
  const key = keyOf(kind, subject);
  const now = Date.now();
  await db
    .deleteFrom("attempts")
    .where("key", "=", key)
    .where("expiresAt", "<=", now)
    .execute();
  const used = await db
    .insertInto("attempts")
    .values({ key, count: 1, expiresAt: now + WINDOW_MS })
    .onConflict((conflict) =>
      conflict
        .column("key")
        .doUpdateSet((eb) => ({ count: eb("attempts.count", "+", 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (used.count > allowances[kind]) {
    const retryAfterS = Math.ceil((used.expiresAt - now) / 1000);
    throw new Refusal("rate_limited", { retryAfterS });
  }
}

type Attempt = { kind: "password" | "link"; email: string; address: string };

/** Counted before the attempt is judged, so that many at once cannot outrun the limit. */
export async function countAttempt(
  db: Db,
  { kind, email, address }: Attempt,
): Promise<void> {
  await count(db, kind, email);
  await count(db, "address", address);
}

/** Signing in, by either way, proves the owner: their mistakes are forgotten, and this try was none. */
export async function forgiveAttempts(
  db: Db,
  { email, address }: Omit<Attempt, "kind">,
): Promise<void> {
  await db
    .deleteFrom("attempts")
    .where("key", "in", [keyOf("password", email), keyOf("link", email)])
    .execute();
  await db
    .updateTable("attempts")
    .set((eb) => ({ count: eb("count", "-", 1) }))
    .where("key", "=", keyOf("address", address))
    .where("count", ">", 0)
    .execute();
}
