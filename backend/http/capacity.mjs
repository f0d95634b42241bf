import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import { Refusal } from "../refusal.mjs";

// Clients that retry at once would otherwise fill the event loop with rejections, and delay live trips by seconds.
const REJECTION_DELAY_MS = 1000;

/**
 * For work that may be shed. `gate(work)` runs `atOnce` pieces at a time, and refuses with 503 and
 * Retry-After once `mostWaiting` are in line.
 */
export function createGate({ atOnce, mostWaiting }) {
  const limit = pLimit(atOnce);

  return async (work) => {
    if (limit.activeCount + limit.pendingCount >= atOnce + mostWaiting) {
      await sleep(REJECTION_DELAY_MS);
      throw new Refusal(503, "http:busy");
    }
    return limit(work);
  };
}
