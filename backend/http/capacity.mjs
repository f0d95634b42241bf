import pLimit from "p-limit";
import { Refusal } from "../refusal.mjs";

/**
 * For work that may be shed. `gate(work)` runs `atOnce` pieces at a time, and refuses with 503 and
 * Retry-After once `mostWaiting` are in line.
 */
export function createGate({ atOnce, mostWaiting }) {
  const limit = pLimit(atOnce);

  return async (work) => {
    if (limit.activeCount + limit.pendingCount >= atOnce + mostWaiting) {
      throw new Refusal(503, "http:busy");
    }
    return limit(work);
  };
}
