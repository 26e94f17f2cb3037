import type { MagicLinkRequest, Session } from "@deulpan/domain";
import type { Db, Trx } from "../db";
import { Refusal } from "../http";
import { forgiveAttempts } from "./attempts";
import { endSessions, startSession } from "./sessions";
import { digest, newToken } from "./tokens";
import { createUser, findUser } from "./users";

export const LINK_MINUTES = 15;

/** Null when the address has no account and no name was given to make one. */
export async function issueLink(
  db: Db,
  { email, displayName }: MagicLinkRequest,
): Promise<string | null> {
  if (!displayName && !(await findUser(db, "email", email))) return null;
  const token = newToken();
  await db
    .insertInto("magicLinks")
    .values({
      tokenHash: digest(token),
      email,
      displayName,
      expiresAt: Date.now() + LINK_MINUTES * 60_000,
    })
    .execute();
  return token;
}

export async function isLinkLive(db: Db, token: string): Promise<boolean> {
  const link = await db
    .selectFrom("magicLinks")
    .select("expiresAt")
    .where("tokenHash", "=", digest(token))
    .executeTakeFirst();
  return link !== undefined && link.expiresAt > Date.now();
}

/**
 * Anyone can sign up with a password under any address. One who signs up by
 * link has proved theirs, and must not share the account with whoever did.
 */
async function signUpProven(
  trx: Trx,
  { email, displayName }: { email: string; displayName: string },
): Promise<void> {
  await createUser(trx, { email, displayName, passwordHash: null });
  const occupied = await trx
    .updateTable("users")
    .set({ passwordHash: null })
    .where("email", "=", email)
    .where("passwordHash", "is not", null)
    .returning("id")
    .executeTakeFirst();
  if (occupied) await endSessions(trx, occupied.id);
}

export function redeemLink(
  db: Db,
  token: string,
  address: string,
): Promise<Session> {
  return db.transaction().execute(async (trx) => {
    const link = await trx
      .deleteFrom("magicLinks")
      .where("tokenHash", "=", digest(token))
      .where("expiresAt", ">", Date.now())
      .returningAll()
      .executeTakeFirst();
    if (!link) throw new Refusal("link_spent");

    const { email, displayName } = link;
    if (displayName) await signUpProven(trx, { email, displayName });
    const user = await findUser(trx, "email", email);
    if (!user) throw new Refusal("link_spent");
    await forgiveAttempts(trx, { email, address });
    return startSession(trx, user);
  });
}
