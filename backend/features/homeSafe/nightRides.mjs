import { isNight } from "@payana/common/support.js";
import { hasContacts } from "../contacts/queries.mjs";
import { countFromEnd, expectCheckIn, textContactsAbout } from "./checkIns.mjs";
import { findSettings } from "./queries.mjs";

/** Whether any part of a trip falls at night. */
function isNightRide({ startedAt, expectedEndAt }, time) {
  const passesMidnight = time.isoDate(startedAt) !== time.isoDate(expectedEndAt);
  return passesMidnight || [startedAt, expectedEndAt].some((moment) => isNight(time.time(moment)));
}

export async function followRide(services, tx, { ride, action }) {
  if (action === "complete") await countFromEnd(services, tx, ride);
  if (action !== "start" || !isNightRide(ride, services.zone.time())) return;

  const { shareAtNight, checkInAtNight } = await findSettings(tx, ride.userId);
  if (shareAtNight) await textContactsAbout(services, tx, ride, "safety:nightRide");
  if (checkInAtNight && (await hasContacts(tx, ride.userId))) await expectCheckIn(services, tx, ride);
}
