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

/** The trip, its driver and the rider's whereabouts, for staff. */
export async function sceneOf({ clock, db }, { rideId, driverId, driver, position: phone }) {
  const ride = rideId && (await findRideInFull(db, rideId));
  const record = driverId && (await findDriver(db, driverId));
  return {
    trip: ride,
    driver: record && { ...driver, id: driverId, suspendedByStaff: record.suspendedByStaff },
    position: bestPosition({ ride, phone }, clock.now())
  };
}

export const staffTicketView = async (services, ticket) => ({
  ...(await ticketView(services.db, ticket)),
  ...(await sceneOf(services, ticket))
});
