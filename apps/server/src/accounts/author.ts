import type { Person } from "@deulpan/domain";
import { toPerson } from "./users";

type JoinedUser = { displayName: string | null; avatarMediaId: string | null };

/** From a left join on `users`: null once the account is deleted. */
export function toAuthor(
  id: string | null,
  { displayName, avatarMediaId }: JoinedUser,
): Person | null {
  return id && displayName
    ? toPerson({ id, displayName, avatarMediaId })
    : null;
}
