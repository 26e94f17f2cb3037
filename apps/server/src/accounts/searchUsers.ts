import type { Page, User } from "@deulpan/domain";
import { sql } from "kysely";
import type { Db } from "../db";
import { nameColumns, toUser } from "./users";

type UserSearch = { q: string; limit: number; cursor?: string };

/** Names that hold `q`: the exact name first, then those that start with it. */
export async function searchUsers(
  db: Db,
  { q, limit, cursor }: UserSearch,
): Promise<Page<User>> {
  const { searchName } = nameColumns(q);
  const literal = searchName.replace(/[!%_]/g, "!$&");
  const order = sql`
    case when "searchName" = ${searchName} then 0
      when "searchName" like ${`${literal}%`} escape '!' then 1
      else 2 end,
    "searchName", "id"`;

  let matches = db
    .selectFrom("users")
    .select("id")
    .where(sql<boolean>`"searchName" like ${`%${literal}%`} escape '!'`)
    .orderBy(order)
    .limit(limit + 1);
  if (cursor) {
    matches = matches.where(
      sql<boolean>`(${order}) > (select ${order} from "users" where "id" = ${cursor})`,
    );
  }

  // The inner query reads only the index of names.
  const rows = await db
    .selectFrom("users")
    .selectAll()
    .where("id", "in", matches)
    .orderBy(order)
    .execute();
  const items = rows.slice(0, limit).map(toUser);
  return {
    items,
    nextCursor: rows.length > limit ? items[limit - 1].id : null,
  };
}
