import path from "node:path";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { MAX_TILE_ZOOM } from "@payana/common/mapStyle.js";
import * as z from "zod";
import { route } from "../../http/route.mjs";
import { latitude, longitude, point } from "../../http/schemas.mjs";
import { followMap } from "./activeMap.mjs";
import { readTile } from "./tiles.mjs";

const inflate = promisify(gunzip);

const area = z.object({
  name: z.string().nullable(),
  centre: point,
  bounds: z.object({ south: latitude, west: longitude, north: latitude, east: longitude })
});

const upTo = (most) => z.coerce.number().int().min(0).max(most);
const tileAddress = z.object({
  z: upTo(MAX_TILE_ZOOM),
  x: upTo(2 ** MAX_TILE_ZOOM),
  y: upTo(2 ** MAX_TILE_ZOOM)
});

export function addMapRoutes(api, services) {
  const currentMap = followMap(services);

  api.get("/map", route("public", "The service's city and the map's extent", { gives: area }), () =>
    currentMap()
  );

  api.get(
    "/tiles/:z/:x/:y.mvt",
    route("public", "A vector tile of the base map, © OpenStreetMap contributors", {
      params: tileAddress,
      gives: z.file(),
      rateLimit: false
    }),
    async (request, reply) => {
      const map = await currentMap();
      const tile = await readTile(map, request.params);
      const etag = `W/"${path.basename(map.folder)}"`;
      reply.type("application/vnd.mapbox-vector-tile");
      reply.header("cache-control", "public, max-age=3600").header("vary", "accept-encoding, origin");
      reply.header("etag", etag);
      if (request.headers["if-none-match"] === etag) return reply.code(304).send();
      if (!request.headers["accept-encoding"]?.includes("gzip")) return inflate(tile);
      reply.header("content-encoding", "gzip");
      return tile;
    }
  );
}
