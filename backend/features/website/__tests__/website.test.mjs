import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { brotliCompressSync } from "node:zlib";
import { afterAll, describe, expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";

const visit = (backend, address, headers) =>
  fetch(backend.url + address, {
    redirect: "manual",
    headers: { accept: "text/html", "accept-encoding": "br", ...headers }
  });

describe("a built website", () => {
  let folder;
  const backend = useBackend(async () => {
    folder = await mkdtemp(path.join(tmpdir(), "payana-site-"));
    await mkdir(path.join(folder, "assets"));
    for (const file of ["index.html", "trip.html", "staff.html", "assets/site-1a2b.js"]) {
      await writeFile(path.join(folder, file), file);
      await writeFile(path.join(folder, `${file}.br`), brotliCompressSync(file));
    }
    return { settings: { WEBSITE_DIR: folder } };
  });
  afterAll(() => rm(folder, { recursive: true }));

  test.each([
    ["/", 200, "index.html", true],
    ["/fares?from=mail", 200, "index.html", true],
    ["/bookings/7", 200, "index.html", false],
    ["/r/K7Q2PDAB", 200, "index.html", false],
    ["/t/a-token", 200, "trip.html", false],
    ["/staff", 200, "staff.html", false],
    ["/staff/tickets/3", 200, "staff.html", false],
    ["/nowhere", 404, "index.html", false],
    ["/assets/..%2Fstaff.html", 404, "index.html", false]
  ])("%s answers %i with %s", async (address, status, entry, indexed) => {
    const response = await visit(backend, address);
    expect([response.status, await response.text()]).toEqual([status, entry]);
    expect(response.headers.get("cache-control")).toBe("no-cache");
    expect(response.headers.get("referrer-policy")).toBe("no-referrer");
    expect(response.headers.get("x-robots-tag")).toBe(indexed ? null : "noindex, nofollow");
  });

  test.each([
    ["br", "br"],
    ["identity", null]
  ])("an asset is cached for good, for a browser that accepts %s", async (accepted, encoding) => {
    const response = await visit(backend, "/assets/site-1a2b.js", { "accept-encoding": accepted });
    expect(await response.text()).toBe("assets/site-1a2b.js");
    expect(response.headers.get("content-encoding")).toBe(encoding);
    expect(response.headers.get("content-type")).toContain("javascript");
    expect(response.headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
    expect(response.headers.get("vary")).toBe("accept-encoding");
  });

  test("a missing asset or API call is never answered with a page", async () => {
    const asset = await visit(backend, "/assets/old-release.js", { accept: "*/*" });
    expect([asset.status, await asset.text(), asset.headers.get("cache-control")]).toEqual([404, "", null]);
    const call = await visit(backend, "/api/nowhere");
    expect(await call.json()).toMatchObject({ error: { code: "notFound" } });
  });

  test("a trailing slash leads to the page, and never to another host", async () => {
    expect((await visit(backend, "/t/a-token/?x=1")).headers.get("location")).toBe("/t/a-token?x=1");
    expect((await visit(backend, "//elsewhere/")).status).toBe(404);
  });
});

describe("before the website is built", () => {
  const backend = useBackend({ settings: { WEBSITE_DIR: path.join(tmpdir(), "payana-never-built") } });

  test("pages say how to build it, and the API works", async () => {
    const response = await visit(backend, "/");
    expect(response.status).toBe(503);
    expect(await response.text()).toContain("npm run build");
    expect(await backend.as().get("/health")).toEqual({ ready: true, map: false });
  });
});
