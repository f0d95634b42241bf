import { after, MINUTE } from "@payana/common/durations.js";
import { saveFixes } from "./queries.mjs";

const MAX_CLOCK_SKEW = MINUTE;

/** Drops fixes dated after `latestAt`: one would hide every valid fix until its timestamp had passed. */
const normalizeFixes = ({ driverId, points }, latestAt) =>
  points
    .filter(({ at }) => at <= latestAt)
    .map(({ at, lat, lng, heading, accuracy }) => ({
      driverId,
      at,
      lat,
      lng,
      heading: Math.round(Math.max(0, heading ?? 0)) % 360,
      accuracy: accuracy && Math.ceil(accuracy)
    }));

/** Saves `reports`, each `{driverId, points}`, in one statement. Returns `{kept, inFuture}` for each. */
export async function recordFixes({ clock, db }, reports) {
  const now = clock.now();
  const fixesByReport = reports.map((report) => normalizeFixes(report, after(now, MAX_CLOCK_SKEW)));
  const fixes = fixesByReport.flat();
  if (fixes.length) await saveFixes(db, fixes, now);
  return fixesByReport.map(({ length: kept }, index) => ({
    kept,
    inFuture: reports[index].points.length - kept
  }));
}
