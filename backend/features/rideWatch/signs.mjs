// What looks wrong in a trip's fixes, given oldest first. Each sign takes a run of fixes, so that a
// GPS spike can neither raise one nor hide one for long.
import { MINUTE } from "@payana/common/durations.js";
import { locateOnPath, metresBetween } from "@payana/common/geo.js";

export const RUN = 3;
export const FAR_METRES = 1000;
export const STILL_METRES = 50;

// Cars wait near either end of a trip, for a person or in a queue, and by day they wait in jams.
export const usualStand = {
  day: { onTheWay: 20 * MINUTE, nearAnEnd: 35 * MINUTE },
  night: { onTheWay: 10 * MINUTE, nearAnEnd: 20 * MINUTE }
};

export const isWatched = ({ kind, bookingType }) => kind === "taxi" && bookingType === "city";

export const isFarFrom = (path, fixes) =>
  fixes.length >= RUN &&
  fixes.slice(-RUN).every((fix) => locateOnPath(path, fix).offMetres > FAR_METRES + (fix.accuracy ?? 0));

function middleOf(fixes) {
  const median = (axis) => fixes.map((fix) => fix[axis]).sort((a, b) => a - b)[Math.floor(fixes.length / 2)];
  return { lat: median("lat"), lng: median("lng") };
}

function timeSpentAt(spot, fixes) {
  let arrival = fixes.length - 1;
  for (let index = arrival; index >= 0 && arrival - index <= RUN; index--) {
    if (metresBetween(spot, fixes[index]) <= STILL_METRES) arrival = index;
  }
  return fixes.at(-1).at - fixes[arrival].at;
}

export function standsTooLong({ pickup, destination }, fixes, { night }) {
  if (fixes.length < RUN) return false;
  const spot = middleOf(fixes.slice(-RUN));
  const isNearAnEnd = [pickup, destination].some((end) => metresBetween(end, spot) <= FAR_METRES);
  return (
    timeSpentAt(spot, fixes) >= usualStand[night ? "night" : "day"][isNearAnEnd ? "nearAnEnd" : "onTheWay"]
  );
}
