import { afterAll, beforeAll } from "vitest";
import { startBackend } from "./startBackend.mjs";

export { startBackend };

/** One backend for a test file. `options` may be a function, for settings that are known only later. */
export function useBackend(options) {
  const backend = {};
  beforeAll(async () => {
    Object.assign(backend, await startBackend(typeof options === "function" ? await options() : options));
  });
  afterAll(() => backend.close?.());
  return backend;
}
