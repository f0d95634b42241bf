import { secondsBetween } from "@payana/common/durations.js";
import { priceFare } from "../fares/pricing.mjs";

/** What changes from poll to poll, from a ride's row with its `liveColumns`. */
export function liveView(row, now) {
  const { id: bookingId, status, version, flags, lat, lng, heading, fixAt, metres, startedAt } = row;
  const secondsSince = (moment) => Math.max(0, secondsBetween(moment, now));
  return {
    status,
    version,
    routeVersion: row.routeVersion ?? 0,
    location: fixAt ? { bookingId, lat, lng, heading, at: fixAt, ageSeconds: secondsSince(fixAt) } : null,
    etaSeconds: row.etaSeconds ?? null,
    placesReached: row.placesReached ?? 0,
    soFar: status === "started" ? priceFare(row.rates, { metres, seconds: secondsSince(startedAt) }) : null,
    flags
  };
}
