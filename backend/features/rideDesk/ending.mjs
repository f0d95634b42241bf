import { after, latest, MINUTE } from "@payana/common/durations.js";
import { Refusal } from "../../refusal.mjs";

/** Up to when a trip that staff end is billed. A silent one is taken to have lasted as long as expected. */
export function billedUntil({ status, stuck, reportedEndedAt, expectedEndAt, fixAt }, now) {
  if (status !== "started") return null;
  const presumed = stuck === "silent" ? latest(expectedEndAt, fixAt) : now;
  return reportedEndedAt ?? (presumed < now ? presumed : now);
}

/** Staff may know better when it ended, but can never bill past the rider's report. */
export function chooseEnd({ clock, zone }, ride, { endedAt, language }) {
  if (!endedAt) return ride.billedUntil;
  const last = ride.reportedEndedAt ?? clock.now();
  // Pickers give whole minutes, so the minute in which the trip started is still in range.
  if (after(endedAt, MINUTE) > ride.startedAt && endedAt <= last) return latest(endedAt, ride.startedAt);

  const { dateTime } = zone.time(language);
  const range = { from: dateTime(ride.startedAt), until: dateTime(last) };
  throw new Refusal(422, "staff:endOutOfRange", { field: "endedAt", ...range });
}
