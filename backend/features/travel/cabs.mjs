import { after, before, MINUTE, SECOND } from "@payana/common/durations.js";
import { largestParty, scheduleWindow } from "@payana/common/rides.js";
import { tellRider } from "../../realtime.mjs";
import { found, Refusal } from "../../refusal.mjs";
import { isCancelling } from "./outcomes.mjs";
import { findCab, findOwnBooking, linkCab } from "./queries.mjs";

const CHECK_IN_MINUTES = { flight: 120, train: 30, bus: 20 };
// A missed departure costs far more than a wait, so the drive is taken as a quarter longer.
const BAD_DAY = 1.25;
const STEP = 5 * MINUTE;

const wantsCab = (booking, now) =>
  booking.mode !== "hotel" &&
  booking.status === "confirmed" &&
  !isCancelling(booking) &&
  booking.startAt > now;

const terminalOf = ({ summary: { from } }) => ({ lat: from.lat, lng: from.lng, label: from.name });

const isOnMap = (router, point) =>
  router.route([point, point]).then(
    () => true,
    (error) => error.code !== "areaNotServed"
  );

export async function cabFacts({ clock, db, router }, booking) {
  const cab = await findCab(db, booking.id);
  return {
    cab,
    canAddCab: !cab && wantsCab(booking, clock.now()) && (await isOnMap(router, terminalOf(booking)))
  };
}

/** The round time at which to set off, or null when that is too near to schedule. */
export function pickupTime({ reachBy, driveSeconds, now }) {
  const latest = before(reachBy, driveSeconds * SECOND * BAD_DAY);
  const rounded = new Date(Math.floor(latest / STEP) * STEP);
  return rounded < scheduleWindow(now).earliest ? null : rounded;
}

export async function planCab({ clock, router }, booking, pickup) {
  const now = clock.now();
  if (!wantsCab(booking, now)) throw new Refusal(409, "travel:noCab");
  const destination = terminalOf(booking);
  const margin = booking.summary.checkInMinutes ?? CHECK_IN_MINUTES[booking.mode];
  const reachBy = before(booking.startAt, margin * MINUTE);

  // The traffic that counts is that of the hour of setting off, which a first guess finds.
  const driveAt = async (at) => (await router.route([pickup, destination], { at })).seconds;
  const firstGuess = await driveAt(reachBy);
  const driveSeconds = await driveAt(before(reachBy, firstGuess * SECOND * BAD_DAY));

  const scheduledAt = pickupTime({ reachBy, driveSeconds, now });
  if (scheduledAt > scheduleWindow(now).latest) throw new Refusal(409, "travel:cabTooEarly");
  const late = after(now, driveSeconds * SECOND) > reachBy;
  return {
    destination,
    scheduledAt,
    partySize: Math.min(booking.passengers, largestParty),
    driveSeconds,
    reachBy,
    late
  };
}

export async function attachCab(tx, { ride, travelBookingId }) {
  if (!travelBookingId) return;
  found(await findOwnBooking(tx, ride.userId, travelBookingId));
  await linkCab(tx, travelBookingId, ride.id);
  await tellRider(tx, ride.userId, "bookings", travelBookingId);
}
