import { MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { expect, test } from "vitest";
import { times } from "../../../../test/support/caller.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { bookRide } from "../../../../test/support/rides.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";
import { actsThen, asha, bookTravel, faults, findOffer } from "../../../../test/support/travel.mjs";
import { useTravelBackend } from "../../../../test/support/travelBackend.mjs";
import { findBooking } from "../queries.mjs";

const { backend, partners } = useTravelBackend();

test("tickets and rides share one paged list, in order of start", async () => {
  const rider = await newRider(backend);
  const { quote } = await findOffer(rider);
  const ride = await bookRide(rider, { scheduledAt: "2027-01-14T10:00:00Z" });
  const tickets = await Promise.all(
    times(limits.page, (age) => rider.post("/travel/book", { quote, travellers: [{ ...asha, age }] }))
  );

  const first = await rider.get("/bookings", { tab: "upcoming" });
  const second = await rider.get("/bookings", { tab: "upcoming", cursor: first.next });
  const idsOf = (bookings) => bookings.map(({ id }) => id);
  expect(idsOf([...first.bookings, ...second.bookings])).toEqual([ride.id, ...idsOf(tickets).sort()]);
  expect((await rider.get("/bookings")).bookings[0]).toMatchObject({
    mode: "flight",
    summary: { to: { code: "DEL" } }
  });
});

test("support staff see a stuck order and settle it", async () => {
  const [rider, staff] = [await newRider(backend), await newStaff(backend, "support")];
  partners.intercept({ order: actsThen(faults.down), status: faults.down });
  const { id } = await bookTravel(rider);
  const stuck = async (caller = staff) => (await caller.get("/staff/travel/orders")).orders;
  const reconcile = () => staff.post(`/staff/travel/orders/${id}/reconcile`);

  expect(await stuck()).toEqual([]);
  await backend.advance(3 * MINUTE);
  expect(await stuck()).toMatchObject([{ id, waitingFor: "confirmation", rider: { name: "Asha Rao" } }]);
  await expect(stuck(await newStaff(backend, "finance"))).rejects.toMatchObject({ status: 403 });
  await expect(reconcile()).rejects.toMatchObject({ code: "partnerSilent" });

  partners.intercept();
  expect(await reconcile()).toMatchObject({ status: "confirmed" });
  expect(await stuck()).toEqual([]);
});

test("travellers are stored sealed, exported, and erased while the ticket stays valid", async () => {
  const rider = await newRider(backend);
  const { id } = await bookTravel(rider, { date: "2027-04-01" });
  expect(JSON.stringify(await findBooking(backend.db, id))).not.toContain(asha.name);
  expect((await rider.get("/me/data")).travelBookings).toMatchObject([{ id, travellers: [asha] }]);

  await backend.advanceTo((await rider.post("/me/deletion")).eraseAt);
  expect(await findBooking(backend.db, id)).toBeNull();
  expect(partners.orders.get(id).status).toBe("confirmed");
});
