import { commentSchema, newCommentSchema, pageSchema } from "@deulpan/domain";
import type { Db } from "../db";
import {
  callerId,
  idParams,
  noContent,
  seqPageQuery,
  signedIn,
  type Api,
} from "../http";
import type { LiveBus } from "../live";
import { findVisibleRecord, lockVisibleRecord } from "../observations";
import { addComment, deleteComment, listComments } from "./queries";

export function commentRoutes(
  app: Api,
  { db, live }: { db: Db; live: LiveBus },
): void {
  app.get(
    "/observations/:id/comments",
    {
      schema: {
        summary: "List a record's comments, oldest first",
        params: idParams,
        querystring: seqPageQuery,
        response: { 200: pageSchema(commentSchema) },
      },
    },
    async ({ params, query, viewerId }) => {
      await findVisibleRecord(db, params.id, viewerId);
      return listComments(db, params.id, query);
    },
  );

  app.post(
    "/observations/:id/comments",
    {
      onRequest: signedIn,
      schema: {
        summary: "Comment on a record; a repeated id gives the stored comment",
        params: idParams,
        body: newCommentSchema,
        response: { 200: commentSchema, 201: commentSchema },
      },
    },
    async (request, reply) => {
      const authorId = callerId(request);
      const { record, comment, created } = await db
        .transaction()
        .execute(async (trx) => {
          const record = await lockVisibleRecord(
            trx,
            request.params.id,
            authorId,
          );
          const added = await addComment(
            trx,
            record.id,
            authorId,
            request.body,
          );
          return { record, ...added };
        });
      if (created) {
        await live.announce(record, { type: "comment.created", data: comment });
      }
      return reply.code(created ? 201 : 200).send(comment);
    },
  );

  app.delete(
    "/comments/:id",
    {
      onRequest: signedIn,
      schema: {
        summary: "Delete one's own comment",
        params: idParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await deleteComment(db, request.params.id, callerId(request));
      return reply.code(204).send();
    },
  );
}
