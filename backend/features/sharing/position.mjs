import { secondsBetween } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";

/**
 * The best guess of where a rider is, from a row of `findRideInFull` and, in an emergency, the rider's
 * `phone`. The car stands in for a silent phone only while the rider is in it.
 */
export function bestPosition({ ride, phone }, now) {
  const aged = (fix, source) => ({
    heading: 0,
    ...fix,
    source,
    ageSeconds: Math.max(0, secondsBetween(fix.at, now))
  });
  const car =
    ride?.fixAt && !ride.reportedEndedAt
      ? aged({ lat: ride.lat, lng: ride.lng, heading: ride.heading, at: ride.fixAt }, "driver")
      : null;
  if (!phone) return car;

  const rider = aged(phone, "rider");
  const isSilent = rider.ageSeconds > limits.staleSeconds;
  return isSilent && ride?.status === "started" && car?.ageSeconds < rider.ageSeconds ? car : rider;
}
