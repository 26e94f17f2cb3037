import { pageSchema, regionSchema } from "@deulpan/domain";
import { regions } from "@deulpan/regions";
import type { Api } from "../http";

export function regionRoutes(app: Api): void {
  app.get(
    "/regions",
    {
      schema: {
        summary: "Every 시도 and 시군구, in one page",
        response: { 200: pageSchema(regionSchema) },
      },
    },
    async () => ({ items: [...regions], nextCursor: null }),
  );
}
