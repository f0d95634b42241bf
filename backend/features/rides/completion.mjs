import { encodePath } from "@payana/common/geo.js";
import { PAISE_PER_RUPEE } from "@payana/common/money.js";
import { meterPages } from "../../metering/meter.mjs";
import { Refusal } from "../../refusal.mjs";
import { priceFare } from "../fares/pricing.mjs";
import { insertPath, readFixPages } from "../tracking/queries.mjs";
import { billedUsage } from "./billing.mjs";
import { checkAllowed, moveRide } from "./transitions.mjs";

/** With nothing to pay, a ride is paid at once. */
function fareChanges(ride, usage, { now, ceiling }) {
  const { total, discount, ...final } = priceFare(ride.rates, usage, ceiling);
  return {
    final: { ...final, distanceSource: usage.distanceSource },
    finalFare: total,
    discount,
    paidAt: ride.paidAt ?? (total === 0 ? now : null)
  };
}

/** Meters a trip up to `endedAt`. It may route across gaps, so it runs before the ride is locked. */
export async function meterRide({ db, router }, ride, endedAt) {
  checkAllowed(ride, "complete");
  const trace = await meterPages(readFixPages(db, ride, endedAt), { router });
  return { endedAt, usage: billedUsage(ride, trace, endedAt), path: trace.path };
}

/** Freezes the fare at what `meterRide` found. */
export async function completeRide(services, tx, ride, { by, endedAt, usage, path }) {
  checkAllowed(ride, "complete");
  if (path.length > 1) await insertPath(tx, ride.id, encodePath(path), endedAt);
  const changes = { ...fareChanges(ride, usage, { now: services.clock.now() }), endedAt };
  return moveRide(services, tx, ride, { action: "complete", by, changes });
}

/** Staff can only lower a fare. The difference joins the discount, so no new line appears. */
export function lowerFare(services, tx, ride, total) {
  checkAllowed(ride, "lowerFare");
  if (total < 0 || total >= ride.finalFare || total % PAISE_PER_RUPEE) {
    throw new Refusal(422, "rides:fareNotLower", { field: "total" });
  }
  const changes = fareChanges(ride, ride.final, { now: services.clock.now(), ceiling: total });
  return moveRide(services, tx, ride, { action: "lowerFare", by: "staff", changes });
}
