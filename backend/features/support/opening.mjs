import { before, HOUR } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { rideTicketTypes } from "@payana/common/support.js";
import { found, Refusal } from "../../refusal.mjs";
import { lockUser } from "../accounts/queries.mjs";
import { findDriver } from "../drivers/queries.mjs";
import { driverOnRide } from "../rides/assignedDriver.mjs";
import { lockRide } from "../rides/queries.mjs";
import { ridersOwn } from "../rides/riderActions.mjs";
import { allows, releaseDriver } from "../rides/transitions.mjs";
import { supportNow } from "../supportHours/hours.mjs";
import { countTicketsSince, lockOngoing } from "./queries.mjs";
import { addReply, createTicket } from "./tickets.mjs";

export async function checkHours(services, tx, { type }) {
  if (type !== "general") return;
  const { open, from, until, opensAt } = await supportNow(services, tx);
  if (!open) throw new Refusal(409, "support:supportClosed", { from, until, opensAt });
}

/** A driver who drops the ride just before a report or an SOS is still the one that it is about. */
export async function aboutRide(tx, ride, seenDriverId) {
  const drivers = [...ride.excludedDrivers, ride.driverId].filter(Boolean);
  const driverId = drivers.includes(seenDriverId) ? seenDriverId : (drivers.at(-1) ?? null);
  const isPresent = driverId === ride.driverId;
  const driver = driverId && (isPresent ? ride.driver : driverOnRide(await findDriver(tx, driverId), ride));
  return { rideId: ride.id, driverId, driver };
}

/** Opens any ticket but an emergency. One on a matter that is open already joins it. */
export async function openTicket(
  services,
  tx,
  { id, userId, type, bookingId, driverId, text = "", clientKey }
) {
  const rider = found(await lockUser(tx, userId));
  if (rider.deletionRequestedAt) throw new Refusal(409, "privacy:accountLeaving");
  await checkHours(services, tx, { type });

  const ride = bookingId && ridersOwn(await lockRide(tx, bookingId), userId);
  const about = ride && (await aboutRide(tx, ride, driverId));
  const needsDriver = rideTicketTypes.includes(type);
  if (needsDriver && !about.driverId) throw new Refusal(409, "support:rideHadNoDriver");
  if (type === "identityReport" && about.driverId === ride.driverId && allows(ride, "release")) {
    await releaseDriver(services, tx, ride, "rider");
  }

  const ongoing = type !== "feedback" && (await lockOngoing(tx, { userId, type, ...(needsDriver && about) }));
  if (ongoing) return text ? addReply(services, tx, ongoing, { sender: "rider", text, clientKey }) : ongoing;

  const { count } = await countTicketsSince(tx, userId, before(services.clock.now(), HOUR));
  if (type !== "identityReport" && count >= limits.ticketsPerHour)
    throw new Refusal(429, "support:tooManyTickets");
  return createTicket(services, tx, { id, userId, type, text, clientKey, ...about });
}
