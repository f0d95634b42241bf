import { existsSync } from "node:fs";
import path from "node:path";
import staticFiles from "@fastify/static";
import { entryFor, pages } from "@payana/common/pages.js";

const NOT_BUILT = "The website is not built. Run `npm run build`, then start the server again.";

const listedPages = [pages.book, pages.fares, pages.support, pages.privacy];

/** A page is checked on every visit, because it names the assets of the latest release. */
function sendPage(reply, page) {
  if (!listedPages.includes(page)) reply.header("x-robots-tag", "noindex, nofollow");
  return reply.header("cache-control", "no-cache").sendFile(entryFor(page), { cacheControl: false });
}

async function serveSite(site, { root }) {
  await site.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    immutable: true,
    maxAge: "1y",
    setHeaders: (response) => response.setHeader("vary", "accept-encoding")
  });

  site.get("/assets/:file(^[\\w-][\\w.-]*$)", ({ params }, reply) => reply.sendFile(`assets/${params.file}`));
  for (const page of Object.values(pages)) site.get(page, (_, reply) => sendPage(reply, page));

  site.setNotFoundHandler((request, reply) => {
    const [, slashless, query = ""] = /^((?:\/[\w-]+)+)\/(\?.*)?$/.exec(request.url) ?? [];
    if (slashless) return reply.redirect(slashless + query, 308);
    reply.code(404);
    return request.headers.accept?.includes("text/html") ? sendPage(reply, "") : reply.send();
  });
}

export const createFeature = ({ config, log }) => ({
  pages(app) {
    const root = path.resolve(config.websiteDir);
    if (existsSync(path.join(root, entryFor(pages.book)))) return app.register(serveSite, { root });
    log.warn(NOT_BUILT);
    for (const page of Object.values(pages)) app.get(page, (_, reply) => reply.code(503).send(NOT_BUILT));
  }
});
