import { SECOND } from "./durations.js";
import { limits } from "./limits.js";
import { openStatuses } from "./rides.js";

export const isWorthPolling = ({ status, paidAt }) =>
  openStatuses.includes(status) || (status === "completed" && !paidAt);

/** Whether a poll shows that the booking itself must be fetched again. */
export const hasNews = (live, ride) =>
  live.version !== ride.live.version || live.routeVersion !== ride.live.routeVersion;

/** Adds the time since a fix was received to the age that the server gave, so a wrong device clock is harmless. */
export function agedFix(fix, msSinceReceived) {
  if (!fix) return null;
  const ageSeconds = fix.ageSeconds + Math.round(Math.abs(msSinceReceived) / SECOND);
  return { ...fix, ageSeconds, stale: ageSeconds > limits.staleSeconds };
}
