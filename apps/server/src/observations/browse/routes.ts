import {
  filterQuerySchema,
  observationSchema,
  pageSchema,
  recordMapSchema,
  recordSummarySchema,
} from "@deulpan/domain";
import { z } from "zod";
import type { Api } from "../../http";
import { createPublicPages, type Showing } from "../view";
import { findPage } from "./list";
import { mapPoints } from "./map";
import { pagingSchema } from "./pageOrder";
import { searchFor, type Browsing } from "./search";
import { summarise } from "./summary";

const listQuery = filterQuerySchema.extend(pagingSchema.shape);

const mapQuery = filterQuerySchema.extend({
  zoom: z.coerce.number().min(0).max(30).default(7),
});

export function browseRoutes(app: Api, services: Browsing & Showing): void {
  const { db } = services;
  const publicPage = createPublicPages(services);

  app.get(
    "/observations",
    {
      schema: {
        summary: "List public records, newest first",
        querystring: listQuery,
        response: { 200: pageSchema(observationSchema) },
      },
    },
    async ({ query, viewerId }, reply) => {
      const search = await searchFor(db, query, viewerId);
      if (!search) return { items: [], nextCursor: null };
      const page = await findPage(services, search, query);
      const json = await publicPage(page, viewerId);
      // The schema's type knows nothing of an answer that is JSON already.
      return reply.type("application/json; charset=utf-8").send(json as never);
    },
  );

  app.get(
    "/observations/map",
    {
      schema: {
        summary: "Public records as weighted map points",
        querystring: mapQuery,
        response: { 200: recordMapSchema },
      },
    },
    async ({ query, viewerId }) => {
      const search = await searchFor(db, query, viewerId);
      return {
        points: search ? await mapPoints(services, search, query.zoom) : [],
      };
    },
  );

  app.get(
    "/observations/summary",
    {
      schema: {
        summary: "Count public records by month",
        querystring: filterQuerySchema,
        response: { 200: recordSummarySchema },
      },
    },
    async ({ query, viewerId }) => {
      const search = await searchFor(db, query, viewerId);
      return search ? summarise(services, search) : { total: 0, byMonth: [] };
    },
  );
}
