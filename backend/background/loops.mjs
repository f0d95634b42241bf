import { setTimeout as sleep } from "node:timers/promises";

/** Work that every process repeats more often than a cron can. Returns the function that stops it. */
export function startLoops(loops, log) {
  const stopping = new AbortController();
  const { signal } = stopping;

  const running = Object.entries(loops).map(async ([name, { everyMs, work }]) => {
    while (!signal.aborted) {
      await work().catch((err) => log.warn({ err, loop: name }, "loop failed"));
      await sleep(everyMs, null, { signal }).catch(() => {});
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}
