import { randomInt } from "node:crypto";
import serveFiles from "@fastify/static";
import Fastify from "fastify";
import getPort, { portNumbers } from "get-port";
import { startBackend } from "../../support/startBackend.mjs";
import { appFolder } from "./build.mjs";

const host = "127.0.0.1";

export async function serveApp() {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(serveFiles, { root: appFolder });
  server.setNotFoundHandler((_, reply) => reply.code(200).sendFile("index.html"));
  return { url: await server.listen({ host, port: 0 }), close: () => server.close() };
}

/** A backend whose links lead back to itself, so its port is chosen before it starts. */
export async function startBackendFor(appUrl, { settings, ...options } = {}) {
  // Below the range from which outgoing connections could take it in the meantime.
  const port = await getPort({ host, port: portNumbers(randomInt(10_000, 32_000), 32_767) });
  return startBackend({
    demoMap: true,
    ...options,
    settings: { PORT: String(port), PUBLIC_URL: `http://${host}:${port}`, CORS_ORIGINS: appUrl, ...settings }
  });
}
