import {
  idSchema,
  missionPatchSchema,
  missionSchema,
  missionTabs,
  newMissionSchema,
  pageSchema,
} from "@deulpan/domain";
import { z } from "zod";
import type { Db, Trx } from "../db";
import {
  callerId,
  idParams,
  noContent,
  seqPageQuery,
  signedIn,
  type Api,
} from "../http";
import { joinMission, leaveMission } from "./membership";
import { changeMission, createMission, removeRecord } from "./organising";
import { listMissions, readMission } from "./queries";

function closeMission(trx: Trx, id: string, userId: string): Promise<void> {
  return changeMission(trx, id, userId, { state: "closed" });
}

const actions = [
  ["join", joinMission, "Join an open mission"],
  ["leave", leaveMission, "Leave a mission; one's records stay in it"],
  ["close", closeMission, "Close one's own mission, for good"],
] as const;

export function missionRoutes(app: Api, { db }: { db: Db }): void {
  app.get(
    "/missions",
    {
      schema: {
        summary: "List open, joined or one's own missions, newest first",
        querystring: seqPageQuery.extend({
          tab: z.enum(missionTabs).default("open"),
        }),
        response: { 200: pageSchema(missionSchema) },
      },
    },
    ({ query, viewerId }) => listMissions(db, viewerId, query),
  );

  app.post(
    "/missions",
    {
      onRequest: signedIn,
      schema: {
        summary: "Create a mission; a repeated id gives the stored one",
        body: newMissionSchema,
        response: { 200: missionSchema, 201: missionSchema },
      },
    },
    async (request, reply) => {
      const userId = callerId(request);
      const { id, created } = await db
        .transaction()
        .execute((trx) => createMission(trx, userId, request.body));
      const mission = await readMission(db, id, userId);
      return reply.code(created ? 201 : 200).send(mission);
    },
  );

  app.get(
    "/missions/:id",
    {
      schema: {
        summary: "Read a mission",
        params: idParams,
        response: { 200: missionSchema },
      },
    },
    ({ params, viewerId }) => readMission(db, params.id, viewerId),
  );

  app.patch(
    "/missions/:id",
    {
      onRequest: signedIn,
      schema: {
        summary: "Change the given fields of one's own mission",
        params: idParams,
        body: missionPatchSchema,
        response: { 200: missionSchema },
      },
    },
    async (request) => {
      const { id } = request.params;
      const userId = callerId(request);
      await db
        .transaction()
        .execute((trx) => changeMission(trx, id, userId, request.body));
      return readMission(db, id, userId);
    },
  );

  for (const [action, act, summary] of actions) {
    app.post(
      `/missions/:id/${action}`,
      {
        onRequest: signedIn,
        schema: { summary, params: idParams, response: { 200: missionSchema } },
      },
      async (request) => {
        const { id } = request.params;
        const userId = callerId(request);
        await db.transaction().execute((trx) => act(trx, id, userId));
        return readMission(db, id, userId);
      },
    );
  }

  app.delete(
    "/missions/:id/observations/:observationId",
    {
      onRequest: signedIn,
      schema: {
        summary: "Remove a record from one's own mission, for good",
        params: idParams.extend({ observationId: idSchema }),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await db
        .transaction()
        .execute((trx) => removeRecord(trx, request.params, callerId(request)));
      return reply.code(204).send();
    },
  );
}
