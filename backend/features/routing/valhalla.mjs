import { readFileSync } from "node:fs";

const PLATFORMS = ["linux/x64", "linux/arm64", "darwin/arm64"];

const settings = JSON.parse(readFileSync(new URL("valhalla.json", import.meta.url), "utf8"));

export const valhallaConfig = (graphDir) => ({
  ...settings,
  mjolnir: { ...settings.mjolnir, tile_dir: graphDir }
});

export function checkPlatform({ platform, arch } = process) {
  if (PLATFORMS.includes(`${platform}/${arch}`)) return;
  throw new Error(
    `Routing does not run on ${platform}/${arch}. Use Linux (x64 or arm64; WSL on Windows) or an Apple-silicon Mac.`
  );
}

// The binding needs an actor to stay referenced for the life of the process.
const actors = new Map();

/** Loads the binding late, so that an unsupported platform gets our message. */
export async function actorFor(graphDir) {
  checkPlatform();
  const { Actor } = await import("@valhallajs/valhallajs");
  if (!actors.has(graphDir)) actors.set(graphDir, new Actor(valhallaConfig(graphDir)));
  return actors.get(graphDir);
}
