import { readdirSync } from "node:fs";

const folders = readdirSync(import.meta.dirname, { withFileTypes: true }).filter((entry) =>
  entry.isDirectory()
);

/**
 * Each folder here is one subject. Its index.mjs exports `createFeature(services)`, which gives any of:
 *
 * - `routes(api)`: its calls, under /api
 * - `pages(app)`: what it serves outside /api
 * - `authenticators`: `{access: (token) => actor}`
 * - `listeners`: `{event: (tx, event) => …}`
 * - `jobs`: `{name: {work, cron?}}`
 * - `loops`: `{name: {work, everyMs}}`
 * - `close()`
 */
export async function loadFeatures(services) {
  const features = [];
  for (const { name } of folders) {
    const { createFeature } = await import(`./${name}/index.mjs`);
    features.push(await createFeature(services));
  }
  return features;
}
