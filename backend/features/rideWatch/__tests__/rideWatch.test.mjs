import { before, MINUTE } from "@payana/common/durations.js";
import { movedBy } from "@payana/common/geo.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { times } from "../../../../test/support/caller.mjs";
import { kmSouth, mgRoad, reread, takeRide } from "../../../../test/support/rides.mjs";
import { newRiderWithContact, textsTo } from "../../../../test/support/safety.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";
import { isFarFrom, standsTooLong } from "../signs.mjs";

const backend = useBackend();
const midway = kmSouth(5);
const aside = (metres) => movedBy(midway, { east: metres });

async function halfwayThere(plan) {
  const rider = await newRiderWithContact(backend);
  const { ride, driver } = await takeRide(backend, rider, { until: "started", plan });
  await driver.drive([mgRoad, midway], 10);
  return {
    rider,
    ride,
    driver,
    stand: (minutes) => driver.drive([midway, aside(10)], minutes),
    question: async () => (await rider.get("/me/ride-watch")).question
  };
}

test("leaving the route by over 1 km asks once, in the poll and by SMS, and 'No' is an SOS", async () => {
  const { rider, ride, driver, question } = await halfwayThere();
  await driver.drive([midway, aside(900)], 2);
  await backend.advance(1000);
  await driver.report(aside(5000));
  await backend.settle();
  expect(await question()).toBeNull();

  await driver.drive([aside(900), aside(1500)], 1);
  await driver.drive([aside(1500), aside(2000)], 1);
  const { id, reason } = await question();
  expect(reason).toBe("offRoute");
  expect((await reread(rider, ride)).live.flags.question).toBe(id);
  expect((await textsTo(backend, rider.user)).filter((text) => text.includes("Are you OK?"))).toHaveLength(1);

  await rider.post(`/me/ride-watch/${id}/answer`, { ok: false });
  expect(await question()).toBeNull();
  expect((await rider.get("/support/ongoing/emergency")).ticket).toMatchObject({
    bookingId: ride.id,
    contactsTold: 1
  });
});

test("ending far from the destination asks, and silence goes to the staff desk", async () => {
  const staff = await newStaff(backend, "support");
  const silences = async () => (await staff.get("/staff/ride-watch")).questions;
  const { rider, ride, driver, question } = await halfwayThere();
  await driver.act(ride, "complete");
  const { id } = await question();
  expect(await silences()).toEqual([]);

  await backend.advance(2 * MINUTE);
  expect(await silences()).toMatchObject([
    { id, reason: "endedFar", rider: { phone: rider.user.phone }, driver: { id: driver.id } }
  ]);
  await staff.post(`/staff/ride-watch/${id}/answer`, { ok: true });
  expect([await silences(), await question()]).toEqual([[], null]);
});

test("an ordinary trip and a rental that waits ask nothing", async () => {
  const trip = await halfwayThere();
  await trip.driver.drive([midway, kmSouth(10)], 15);
  await trip.driver.act(trip.ride, "complete");
  const rental = await halfwayThere({ bookingType: "rental", rentalPackage: "4h40km" });
  await rental.stand(40);
  expect([await trip.question(), await rental.question()]).toEqual([null, null]);
});

test.each([
  ["by day", "2027-01-12T12:00+05:30", 20],
  ["at night", "2027-01-12T23:00+05:30", 10]
])("standing still on the way asks %s", async (_, when, minutes) => {
  await backend.advanceTo(when);
  const { rider, stand, question } = await halfwayThere();
  await stand(minutes - 1);
  expect(await question()).toBeNull();
  await stand(1);
  const { id, reason } = await question();
  expect(reason).toBe("standingStill");

  await rider.post(`/me/ride-watch/${id}/answer`, { ok: true });
  await stand(10);
  expect(await question()).toBeNull();
});

test("one GPS spike neither raises a sign nor hides a standstill", () => {
  const ends = { pickup: mgRoad, destination: kmSouth(10) };
  const moving = times(60, (step) => ({ ...kmSouth(step / 6), at: (step * MINUTE) / 2 }));
  const standing = moving.map(({ at }) => ({ ...midway, at }));
  const metres = fc.integer({ min: -20_000, max: 20_000 });
  fc.assert(
    fc.property(fc.nat(59), fc.record({ east: metres, north: metres }), (index, jump) => {
      const spiked = (fixes) => fixes.with(index, { ...fixes[index], ...movedBy(fixes[index], jump) });
      expect(isFarFrom(Object.values(ends), spiked(moving).slice(0, index + 1))).toBe(false);
      expect(standsTooLong(ends, spiked(moving), { night: true })).toBe(false);
      expect(standsTooLong(ends, spiked(standing), { night: false })).toBe(true);
    })
  );
});

test("fixes whose accuracy radius covers the destination raise no question", async () => {
  const rider = await newRiderWithContact(backend);
  const { driver, ride } = await takeRide(backend, rider, { until: "started" });
  await backend.advance(25 * MINUTE);
  const points = [2, 1, 0].map((minutes) => ({
    ...kmSouth(8.5),
    accuracy: 2000,
    at: before(backend.clock.now(), minutes * MINUTE)
  }));
  await driver.act(ride, "complete", { points });
  expect(await rider.get("/me/ride-watch")).toEqual({ question: null });
});
