import { found } from "../../refusal.mjs";
import { findRideInFull } from "../rides/queries.mjs";
import { allows } from "../rides/transitions.mjs";
import { driverView } from "../support/views.mjs";
import { liveView } from "../tracking/liveView.mjs";
import { billedUntil } from "./ending.mjs";
import { findDeskRide } from "./queries.mjs";
import { staffActions } from "./schemas.mjs";

export async function deskRideView({ clock, db }, id) {
  const now = clock.now();
  const [inFull, listed] = await Promise.all([findRideInFull(db, id), findDeskRide(db, id, now)]);
  const ride = { ...listed, ...found(inFull) };
  const canChange = ride.userId && ride.finalFare !== 0;
  return {
    ...ride,
    driver: await driverView(db, ride),
    position: liveView(ride, now).location,
    billedUntil: billedUntil(ride, now),
    actions: staffActions.filter((action) => canChange && allows(ride, action))
  };
}
