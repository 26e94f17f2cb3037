import {
  newSuggestionSchema,
  pageSchema,
  suggestionSchema,
} from "@deulpan/domain";
import type { Db, Trx } from "../db";
import { callerId, idParams, seqPageQuery, signedIn, type Api } from "../http";
import type { LiveBus } from "../live";
import { findVisibleRecord } from "../observations";
import { accept, agree, suggest, type Naming } from "./naming";
import { listSuggestions } from "./queries";

const verdicts = [
  ["agree", agree, "Agree with a name, in place of any other on that record"],
  ["accept", accept, "Accept a name on one's own record"],
] as const;

export function suggestionRoutes(
  app: Api,
  { db, live }: { db: Db; live: LiveBus },
): void {
  async function commit(
    change: (trx: Trx) => Promise<Naming>,
  ): Promise<Naming> {
    const naming = await db.transaction().execute(change);
    if (naming.created) {
      const data = { ...naming.suggestion, backedByMe: false };
      await live.announce(naming.after, { type: "suggestion.created", data });
    }
    await live.recordChanged(naming.before, naming.after);
    return naming;
  }

  app.get(
    "/observations/:id/suggestions",
    {
      schema: {
        summary: "List the names suggested for a record, oldest first",
        params: idParams,
        querystring: seqPageQuery,
        response: { 200: pageSchema(suggestionSchema) },
      },
    },
    async ({ params, query, viewerId }) => {
      await findVisibleRecord(db, params.id, viewerId);
      return listSuggestions(db, params.id, viewerId, query);
    },
  );

  app.post(
    "/observations/:id/suggestions",
    {
      onRequest: signedIn,
      schema: {
        summary: "Suggest a name, or agree with it if it is already suggested",
        params: idParams,
        body: newSuggestionSchema,
        response: { 200: suggestionSchema, 201: suggestionSchema },
      },
    },
    async (request, reply) => {
      const { suggestion, created } = await commit((trx) =>
        suggest(trx, request.params.id, callerId(request), request.body),
      );
      return reply.code(created ? 201 : 200).send(suggestion);
    },
  );

  for (const [action, act, summary] of verdicts) {
    app.post(
      `/suggestions/:id/${action}`,
      {
        onRequest: signedIn,
        schema: {
          summary,
          params: idParams,
          response: { 200: suggestionSchema },
        },
      },
      async (request) => {
        const { suggestion } = await commit((trx) =>
          act(trx, request.params.id, callerId(request)),
        );
        return suggestion;
      },
    );
  }
}
