import { after, MINUTE } from "@payana/common/durations.js";
import { saveFixes } from "./queries.mjs";

const CLOCK_SLACK = MINUTE;

/** Keeps a driver's fixes. One from the future would hide every true fix until its time came. */
export async function recordFixes({ clock, db }, driverId, points) {
  const now = clock.now();
  const horizon = after(now, CLOCK_SLACK);
  const fixes = points
    .filter(({ at }) => at <= horizon)
    .map((fix) => ({
      ...fix,
      heading: Math.round(Math.max(0, fix.heading ?? 0)) % 360,
      accuracy: fix.accuracy && Math.ceil(fix.accuracy)
    }));

  if (fixes.length) {
    const newest = fixes.reduce((a, b) => (b.at >= a.at ? b : a));
    await saveFixes(db, driverId, newest.at > now ? { ...newest, at: now } : newest, fixes);
  }
  return { kept: fixes.length, inFuture: points.length - fixes.length };
}
