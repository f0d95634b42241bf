import { MINUTE } from "@payana/common/durations.js";
import pTimeout from "p-timeout";
import { pause } from "./pause.mjs";

const stall = { milliseconds: MINUTE, message: "The turn stalled" };

/**
 * Work that every process repeats more often than a cron can. A turn that fails or stalls is logged,
 * and the next begins. Returns the function that stops it.
 */
export function startLoops(loops, log) {
  const stopping = new AbortController();

  const running = Object.entries(loops).map(async ([name, { everyMs, work }]) => {
    while (!stopping.signal.aborted) {
      try {
        await pTimeout(work(), stall);
      } catch (err) {
        log.warn({ err, loop: name }, "loop failed");
      }
      await pause(everyMs, stopping.signal);
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}
