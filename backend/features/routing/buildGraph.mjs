import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { graphSpeeds } from "./graphSpeeds.mjs";
import { checkPlatform, valhallaConfig } from "./valhalla.mjs";

const STAGES = [
  [/Parsing files for ways|Parsing ways/, "Reading roads"],
  [/Parsing nodes/, "Reading junctions"],
  [/Building \d+ tiles/, "Joining roads"],
  [/Enhancing local graph/, "Working out turns and speeds"],
  [/Creating shortcuts/, "Adding shortcuts"],
  [/Validating/, "Checking the road graph"]
];

// The package's own launcher reports a crash as success, so the binary is run directly.
async function findBuilder() {
  const launcher = path.join(
    createRequire(import.meta.url).resolve("@valhallajs/valhallajs"),
    "../bin/valhalla-cli.js"
  );
  const { stdout } = await promisify(execFile)(process.execPath, [launcher, "print_bin_path"]);
  return path.join(stdout.trim(), "valhalla_build_tiles");
}

async function writeSettings(graphDir) {
  const speedsFile = path.join(graphDir, "speeds.json");
  const configFile = path.join(graphDir, "build.json");
  const config = valhallaConfig(graphDir);
  config.mjolnir.default_speeds_config = speedsFile;
  config.logging = { type: "std_err", color: false };
  await mkdir(graphDir, { recursive: true });
  await writeFile(speedsFile, JSON.stringify(graphSpeeds));
  await writeFile(configFile, JSON.stringify(config));
  return configFile;
}

/** Builds Valhalla's graph in `graphDir`. `onProgress` gets a few words as each stage begins. */
export async function buildGraph({ pbfFile, graphDir, onProgress }) {
  checkPlatform();
  const configFile = await writeSettings(path.resolve(graphDir));
  const builder = spawn(await findBuilder(), ["-c", configFile, path.resolve(pbfFile)], {
    stdio: ["ignore", "ignore", "pipe"]
  });
  let lastLine;
  let reached = -1;
  createInterface(builder.stderr).on("line", (line) => {
    lastLine = line.trim();
    const stage = STAGES.findIndex(([pattern]) => pattern.test(line));
    if (stage <= reached) return;
    reached = stage;
    onProgress?.(STAGES[stage][1]);
  });
  const [exitCode] = await once(builder, "close");
  if (exitCode !== 0) throw new Error(`Valhalla could not build a road graph from this file: ${lastLine}`);

  const files = await readdir(graphDir, { recursive: true });
  if (!files.some((file) => file.endsWith(".gph"))) throw new Error("The file has no roads for cars.");
}
