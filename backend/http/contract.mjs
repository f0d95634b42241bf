import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod";

const refusal = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      details: z.record(z.string(), z.unknown()).optional()
    })
  })
  .describe("A refusal or failure");

/** Serves the OpenAPI document that the routes' schemas describe. */
export async function publishContract(api, { config, authenticators }) {
  const bearer = { type: "http", scheme: "bearer" };
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Payana API", version: "1" },
      servers: [{ url: `${config.publicUrl}/api` }],
      components: {
        securitySchemes: Object.fromEntries(Object.keys(authenticators).map((name) => [name, bearer]))
      }
    },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: { ...schema, response: { ...schema.response, default: refusal } }
      })
  });

  api.get("/openapi.json", { config: { access: "public" }, schema: { summary: "This document" } }, () =>
    api.swagger()
  );
}
