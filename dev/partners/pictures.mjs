import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { initWasm, Resvg } from "@resvg/resvg-wasm";
import { drawScene } from "./scenes.mjs";

const drawn = new Map();
let renderer;

/** A PNG, because phones do not all draw SVG alike. */
export async function picture(scene, variant) {
  await (renderer ??= initWasm(
    readFile(createRequire(import.meta.url).resolve("@resvg/resvg-wasm/index_bg.wasm"))
  ));
  const svg = drawScene(scene, variant);
  if (!drawn.has(svg)) drawn.set(svg, Buffer.from(new Resvg(svg).render().asPng()));
  return drawn.get(svg);
}
