import { errorBodySchema } from "@deulpan/domain";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Api } from "./api";
import { signedIn } from "./caller";

export async function publishOpenApi(app: Api, version: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Deulpan", version },
      components: {
        securitySchemes: { session: { type: "http", scheme: "bearer" } },
      },
    },
    transform(document) {
      const { schema = {}, route } = document;
      const needsSession = [route.onRequest].flat().includes(signedIn);
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          security: needsSession ? [{ session: [] }] : [{}, { session: [] }],
          response: {
            ...(schema.response as object),
            default: errorBodySchema,
          },
        },
      });
    },
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
}
