import { z } from "zod";
import type { Db } from "./db";
import type { Api } from "./http";

export function healthRoutes(app: Api, { db }: { db: Db }): void {
  app.get(
    "/health",
    {
      config: { ignoresSession: true },
      schema: {
        summary: "200 while the database answers",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await db.selectFrom("migrations").select("version").limit(1).execute();
      return { status: "ok" } as const;
    },
  );
}
