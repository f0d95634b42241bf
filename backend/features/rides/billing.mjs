import { secondsBetween } from "@payana/common/durations.js";
import { metresBetween } from "@payana/common/geo.js";
import { waypointsOf } from "@payana/common/rides.js";

const UNNOTICED_SECONDS = 60;
const THERE_METRES = 300;

/** Time at either end of a trip with no GPS, unless the trace shows that the car was there already. */
function secondsUnrecorded(ride, { path, firstAt, lastAt }, endedAt) {
  const gap = (seconds, fix, place) =>
    seconds > UNNOTICED_SECONDS && !(place && metresBetween(fix, place) < THERE_METRES) ? seconds : 0;
  return (
    gap(secondsBetween(ride.startedAt, firstAt), path[0], ride.pickup) +
    gap(secondsBetween(lastAt, endedAt), path.at(-1), waypointsOf(ride).at(-1))
  );
}

/** What a trip is billed for. Time without GPS counts at the estimate's pace, and never beyond its distance. */
export function billedUsage(ride, trace, endedAt) {
  const seconds = Math.max(0, secondsBetween(ride.startedAt, endedAt));
  const hasTrace = trace.goodFixes >= 2;
  const unrecorded = hasTrace ? secondsUnrecorded(ride, trace, endedAt) : seconds;
  const { metres: estimated } = ride.estimate;
  const assumed = Math.round((estimated * unrecorded) / Math.max(1, ride.drivingSeconds));
  const metres = Math.max(trace.metres, Math.min(estimated, trace.metres + assumed));

  if (!hasTrace) return { metres, seconds, distanceSource: "estimate" };
  return { metres, seconds, distanceSource: metres > trace.metres ? "partial" : "gps" };
}
