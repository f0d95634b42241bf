import { readdirSync } from "node:fs";

const folders = readdirSync(import.meta.dirname, { withFileTypes: true }).filter((entry) =>
  entry.isDirectory()
);

/**
 * Each folder here is one subject. Its index.mjs exports `createFeature(services)`, which gives any of:
 *
 * - `routes(api)`: its calls, under /api
 * - `pages(app)`: what it serves outside /api
 * - `watch(app)`: its hooks on every request
 * - `authenticators`: `{access: (token) => actor}`
 * - `listeners`: `{event: (tx, event) => …}`
 * - `jobs`: `{name: {work, cron?}}`
 * - `loops`: `{name: {work, everyMs}}`
 * - `drain()` and `close()`: the two steps of shutting down
 */
export async function loadFeatures(services) {
  const features = [];
  for (const { name } of folders) {
    const { createFeature } = await import(`./${name}/index.mjs`);
    features.push(await createFeature(services));
  }
  return features;
}
