import cors from "@fastify/cors";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import * as z from "zod";
import { found } from "../refusal.mjs";
import { guardAccess } from "./access.mjs";
import { publishContract } from "./contract.mjs";
import { limitRates } from "./rateLimit.mjs";
import { checkStorable } from "./storable.mjs";

/** Wraps a Fastify schema compiler so that it uses `z.compile`, on a route's first request and not at startup. */
const withCompiledSchema = (compiler) => (route) => {
  let processData;
  return (data) => {
    processData ??= compiler({ ...route, schema: z.compile(route.schema) });
    return processData(data);
  };
};

/** Everything under /api: the guards that all routes share, then each feature's routes. */
export async function serveApi(api, { config, features, authenticators }) {
  api.setValidatorCompiler(withCompiledSchema(validatorCompiler));
  api.setSerializerCompiler(withCompiledSchema(serializerCompiler));
  api.setNotFoundHandler(() => found(null));

  // Many HTTP clients label a POST as JSON even when it has no body.
  const parseJson = api.getDefaultJsonParser("error", "error");
  api.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    parseJson(request, body || "{}", done)
  );

  if (config.corsOrigins.length) {
    await api.register(cors, { origin: config.corsOrigins, methods: "*", maxAge: 3600 });
  }
  guardAccess(api, authenticators);
  await limitRates(api, config);
  api.addHook("preValidation", async (request, reply) => {
    request.body ??= {};
    for (const input of [request.params, request.query, request.body]) checkStorable(input);
    reply.header("cache-control", "no-store");
  });

  await publishContract(api, { config, authenticators });
  for (const feature of features) await feature.routes?.(api);
}
