import { after, HOUR, MINUTE, SECOND } from "@payana/common/durations.js";
import { formatPoint } from "@payana/common/geo.js";
import { beforeEach, expect, test } from "vitest";
import { newRider } from "../../../../test/support/riders.mjs";
import { bookRide, mgRoad, reread } from "../../../../test/support/rides.mjs";
import { openStraightRouter } from "../../../../test/support/straightRouter.mjs";
import { bookTravel } from "../../../../test/support/travel.mjs";
import { useTravelBackend } from "../../../../test/support/travelBackend.mjs";

const friday = (time) => new Date(`2027-01-15T${time}+05:30`).toISOString();

/** Every drive takes 40 minutes until Friday's rush begins, and 80 from then on. */
const openRouter = () => ({
  route: async (points, { at } = {}) => ({
    ...(await openStraightRouter().route(points)),
    seconds: ((at >= new Date(friday("07:00")) ? 80 : 40) * MINUTE) / SECOND
  }),
  close() {}
});

const { backend, partners } = useTravelBackend({ openRouter });
let rider;
beforeEach(async () => {
  rider = await newRider(backend);
});

const detailOf = ({ id }) => rider.get(`/travel/bookings/${id}`);
const planFor = ({ id }) => rider.get(`/travel/bookings/${id}/cab`, { pickup: formatPoint(mgRoad) });

function bookFlightAt(startAt) {
  const retime = (flight) => ({ ...flight, startAt, endAt: after(startAt, 3 * HOUR) });
  partners.intercept({
    search: ({ answer }) => ({ results: answer().results.map(retime) }),
    price: ({ answer }) => ({ result: retime(answer().result) })
  });
  return bookTravel(rider, { date: backend.services.zone.time().isoDate(startAt) });
}

test.each([
  ["07:20", "04:30"],
  ["09:10", "06:20"],
  ["12:03", "08:20"]
])("a flight at %s gets a cab at %s", async (departure, pickup) => {
  expect(await planFor(await bookFlightAt(friday(departure)))).toMatchObject({
    scheduledAt: friday(pickup),
    destination: { label: "Kempegowda International Airport" },
    late: false
  });
});

test.each([
  [190, false],
  [150, true]
])("a flight in %i minutes gets a cab now (late: %s)", async (minutes, late) => {
  const flight = await bookFlightAt(after(backend.clock.now(), minutes * MINUTE));
  expect(await planFor(flight)).toMatchObject({ scheduledAt: null, late });
});

test.each([
  [{ mode: "train" }, true],
  [{ from: "DEL", to: "BLR" }, false],
  [{ quirk: "pay" }, false],
  [{ mode: "hotel" }, false]
])("a cab is offered for %j: %s", async (wanted, canAddCab) => {
  expect(await bookTravel(rider, wanted)).toMatchObject({ canAddCab });
});

test("a cab too far ahead to schedule says so", async () => {
  await expect(planFor(await bookTravel(rider, { date: "2027-03-01" }))).rejects.toMatchObject({
    code: "cabTooEarly"
  });
});

test("a cancelled cab can be replaced, and a cab outlives its cancelled ticket", async () => {
  const ticket = await bookTravel(rider);
  const { destination, scheduledAt } = await planFor(ticket);
  const addCab = (who) => bookRide(who, { destination, scheduledAt }, { travelBookingId: ticket.id });
  await expect(addCab(await newRider(backend))).rejects.toMatchObject({ status: 404 });

  await rider.post(`/bookings/${(await addCab(rider)).id}/cancel`);
  expect(await detailOf(ticket)).toMatchObject({ cab: null, canAddCab: true });

  const cab = await addCab(rider);
  await rider.post(`/travel/bookings/${ticket.id}/cancel`, { refund: 0 });
  expect(await detailOf(ticket)).toMatchObject({ cab: { id: cab.id, scheduledAt }, canAddCab: false });
  expect((await reread(rider, cab)).status).toBe("searching");
});
