import { SECOND } from "@payana/common/durations.js";
import Fastify from "fastify";
import { collectDefaultMetrics, Histogram, Registry } from "prom-client";
import { addGauges } from "./gauges.mjs";

/** Prometheus metrics, on a listener of their own so that no proxy rule can publish them by mistake. */
export async function createFeature(services) {
  const { config, log } = services;
  if (config.metricsPort === undefined) return {};

  const register = new Registry();
  collectDefaultMetrics({ register });
  addGauges(services, register);
  const requests = new Histogram({
    name: "payana_request_seconds",
    help: "Time to answer a request",
    labelNames: ["method", "route", "status"],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [register]
  });

  const listener = Fastify({ forceCloseConnections: true });
  listener.get("/metrics", async (_, reply) =>
    reply.type(register.contentType).send(await register.metrics())
  );
  await listener.listen({ host: config.metricsHost, port: config.metricsPort }).then(
    (address) => log.info({ address }, "serving metrics"),
    ({ code }) => log.warn({ code }, "metrics are off: give each process a free METRICS_PORT")
  );

  function timeRequest({ method, routeOptions }, { statusCode: status, elapsedTime }, done) {
    requests.observe({ method, route: routeOptions.url ?? "none", status }, elapsedTime / SECOND);
    done();
  }

  return { watch: (app) => app.addHook("onResponse", timeRequest), close: () => listener.close() };
}
