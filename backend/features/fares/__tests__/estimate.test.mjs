import { after, DAY, HOUR, MINUTE } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race, times } from "../../../../test/support/caller.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import {
  addPromo,
  bookRide,
  estimate,
  kmSouth,
  mgRoad,
  quoteFor,
  serveRide
} from "../../../../test/support/rides.mjs";

const backend = useBackend();
const fromNow = (ms) => after(backend.clock.now(), ms);
const outstation = { bookingType: "outstation", destination: kmSouth(140) };

test("a visitor sees five classes, and a Mini for 10 km and 25 minutes is ₹220", async () => {
  const { routeKm, routeMin, options } = await estimate(backend.as());
  expect([routeKm, routeMin]).toEqual([10, 25]);
  expect(options.map(({ vehicleClass, seats }) => `${vehicleClass} ${seats}`).join()).toBe(
    "auto 3,micro 4,mini 5,prime 5,suv 7"
  );
  expect(options[2].total).toBe(220_00);
});

test("each other kind has its own rule, and no Auto", async () => {
  const total = async (plan) => (await quoteFor(backend.as(), plan)).total / 100;
  const rental = { bookingType: "rental", rentalPackage: "8h80km" };
  expect(await total(rental)).toBe(1800);
  expect(await total({ ...rental, stops: [kmSouth(50), mgRoad] })).toBe(1800 + 20 * 14);
  expect(await total(outstation)).toBe(300 + 140 * 12);
  expect(await total({ ...outstation, tripWay: "roundTrip", returnAt: fromNow(3 * DAY) })).toBe(
    300 + 280 * 12
  );
  expect(await total({ kind: "driverHire", hours: 4, scheduledAt: fromNow(HOUR) })).toBe(100 + 240 * 2);
  for (const plan of [rental, outstation]) {
    expect(await quoteFor(backend.as(), { ...plan, vehicleClass: "auto" })).toBeUndefined();
  }
});

test("a plan that cannot be ridden is refused at its field", async () => {
  const roundTrip = { ...outstation, tripWay: "roundTrip" };
  const refusals = [
    [{ scheduledAt: fromNow(29 * MINUTE) }, "scheduledAt", /at least 30 minutes/],
    [{ scheduledAt: fromNow(30 * DAY + MINUTE) }, "scheduledAt", /30 days/],
    [{ scheduledAt: "2027-01-12T04:30" }, "scheduledAt", /zone/],
    [{ destination: kmSouth(61) }, "destination", /Outstation/],
    [{ destination: mgRoad }, "destination", /same place/],
    [{ bookingType: "rental", stops: times(11, kmSouth) }, "stops", /10 stops/],
    [{ bookingType: "rental", stops: [kmSouth(5), kmSouth(61)] }, "stops", /within 60 km/],
    [roundTrip, "returnAt", /start back/],
    [{ ...roundTrip, returnAt: fromNow(5 * HOUR) }, "returnAt", /later return/],
    [{ ...roundTrip, returnAt: fromNow(31 * DAY) }, "returnAt", /30 days/],
    [{ kind: "driverHire" }, "scheduledAt", /start time/],
    [{ ...outstation, kind: "driverHire", hours: 2, scheduledAt: fromNow(HOUR) }, "hours", /6 h/]
  ];
  for (const [plan, field, message] of refusals) {
    await expect(estimate(backend.as(), plan)).rejects.toMatchObject({
      fields: { [field]: expect.stringMatching(message) }
    });
  }
  await expect(estimate(backend.as(), { scheduledAt: fromNow(30 * MINUTE) })).resolves.toBeDefined();
  await expect(
    estimate(backend.as(), { bookingType: "rental", pickup: { lat: 28.6, lng: 77.2 } })
  ).rejects.toThrow("We don't serve this area yet");
});

test("a refused promo gives its reason and the plain fare", async () => {
  await addPromo(backend, { code: "SOON", flat: 10_00, startsAt: fromNow(DAY) });
  await addPromo(backend, { code: "GONE", flat: 10_00, endsAt: fromNow(0) });
  await addPromo(backend, { code: "BIG", flat: 10_00, minFare: 250_00 });
  const reasons = {
    NOPE: "promoUnknown",
    SOON: "promoNotStarted",
    GONE: "promoExpired",
    BIG: "promoFareTooLow"
  };
  for (const [promoCode, code] of Object.entries(reasons)) {
    expect(await quoteFor(backend.as(), { promoCode })).toMatchObject({
      total: 220_00,
      promoRefusal: { code }
    });
  }
  expect(await quoteFor(backend.as(), { promoCode: " big ", vehicleClass: "suv" })).toMatchObject({
    discount: 10_00
  });
});

test("a promo's limits hold under simultaneous use, and a cancelled or unserved ride gives it back", async () => {
  await addPromo(backend, { code: "THREE", flat: 50_00, totalLimit: 3, riderLimit: 1 });
  const orders = [];
  for (let count = 0; count < 5; count++) {
    const rider = await newRider(backend);
    for (const scheduledAt of [fromNow(HOUR), fromNow(2 * HOUR)]) {
      orders.push({ rider, ...(await quoteFor(rider, { promoCode: "three", scheduledAt })) });
    }
  }
  const { won } = await race(
    orders.map(async ({ rider, quote }) => [rider, await rider.post("/bookings", { quote })])
  );
  expect(new Set(won.map(([rider]) => rider)).size).toBe(3);
  expect(won).toHaveLength(3);

  const [[first, firstRide], [second]] = won;
  const refusalFor = async (rider) => (await quoteFor(rider, { promoCode: "THREE" })).promoRefusal?.code;
  expect([await refusalFor(first), await refusalFor(backend.as())]).toEqual([
    "promoAlreadyUsed",
    "promoUsedUp"
  ]);
  await first.post(`/bookings/${firstRide.id}/cancel`);
  expect(await refusalFor(first)).toBeUndefined();
  await backend.advance(2 * HOUR);
  expect(await refusalFor(second)).toBeUndefined();
});

test("a booked promo cannot lapse, and a fare of ₹0 is paid with no QR", async () => {
  await addPromo(backend, { code: "FREE", flat: 100_00, endsAt: fromNow(MINUTE) });
  const rider = await newRider(backend);
  const booked = await bookRide(rider, { destination: kmSouth(1), promoCode: "FREE" });
  const { ride } = await serveRide(backend, rider, booked);
  expect(ride).toMatchObject({ finalFare: 0, discount: 80_00, qrUrl: null, paidAt: ride.endedAt });
});

test.each(["2027-01-20T23:00Z", "2027-01-21T04:30+05:30", "2027-01-21T04:30:00 05:30"])(
  "scheduledAt accepts the ISO spelling %s",
  async (scheduledAt) => {
    const ride = await bookRide(await newRider(backend), { scheduledAt });
    expect(ride.scheduledAt).toBe("2027-01-20T23:00:00.000Z");
  }
);
