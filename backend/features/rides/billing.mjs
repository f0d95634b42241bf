import { secondsBetween } from "@payana/common/durations.js";
import { metresBetween } from "@payana/common/geo.js";
import { waypointsOf } from "@payana/common/rides.js";

const UNNOTICED_SECONDS = 60;
const THERE_METRES = 300;
// From the midpoint to the destination and back, at twice the estimated speed.
const MIN_TURNAROUND_RATIO = 0.25;

/** Time at either end of a trip with no GPS, unless the trace shows that the car was there already. */
function secondsUnrecorded(ride, { path, firstAt, lastAt }, endedAt) {
  const gap = (seconds, fix, place) =>
    seconds > UNNOTICED_SECONDS && !(place && metresBetween(fix, place) < THERE_METRES) ? seconds : 0;
  return (
    gap(secondsBetween(ride.startedAt, firstAt), path[0], ride.pickup) +
    gap(secondsBetween(lastAt, endedAt), path.at(-1), waypointsOf(ride).at(-1))
  );
}

/**
 * A round trip ends at its pickup, so one gap can contain most of the drive although the fixes around it
 * are close together. Returns that gap's seconds if the trace never passes the midpoint, otherwise 0.
 */
function getTurnaroundGapSeconds(ride, { path, firstAt, lastAt, longestGapSeconds }, endedAt) {
  const isPastMidpoint = (point) =>
    metresBetween(point, ride.destination) < metresBetween(point, ride.pickup);
  if (ride.tripWay !== "roundTrip" || path.some(isPastMidpoint)) return 0;
  const gapSeconds = Math.max(
    secondsBetween(ride.startedAt, firstAt),
    longestGapSeconds,
    secondsBetween(lastAt, endedAt)
  );
  return gapSeconds >= MIN_TURNAROUND_RATIO * ride.drivingSeconds ? gapSeconds : 0;
}

/** What a trip is billed for. Time without GPS counts at the estimate's pace, and never beyond its distance. */
export function billedUsage(ride, trace, endedAt) {
  const seconds = Math.max(0, secondsBetween(ride.startedAt, endedAt));
  const hasTrace = trace.goodFixes >= 2;
  const unrecorded = hasTrace
    ? Math.max(secondsUnrecorded(ride, trace, endedAt), getTurnaroundGapSeconds(ride, trace, endedAt))
    : seconds;
  const { metres: estimated } = ride.estimate;
  const assumed = Math.round((estimated * unrecorded) / Math.max(1, ride.drivingSeconds));
  const metres = Math.max(trace.metres, Math.min(estimated, trace.metres + assumed));

  if (!hasTrace) return { metres, seconds, distanceSource: "estimate" };
  return { metres, seconds, distanceSource: metres > trace.metres ? "partial" : "gps" };
}
