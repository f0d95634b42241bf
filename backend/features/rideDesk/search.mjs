import { emailInput, phoneInput, plainDigits } from "@payana/common/inputs.js";
import { toPage } from "../../http/paging.mjs";
import { findUserByAddress } from "../accounts/queries.mjs";
import { orderView } from "../travel/staffRoutes.mjs";
import { listMatchingOrders, listMatchingRides, listNewestRides } from "./queries.mjs";

/** Null rather than blank, which is the reference of every erased ride. */
const asReference = (text) =>
  plainDigits(text.replace(/^(reference|ref|pnr)\b/i, ""))
    .replace(/[^a-z\d]/gi, "")
    .toUpperCase() || null;

const latestFirst = (a, b) => b.startAt - a.startAt || (a.id < b.id ? 1 : -1);

/** The text is tried as a phone, an email and a reference at once, since a train's PNR looks like a phone. */
export async function searchBookings({ clock, db }, { text, cursor }) {
  if (!text) return toPage(await listNewestRides(db, clock.now(), cursor), "createdAt");

  const address = { phone: phoneInput.safeParse(text).data, email: emailInput.safeParse(text).data };
  const rider = await findUserByAddress(db, address);
  const wanted = { userId: rider?.id, reference: asReference(text), cursor };
  const [rides, orders] = await Promise.all([
    listMatchingRides(db, wanted, clock.now()),
    listMatchingOrders(db, wanted)
  ]);
  const travel = orders.map((order) => ({ ...orderView(order), kind: "travel" }));
  return toPage([...rides, ...travel].sort(latestFirst), "startAt");
}
