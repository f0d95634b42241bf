import { after, before, DAY, HOUR, MINUTE, SECOND } from "@payana/common/durations.js";
import { beforeEach, expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race, times } from "../../../../test/support/caller.mjs";
import { newDriver } from "../../../../test/support/drivers.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { bookRide, kmSouth, mgRoad } from "../../../../test/support/rides.mjs";

const backend = useBackend();
const book = async (plan) => bookRide(await newRider(backend), plan);
const driverAt = (km, fields) => newDriver(backend, { at: kmSouth(km), ...fields });
const fromNow = (ms) => after(backend.clock.now(), ms);

// Earlier drivers go off duty and lose their rides, which then search in vain.
beforeEach(async () => {
  await backend.advance(2 * DAY);
  await backend.advance(HOUR);
});

test("an offer goes to the nearest drivers first, and widens", async () => {
  const drivers = await Promise.all([2, 2.3, 5, 11].map((km) => driverAt(km)));
  await driverAt(0, { vehicleClass: "suv" });
  await book();
  const offered = () => Promise.all(drivers.map(async (driver) => (await driver.offers()).length));
  expect(await offered()).toEqual([1, 1, 0, 0]);
  await backend.advance(30 * SECOND);
  expect(await offered()).toEqual([1, 1, 1, 0]);
});

test("a distant driver gets the offer once the nearby one is no longer eligible", async () => {
  const [nearby, distant] = [await driverAt(0.2), await driverAt(5)];
  await book();
  await backend.settle();
  expect(await distant.offers()).toHaveLength(0);
  await nearby.update({ suspended: true });
  await backend.settle();
  expect(await distant.offers()).toHaveLength(1);
});

test("only an eligible driver on duty is offered a ride or can accept it", async () => {
  const offDuty = await driverAt(0);
  await backend.advance(3 * MINUTE);
  const ride = await book();
  const unfit = [
    { vehicleClass: "auto" },
    { vehicle: null },
    { suspended: true },
    { faceVerifiedAt: null },
    { faceVerifiedAt: before(backend.clock.now(), DAY + SECOND) }
  ];
  for (const driver of [offDuty, ...(await Promise.all(unfit.map((fields) => driverAt(0, fields))))]) {
    expect(await driver.offers()).toEqual([]);
    await expect(driver.act(ride, "accept")).rejects.toMatchObject({ status: 403 });
  }
  expect(await (await driverAt(6)).offers()).toEqual([ride.id]);
});

test("a hired driver needs the transmission and three years", async () => {
  const ride = await book({ kind: "driverHire", transmission: "automatic", scheduledAt: fromNow(DAY) });
  const offersTo = async (fields) => (await driverAt(1, { vehicle: null, ...fields })).offers();
  expect(await offersTo({ transmissions: ["manual"] })).toEqual([]);
  expect(await offersTo({ experienceYears: 2 })).toEqual([]);
  expect(await offersTo({ experienceYears: 3 })).toEqual([ride.id]);
});

test("of drivers accepting at once one wins, and one driver wins only one of several rides", async () => {
  const drivers = await Promise.all(times(6, () => driverAt(0)));
  const ride = await book();
  const contest = await race(drivers.map((driver) => driver.act(ride, "accept")));
  expect(contest.lost.map(({ code }) => code)).toEqual(times(5, () => "offerGone"));

  const greedy = await driverAt(0);
  const rides = [await book(), await book(), await book()];
  expect((await race(rides.map((one) => greedy.act(one, "accept")))).won).toHaveLength(1);
});

test("a driver with a scheduled ride is offered only what does not clash with it", async () => {
  const driver = await driverAt(0);
  await driver.act(await book({ scheduledAt: fromNow(3 * HOUR) }), "accept");
  await book({ scheduledAt: fromNow(3 * HOUR + 20 * MINUTE) });
  await book({ bookingType: "rental" });
  const free = [await book(), await book({ scheduledAt: fromNow(6 * HOUR) })];
  await driver.report(mgRoad);
  expect(await driver.offers()).toEqual(free.map(({ id }) => id));
});
