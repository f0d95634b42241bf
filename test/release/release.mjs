// What ships: the phone bundles and their native config, the built website and the production backend.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, describe, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import getPort from "get-port";
import { build } from "vite";
import { runExpo } from "../../dev/phone/runExpo.mjs";
import { startInbox } from "../../dev/inbox/inbox.mjs";
import { devSettings } from "../../dev/settings.mjs";
import { createTestDatabase } from "../support/database.mjs";

const MOST_BUNDLE_BYTES = 5_000_000;

const root = path.join(import.meta.dirname, "../..");
const scratch = mkdtempSync(path.join(os.tmpdir(), "payana-release-"));
const release = {
  API_URL: "https://payana.example/api",
  MAPS_KEY_ANDROID: "android-key",
  MAPS_KEY_IOS: "ios-key"
};
// Hermes ships no compiler for Linux on Arm.
const hasHermes = process.platform !== "linux" || process.arch === "x64";

const readJson = (...file) => JSON.parse(readFileSync(path.join(...file)));
const expo = (args, env) =>
  runExpo(args, { cwd: path.join(root, "mobile"), env: { EXPO_NO_DOTENV: "1", ...release, ...env } }).ended;

/** Passes when the project's own files among `files` come from exactly these folders. */
function assertBuiltFrom(files, folders) {
  const own = files
    .map((file) => path.relative(root, file))
    .filter((file) => !/node_modules|\0/.test(file) && existsSync(path.join(root, file)));
  assert.deepEqual([...new Set(own.map((file) => file.split(path.sep)[0]))].sort(), folders);
  assert.deepEqual(
    own.filter((file) => file.includes("__tests__")),
    []
  );
}

/** Gradle merges these into the app's manifest. */
const libraryPermissions = () =>
  Object.keys(readJson(root, "package-lock.json").packages)
    .map((folder) => path.join(root, folder, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g)
    ])
    .map(([, name]) => name);

after(() => rmSync(scratch, { recursive: true }));

describe("a release", { concurrency: 2 }, () => {
  test("has iOS and Android bundles of product code alone, each under 5 MB", async (context) => {
    const output = path.join(scratch, "phone");
    await expo(["export", "--source-maps", "--output-dir", output, ...(hasHermes ? [] : ["--no-bytecode"])]);
    for (const platform of ["ios", "android"]) {
      const bundle = path.join(output, readJson(output, "metadata.json").fileMetadata[platform].bundle);
      const { size } = statSync(bundle);
      context.diagnostic(`${platform}: ${size} bytes of ${hasHermes ? "Hermes bytecode" : "JavaScript"}`);
      assertBuiltFrom(
        readJson(`${bundle}.map`).sources.map((source) => path.join(root, source)),
        ["common", "mobile"]
      );
      assert.ok(size < MOST_BUNDLE_BYTES, `The ${platform} bundle has ${size} bytes`);
    }
  });

  test("has the Maps keys and no permission beyond those used", async () => {
    const printed = await expo(["config", "--type", "introspect", "--json"]);
    const { extra, _internal } = JSON.parse(/^{.*}$/m.exec(printed)[0]);
    const { android, ios } = _internal.modResults;
    const { application, "uses-permission": declared } = android.manifest.manifest;
    const nameOf = ({ $ }) => $["android:name"];
    const blocked = declared.filter(({ $ }) => $["tools:node"] === "remove").map(nameOf);
    const asked = new Set(
      [...declared.map(nameOf), ...libraryPermissions()].filter((name) => !blocked.includes(name))
    );
    const mapsKey = application[0]["meta-data"].find(
      (entry) => nameOf(entry) === "com.google.android.geo.API_KEY"
    );

    assert.equal(extra.apiUrl, release.API_URL);
    assert.equal(mapsKey.$["android:value"], release.MAPS_KEY_ANDROID);
    assert.equal(ios.infoPlist.GMSApiKey, release.MAPS_KEY_IOS);
    assert.deepEqual([...asked].map((name) => name.replace("android.permission.", "")).sort(), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "INTERNET",
      "READ_CONTACTS"
    ]);
    assert.deepEqual(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
      ["NSContactsUsageDescription", "NSLocationWhenInUseUsageDescription"]
    );
  });

  test("is refused without its address or a Maps key", async () => {
    await assert.rejects(
      expo(["config"], { API_URL: "", MAPS_KEY_IOS: " " }),
      /Set API_URL, MAPS_KEY_IOS to build/
    );
    await assert.rejects(
      expo(["config"], { API_URL: "http://payana.example" }),
      /https address followed by \/api/
    );
  });

  test("has a website of product code alone", async () => {
    const built = await build({
      root: path.join(root, "web"),
      logLevel: "error",
      build: { outDir: path.join(scratch, "web") }
    });
    const modules = [built].flat().flatMap(({ output }) => output.flatMap(({ moduleIds = [] }) => moduleIds));
    assertBuiltFrom(modules, ["common", "web"]);
  });

  test("has a backend that loads product code alone", async (context) => {
    const [database, inbox, port] = await Promise.all([
      createTestDatabase(),
      startInbox(),
      getPort({ host: "127.0.0.1" })
    ]);
    context.after(() => Promise.all([database.drop(), inbox.close()]));
    const url = `http://127.0.0.1:${port}`;
    // V8's coverage report names every script that ran, however it was imported.
    const reports = path.join(scratch, "backend");
    const env = {
      ...devSettings,
      ...inbox.settings,
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      PORT: port,
      DRAIN_MS: "0",
      NODE_V8_COVERAGE: reports
    };
    const running = promisify(execFile)(process.execPath, ["backend/server.mjs"], {
      cwd: root,
      env,
      timeout: 90_000
    });
    let stopped = false;
    running.catch(() => {}).finally(() => (stopped = true));
    while (!stopped && !(await fetch(`${url}/api/health`).catch(() => null))) await pause(200);
    running.child.kill();
    await running;

    const scripts = readdirSync(reports).flatMap((file) =>
      readJson(reports, file).result.map((script) => script.url)
    );
    assertBuiltFrom(
      scripts.filter((script) => script.startsWith("file:")).map((script) => fileURLToPath(script)),
      ["backend", "common"]
    );
  });
});
