import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync } from "node:fs";
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { afterAll, expect, test } from "vitest";
import { writePbf } from "../../../../dev/map/writePbf.mjs";
import { useBackend } from "../../../../test/support/backend.mjs";
import { sql } from "../../../db/sql.mjs";
import { importMap } from "../import/importMap.mjs";
import { takeImportLock } from "../queries.mjs";

const dir = mkdtempSync(path.join(tmpdir(), "payana-import-"));
const backend = useBackend({ settings: { MAP_DIR: path.join(dir, "map") } });
afterAll(() => rm(dir, { recursive: true }));

const TILE = "/api/tiles/14/11553/7334.mvt";
const ROAD = { id: 1, refs: [1, 2], tags: { highway: "primary", name: "Laxmi Road" } };

/** One road, and a lake whose shore is mapped in two pieces that run opposite ways. */
async function extractOf(town, road = ROAD) {
  const file = path.join(dir, `${town}.osm.pbf`);
  const corners = [
    [18.515, 73.852],
    [18.515, 73.858],
    [18.52, 73.858],
    [18.52, 73.852]
  ];
  const shore = [2, 3].map((ref) => ({ type: "way", role: "outer", ref }));
  await writePbf(file, {
    nodes: [
      ...corners.map(([lat, lng], at) => ({ id: at + 1, lat, lng })),
      { id: 5, lat: 18.518, lng: 73.855, tags: town && { place: "city", name: town } }
    ],
    ways: [road, { id: 2, refs: [1, 2, 3] }, { id: 3, refs: [1, 4, 3] }],
    relations: [{ id: 1, members: shore, tags: { type: "multipolygon", natural: "water" } }]
  });
  return file;
}

const load = (pbfFile) => importMap({ config: backend.config, pbfFile });
const cityName = async () => (await backend.as().get("/map")).name;
const labelsFor = async (q) => (await backend.as().get("/places", { q })).places.map(({ label }) => label);
const versions = async () =>
  (await readdir(backend.config.mapDir, { recursive: true })).filter((file) => /map-\w+$/.test(file));
const command = (...words) =>
  promisify(execFile)(process.execPath, ["scripts/importMap.mjs", ...words], {
    env: { DATABASE_URL: backend.config.databaseUrl, MAP_DIR: backend.config.mapDir }
  });

test("with no map, each call says so", async () => {
  for (const call of ["/map", "/places?q=pune", "/places/reverse?at=18.5,73.8", "/tiles/0/0/0.mvt"]) {
    await expect(backend.as().get(call)).rejects.toMatchObject({ status: 503, code: "noMap" });
  }
});

test("the command needs two settings, shows progress, and the running server picks its map up", async () => {
  const { stdout } = await command(await extractOf("Pune"));
  expect(stdout).toMatch(/Reading the file.*Cutting tiles.*Pune is in service, with 2 places/s);
  expect(await backend.as().get("/map")).toEqual({
    name: "Pune",
    centre: { lat: 18.518, lng: 73.855 },
    bounds: { south: 18.515, west: 73.852, north: 18.515, east: 73.858 }
  });
  expect(await labelsFor("poona")).toEqual(["Pune"]);
});

test("tiles hold the style's layers, compressed and cacheable", async () => {
  const response = await fetch(backend.url + TILE);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-encoding": "gzip",
    "cache-control": "public, max-age=3600"
  });
  const bytes = await response.arrayBuffer();
  const { layers } = new VectorTile(new PbfReader(bytes));
  expect(Object.keys(layers).sort()).toEqual(["highway", "town", "water"]);
  expect(layers.highway.feature(0).properties).toEqual({ name: "Laxmi Road" });

  const again = (headers) => fetch(backend.url + TILE, { headers });
  expect((await again({ "if-none-match": response.headers.get("etag") })).status).toBe(304);
  expect(await (await again({ "accept-encoding": "identity" })).arrayBuffer()).toEqual(bytes);
  const sea = await fetch(`${backend.url}/api/tiles/14/0/0.mvt`);
  expect([sea.status, await sea.text()]).toEqual([200, ""]);
  await expect(backend.as().get("/tiles/15/0/0.mvt")).rejects.toMatchObject({ status: 400 });
});

test("a bad file is named for what it is, and changes nothing", async () => {
  const whole = await readFile(await extractOf("Nashik"));
  const file = path.join(dir, "bad.osm.pbf");
  await expect(load(file)).rejects.toThrow("does not exist");
  for (const [content, problem] of [
    ["", "is not an OpenStreetMap"],
    ["<html>Not found</html>", "is not an OpenStreetMap"],
    [whole.subarray(0, -20), "damaged or cut short"],
    [Buffer.from(whole).fill(7, 100, 140), "damaged or cut short"]
  ]) {
    await writeFile(file, content);
    await expect(load(file)).rejects.toThrow(problem);
  }
  await expect(load(await extractOf("Nashik", { id: 1, refs: [1, 2] }))).rejects.toThrow("has no roads");
  expect(await cityName()).toBe("Pune");
  expect(await versions()).toHaveLength(1);
});

test("an import is refused while another runs", async () => {
  await backend.db.transaction(async (tx) => {
    await takeImportLock(tx);
    await expect(load(await extractOf("Nashik"))).rejects.toThrow("Another map import is running");
  });
});

test("a killed import leaves the old map serving, and the next one clears up after it", async () => {
  const file = await extractOf("Nashik");
  await backend.db.transaction(async (tx) => {
    // However quick the import is, it cannot finish before it is killed.
    await tx.row(sql`lock table maps in share mode`);
    const running = command(file);
    let said = "";
    while (!said.includes("Cutting tiles")) said += await once(running.child.stdout, "data");
    running.child.kill("SIGKILL");
    await expect(running).rejects.toMatchObject({ signal: "SIGKILL" });
  });
  expect(await labelsFor("pune")).toEqual(["Pune"]);

  await expect.poll(() => backend.db.transaction(takeImportLock), { timeout: 10_000 }).toBe(true);
  await load(file);
  expect([await labelsFor("pune"), await labelsFor("nasik")]).toEqual([[], ["Nashik"]]);
  expect(await versions()).toHaveLength(2);
});

test("a map without names imports, and only the map before it is kept", async () => {
  await load(await extractOf(undefined, { ...ROAD, tags: { highway: "primary" } }));
  expect(await cityName()).toBeNull();
  expect(await labelsFor("main road")).toEqual([]);
  expect((await backend.as().get("/places/reverse?at=18.515,73.855")).label).toBe("Pinned location");
  expect(await versions()).toHaveLength(2);
});
