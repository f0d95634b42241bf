import { CLOSE_PERCENT } from "@payana/common/staff.js";
import { bisectRight, cumsum, mean, sort, sum } from "d3-array";
import { insertTotal } from "./queries.mjs";

const COUNTED_ACTIONS = ["complete", "cancel", "expire", "lowerFare"];

/** Compares fares before their discounts, so that neither a promo nor a lowered fare hides a poor estimate. */
function getGapPercent({ estimate, estimateFare, finalFare, discount }) {
  const estimated = estimateFare - estimate.lines.find(({ code }) => code === "discount").amount;
  if (finalFare === null || !estimated) return null;
  const perMille = (1000 * (finalFare + discount - estimated)) / estimated;
  // Rounding away from zero keeps a gap on its side of CLOSE_PERCENT.
  return (Math.sign(perMille) * Math.ceil(Math.abs(perMille))) / 10;
}

export async function recordRideTotal({ zone }, tx, { ride, previous, action }) {
  if (!COUNTED_ACTIONS.includes(action)) return;
  const { isoDate } = zone.time();
  await insertTotal(tx, {
    bookedOn: isoDate(ride.createdAt),
    endedOn: ride.status === "completed" ? isoDate(ride.endedAt) : null,
    status: ride.status,
    gapPercent: getGapPercent(ride),
    rideCount: action === "lowerFare" ? 0 : 1,
    fares: (ride.finalFare ?? 0) - (previous.finalFare ?? 0)
  });
}

const getRideCount = ({ rideCount }) => rideCount;

function getMedianGapPercent(buckets) {
  if (!buckets.length) return null;
  const sorted = sort(buckets, ({ gapPercent }) => Math.abs(gapPercent));
  const cumulativeCounts = cumsum(sorted, getRideCount);
  const middleIndex = (cumulativeCounts.at(-1) - 1) / 2;
  return mean([Math.floor(middleIndex), Math.ceil(middleIndex)], (index) =>
    Math.abs(sorted[bisectRight(cumulativeCounts, index)].gapPercent)
  );
}

/** `histogram` has one `{gapPercent, rideCount}` per distinct gap. */
export function summarizeGaps(histogram) {
  const buckets = histogram.filter(({ gapPercent, rideCount }) => gapPercent !== null && rideCount > 0);
  const countRides = (isMatch) =>
    sum(
      buckets.filter(({ gapPercent }) => isMatch(gapPercent)),
      getRideCount
    );
  return {
    below: countRides((gap) => gap < -CLOSE_PERCENT),
    close: countRides((gap) => Math.abs(gap) <= CLOSE_PERCENT),
    above: countRides((gap) => gap > CLOSE_PERCENT),
    medianGapPercent: getMedianGapPercent(buckets)
  };
}
