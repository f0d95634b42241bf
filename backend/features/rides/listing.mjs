import { toPage } from "../../http/paging.mjs";

/** One page of every kind of booking. Each feature that sells something answers with a page of its own. */
export async function listBookings({ clock, db, events }, userId, { tab, cursor }) {
  const ascending = tab === "upcoming";
  const pages = await events.emit(db, "bookings.listing", {
    userId,
    tab,
    cursor,
    ascending,
    now: clock.now()
  });
  const inOrder = pages.flat().sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1));
  const { items, next } = toPage(ascending ? inOrder : inOrder.reverse(), "startAt");
  return { bookings: items, next };
}
