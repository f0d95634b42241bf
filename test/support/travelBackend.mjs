import { afterAll, afterEach } from "vitest";
import { startPartners } from "../../dev/partners/partners.mjs";
import { useBackend } from "./backend.mjs";

/** One backend and its stand-in partners for a test file, on the same clock. */
export function useTravelBackend(options) {
  const partners = {};
  const backend = useBackend(async () => {
    Object.assign(partners, await startPartners({ clock: { now: () => backend.clock.now() } }));
    return {
      ...options,
      settings: { ...partners.settings, TRAVEL_DEADLINE_MS: "1500", ...options?.settings }
    };
  });
  afterEach(() => partners.intercept());
  afterAll(() => partners.close());
  return { backend, partners };
}
