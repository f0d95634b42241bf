import { dropSockets } from "../../realtime.mjs";
import { deleteUser, forgetReferrer } from "./queries.mjs";

/** Has each feature remove what it holds about a locked rider, then removes the rider. */
export async function eraseUser({ events }, tx, userId) {
  // First, because a friend whose ride is completing holds their own row and then wants this rider's wallet.
  await forgetReferrer(tx, userId);
  await events.emit(tx, "account.erasing", { userId });
  await deleteUser(tx, userId);
  await dropSockets(tx, userId);
}
