import { after, before, DAY, HOUR, MINUTE, SECOND } from "@payana/common/durations.js";
import { decodePath, metresBetween, movedBy } from "@payana/common/geo.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { times } from "../../../../test/support/caller.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { kmSouth, mgRoad, reread, takeRide } from "../../../../test/support/rides.mjs";

const backend = useBackend();
const about = (number) => expect.closeTo(number, -2);

async function follow(until, plan) {
  const rider = await newRider(backend);
  const { driver, ride } = await takeRide(backend, rider, { until, plan });
  return {
    driver,
    ride,
    poll: () => rider.get(`/bookings/${ride.id}/location`),
    leadsTo: async (place) =>
      metresBetween(decodePath((await reread(rider, ride)).polyline).at(-1), place) < 1,
    finish: async (body) => (await driver.act(ride, "complete", body)).final
  };
}

test("the route and ETA lead to the pickup, and a fix's age counts from the fix", async () => {
  const { driver, poll, leadsTo } = await follow("arriving");
  expect(await leadsTo(mgRoad)).toBe(true);
  expect((await poll()).etaSeconds).toBe(150);
  await driver.drive([kmSouth(1), kmSouth(0.4)], 1);
  await backend.advance(31 * SECOND);
  expect(await poll()).toMatchObject({ etaSeconds: 60, routeVersion: 1, location: { ageSeconds: 31 } });
});

test("the position follows every fix, and the ETA follows within 15 s", async () => {
  const { driver, poll } = await follow("arriving");
  await backend.advance(5 * SECOND);
  await driver.report(kmSouth(0.9));
  await backend.settle();
  expect(await poll()).toMatchObject({ location: kmSouth(0.9), etaSeconds: 150 });
  await backend.advance(10 * SECOND);
  expect((await poll()).etaSeconds).toBe(135);
});

test("a trip's poll is under 1 kB and has the fare so far, and only a detour routes again", async () => {
  const { driver, poll, leadsTo } = await follow("started");
  await driver.drive([mgRoad, kmSouth(5)], 10);
  const halfway = await poll();
  expect(halfway).toMatchObject({ etaSeconds: 750, routeVersion: 1, soFar: { seconds: 600, total: 130_00 } });
  expect(JSON.stringify(halfway).length).toBeLessThan(1000);

  await driver.drive([kmSouth(5), movedBy(kmSouth(5), { east: 800 })], 2);
  expect((await poll()).routeVersion).toBe(2);
  expect(await leadsTo(kmSouth(10))).toBe(true);
});

test("a rental leads from stop to stop, and then goes on without a route", async () => {
  const stops = [kmSouth(2), kmSouth(5)];
  const { driver, poll, leadsTo } = await follow("started", { bookingType: "rental", stops });
  expect(await leadsTo(stops[0])).toBe(true);
  await driver.drive([mgRoad, stops[0]], 5);
  expect(await leadsTo(stops[1])).toBe(true);
  await driver.drive(stops, 8);
  expect(await poll()).toMatchObject({ placesReached: 2, etaSeconds: null });
});

test("a late or future fix does not move the car, and none is shown after the trip", async () => {
  const { driver, poll, finish } = await follow("started");
  const points = [before(backend.clock.now(), MINUTE), after(backend.clock.now(), HOUR)].map((at) => ({
    ...kmSouth(3),
    at
  }));
  expect(await driver.post("/driver/locations", { points })).toEqual({ kept: 1, inFuture: 1 });
  expect((await poll()).location).toMatchObject(mgRoad);
  await expect(driver.post("/driver/locations", { points: times(501, () => points[0]) })).rejects.toThrow(
    /500 fixes/
  );
  await finish();
  expect((await poll()).location).toBeNull();
});

test("completion carries the last fixes", async () => {
  const { finish } = await follow("started");
  const points = times(101, (step) => ({
    ...kmSouth(step * 0.12),
    at: after(backend.clock.now(), step * 18 * SECOND)
  }));
  await backend.advance(30 * MINUTE);
  expect(await finish({ points })).toMatchObject({
    metres: about(12_000),
    seconds: 1800,
    distanceSource: "gps"
  });
});

test.each([
  [10, 4000],
  [50, 10_000]
])("with no trace, %i minutes of a 25-minute trip bill %i m", async (minutes, metres) => {
  const { finish } = await follow("started");
  await backend.advance(minutes * MINUTE);
  expect(await finish()).toMatchObject({ metres, distanceSource: "estimate" });
});

test("when GPS dies halfway, the rest is billed from the estimate", async () => {
  const { driver, finish } = await follow("started");
  await driver.drive([mgRoad, kmSouth(4)], 10);
  await backend.advance(30 * MINUTE);
  expect(await finish()).toMatchObject({ metres: 10_000, distanceSource: "partial" });
});

test("a three-day round trip bills the km driven and none of its nights", async () => {
  const town = kmSouth(140);
  const { driver, ride, leadsTo, finish } = await follow("started", {
    bookingType: "outstation",
    tripWay: "roundTrip",
    destination: town,
    returnAt: after(backend.clock.now(), 3 * DAY)
  });
  await driver.drive([mgRoad, town], 180);
  expect(await leadsTo(mgRoad)).toBe(true);
  await backend.advance(3 * DAY);
  await driver.drive([town, mgRoad], 180);
  expect((await finish()).lines).toEqual(ride.estimate.lines);
});

test("a hired driver comes without a vehicle and is billed for the time taken", async () => {
  const plan = { kind: "driverHire", hours: 4, scheduledAt: after(backend.clock.now(), HOUR) };
  const { driver, ride } = await follow("started", plan);
  expect(ride).toMatchObject({ estimateFare: 580_00, vehicle: null });
  await driver.drive([mgRoad, kmSouth(10)], 150);
  expect((await driver.act(ride, "complete")).finalFare).toBe(400_00);
});

test("stops passed during a loss of signal count as reached when their fixes arrive", async () => {
  const stops = [kmSouth(2), kmSouth(4), kmSouth(9)];
  const { driver, poll } = await follow("started", { bookingType: "rental", stops });
  await driver.drive([mgRoad, kmSouth(6)], 15);
  expect((await poll()).placesReached).toBe(2);
});

test("a trace longer than one database page is billed in full", async () => {
  const { driver, finish } = await follow("started");
  await driver.drive([mgRoad, kmSouth(30)], 90);
  expect(await finish()).toMatchObject({ metres: about(30_000), distanceSource: "gps" });
});
