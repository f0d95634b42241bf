import { findDriver } from "../drivers/queries.mjs";
import { findRideInFull } from "../rides/queries.mjs";
import { bestPosition } from "../sharing/position.mjs";
import { listReplies } from "./queries.mjs";

/** A row of `findTicket` as its rider sees it. */
export const ticketView = async (db, ticket) => ({
  ...ticket,
  contactsTold: ticket.told?.length ?? 0,
  replies: await listReplies(db, ticket.id)
});

/** A driver as they were on a ride or ticket, for staff. */
export async function driverView(db, { driverId, driver }) {
  const record = driverId && (await findDriver(db, driverId));
  return record && { ...driver, id: driverId, suspendedByStaff: record.suspendedByStaff };
}

/** The trip, its driver and the rider's whereabouts, for staff. */
export async function sceneOf({ clock, db }, { rideId, driverId, driver, position: phone }) {
  const ride = rideId && (await findRideInFull(db, rideId));
  return {
    trip: ride,
    driver: await driverView(db, { driverId, driver }),
    position: bestPosition({ ride, phone }, clock.now())
  };
}

export const staffTicketView = async (services, ticket) => ({
  ...(await ticketView(services.db, ticket)),
  ...(await sceneOf(services, ticket))
});
