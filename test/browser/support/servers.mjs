import { once } from "node:events";
import net from "node:net";
import serveFiles from "@fastify/static";
import Fastify from "fastify";
import { startBackend } from "../../support/startBackend.mjs";
import { appFolder } from "./build.mjs";

const host = "127.0.0.1";

export async function serveApp() {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(serveFiles, { root: appFolder });
  server.setNotFoundHandler((_, reply) => reply.code(200).sendFile("index.html"));
  return { url: await server.listen({ host, port: 0 }), close: () => server.close() };
}

async function freePort() {
  const server = net.createServer().listen(0, host);
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** A backend whose links lead back to itself, so its port is chosen before it starts. */
export async function startBackendFor(appUrl, { settings, ...options } = {}) {
  const port = await freePort();
  return startBackend({
    demoMap: true,
    ...options,
    settings: { PORT: String(port), PUBLIC_URL: `http://${host}:${port}`, CORS_ORIGINS: appUrl, ...settings }
  });
}
