import path from "node:path";
import { entryFor } from "@payana/common/pages.js";
import { createServer } from "vite";

const configFile = path.join(import.meta.dirname, "../../web/vite.config.js");

const pageAddresses = {
  name: "payana:page-addresses",
  configureServer({ middlewares }) {
    middlewares.use((request, _, next) => {
      const isPage = request.headers.accept?.includes("text/html") && !request.url.startsWith("/api/");
      if (isPage) request.url = `/${entryFor(request.url)}`;
      next();
    });
  }
};

/** The website with hot reloading, at the addresses that it has in production. */
export async function startWeb({ apiOrigin, port, host = "127.0.0.1" }) {
  const vite = await createServer({
    configFile,
    logLevel: "warn",
    clearScreen: false,
    plugins: [pageAddresses],
    // The backend answers cross-origin checks itself, for the app's browser build.
    server: { host, port, strictPort: true, cors: false, proxy: { "/api/": { target: apiOrigin, ws: true } } }
  });
  await vite.listen();
  const { local, network } = vite.resolvedUrls;
  return { url: new URL(network[0] ?? local[0]).origin, close: () => vite.close() };
}
