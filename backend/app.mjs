import { randomUUID } from "node:crypto";
import { limits } from "@payana/common/limits.js";
import { pickLanguage } from "@payana/common/text/settings.js";
import Fastify, { LogController } from "fastify";
import { startLoops } from "./background/loops.mjs";
import { loadFeatures } from "./features/index.mjs";
import { serveApi } from "./http/api.mjs";
import { endConnectionsOnClose } from "./http/connections.mjs";
import { answerError } from "./http/errors.mjs";
import { addSecurityHeaders } from "./http/securityHeaders.mjs";
import { logRequest } from "./log.mjs";
import { startRealtime } from "./realtime.mjs";
import { closeServices, createServices } from "./services.mjs";

/** The whole backend, built from the parts that an entry hands in: config, clock, gateways, openRouter. */
export async function createApp(parts) {
  const services = await createServices(parts);
  const { config, events, jobs, log } = services;
  const features = await loadFeatures(services);
  const gather = (kind) => features.flatMap((feature) => Object.entries(feature[kind] ?? {}));
  const authenticators = Object.fromEntries(gather("authenticators"));
  const loops = Object.fromEntries(gather("loops"));
  for (const [name, listener] of gather("listeners")) events.on(name, listener);
  for (const [name, job] of gather("jobs")) jobs.define(name, job);

  const http = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: limits.bodyBytes,
    requestTimeout: 30_000,
    return503OnClosing: false,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: answerError
  });
  http.decorateRequest("language", {
    getter() {
      return pickLanguage((this.headers["accept-language"] ?? "").split(","));
    }
  });
  http.setErrorHandler(answerError);
  endConnectionsOnClose(http);
  http.addHook("onResponse", logRequest);
  for (const feature of features) feature.watch?.(http);
  addSecurityHeaders(http, config);
  await http.register(serveApi, { prefix: "/api", config, features, authenticators });
  for (const feature of features) await feature.pages?.(http);

  const stopRealtime = await startRealtime(http.server, { config, authenticators, log });
  let stopLoops;

  return {
    http,
    services,
    features,
    listen: () => http.listen({ host: config.host, port: config.port }),
    startBackground() {
      jobs.start();
      stopLoops = startLoops(loops, log);
    },
    /** Serves on, but sends the proxy and its kept-alive connections to other processes. */
    drain() {
      for (const feature of features) feature.drain?.();
      http.server.prependListener("request", (_, response) => response.setHeader("connection", "close"));
    },
    async close() {
      await Promise.all([stopRealtime(), http.close()]);
      await stopLoops?.();
      for (const feature of features) await feature.close?.();
      await closeServices(services);
    }
  };
}
