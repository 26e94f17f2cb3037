import { randomUUID } from "node:crypto";
import type { Comment, NewComment, Page } from "@deulpan/domain";
import type { InferResult } from "kysely";
import { toAuthor } from "../accounts";
import type { Db, Trx } from "../db";
import { Refusal, seqPageOf, type SeqPageQuery } from "../http";
import { findVisibleRecord } from "../observations";

function selectComments(db: Db) {
  return db
    .selectFrom("comments")
    .leftJoin("users", "users.id", "comments.authorId")
    .selectAll("comments")
    .select(["users.displayName", "users.avatarMediaId"]);
}

type JoinedComment = InferResult<ReturnType<typeof selectComments>>[number];

function toComment(row: JoinedComment): Comment {
  return {
    id: row.id,
    observationId: row.observationId,
    authorId: row.authorId,
    author: toAuthor(row.authorId, row),
    text: row.text,
    deleted: row.deleted === 1,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export async function listComments(
  db: Db,
  observationId: string,
  { limit, cursor = 0 }: SeqPageQuery,
): Promise<Page<Comment>> {
  const rows = await selectComments(db)
    .where("observationId", "=", observationId)
    .where("seq", ">", cursor)
    .orderBy("seq")
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = seqPageOf(rows, limit);
  return { items: items.map(toComment), nextCursor };
}

/** The record must be locked, so that its comments commit in order and a cursor skips none. */
export async function addComment(
  trx: Trx,
  observationId: string,
  authorId: string,
  { id = randomUUID(), text }: NewComment,
): Promise<{ comment: Comment; created: boolean }> {
  const inserted = await trx
    .insertInto("comments")
    .values({ id, observationId, authorId, text, createdAt: Date.now() })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  const row = await selectComments(trx)
    .where("comments.id", "=", id)
    .executeTakeFirstOrThrow();
  if (row.authorId !== authorId || row.observationId !== observationId) {
    throw new Refusal("id_taken");
  }
  if (row.deleted) throw new Refusal("deleted");
  return { comment: toComment(row), created: inserted !== undefined };
}

/** The text is erased. The row keeps its place in the thread, and its id from being used again. */
export async function deleteComment(
  db: Db,
  id: string,
  callerId: string,
): Promise<void> {
  const comment = await db
    .selectFrom("comments")
    .select(["observationId", "authorId"])
    .where("id", "=", id)
    .executeTakeFirst();
  if (!comment) throw new Refusal("not_found");
  await findVisibleRecord(db, comment.observationId, callerId);
  if (comment.authorId !== callerId) throw new Refusal("forbidden");
  await db
    .updateTable("comments")
    .set({ text: "", deleted: 1 })
    .where("id", "=", id)
    .execute();
}
