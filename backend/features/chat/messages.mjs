import { withDriverStatuses } from "@payana/common/rides.js";
import { tellRider } from "../../realtime.mjs";
import { Refusal } from "../../refusal.mjs";
import { flagRide } from "../rides/queries.mjs";
import { insertMessage, listMessages } from "./queries.mjs";
import { checkRoom } from "./thread.mjs";

const isOpen = (ride) => withDriverStatuses.includes(ride.status);

export const readThread = async (db, ride) => ({
  messages: await listMessages(db, ride),
  open: isOpen(ride)
});

export async function sendMessage({ clock }, tx, ride, message) {
  if (!isOpen(ride)) throw new Refusal(409, "support:chatClosed");
  checkRoom(await listMessages(tx, ride), message.sender);
  const { id: rideId, driverId, userId, flags } = ride;
  if (message.sender === "driver") {
    await flagRide(tx, rideId, { unreadMessages: (flags.unreadMessages ?? 0) + 1 });
    await tellRider(tx, userId, "bookings", rideId);
  }
  await tellRider(tx, userId, "messages", rideId);
  return insertMessage(tx, { ...message, rideId, driverId, userId, at: clock.now() });
}

/** What the driver wrote after the message `upTo` stays unread. */
export async function markRead(tx, ride, upTo) {
  const thread = await listMessages(tx, ride);
  const later = thread
    .slice(thread.findIndex(({ id }) => id === upTo) + 1)
    .filter(({ sender }) => sender === "driver");
  const flags = { unreadMessages: Math.min(later.length, ride.flags.unreadMessages ?? 0) };
  await flagRide(tx, ride.id, flags);
  return flags;
}
