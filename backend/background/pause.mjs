import { setTimeout as sleep } from "node:timers/promises";

/** Waits for `ms`, or until `signal` aborts. */
export const pause = (ms, signal) => sleep(ms, null, { signal }).catch(() => {});
