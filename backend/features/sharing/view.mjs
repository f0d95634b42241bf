import { firstName } from "@payana/common/names.js";
import { openStatuses } from "@payana/common/rides.js";
import { found } from "../../refusal.mjs";
import { hashToken } from "../../secrets.mjs";
import { findRideInFull } from "../rides/queries.mjs";
import { bestPosition } from "./position.mjs";
import { findLinkByToken } from "./queries.mjs";

export async function viewShared({ clock, db }, token) {
  const now = clock.now();
  const link = found(await findLinkByToken(db, hashToken(token)));
  const ride = link.rideId && (await findRideInFull(db, link.rideId));
  const sos = Boolean(link.emergencyId);
  const isLive = sos ? !link.closedAt && now < link.linkEndsAt : openStatuses.includes(ride?.status);
  if (!isLive) return { ended: true };

  return {
    ended: false,
    now,
    sos,
    riderName: link.name && firstName(link.name),
    trip: ride && {
      ...ride,
      vehicle: ride.driver?.vehicle ?? null,
      // The route starts at the driver's position, and the rider is no longer in the car.
      ...(ride.reportedEndedAt && { polyline: null, etaSeconds: null })
    },
    position: bestPosition({ ride, phone: link.position }, now)
  };
}
