import { after, DAY, HOUR, SECOND } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { openRouter } from "../../../backend/features/routing/router.mjs";
import { useBackend } from "../../../test/support/backend.mjs";
import { newRider } from "../../../test/support/riders.mjs";
import { bookRide, kmSouth, reread } from "../../../test/support/rides.mjs";
import { createFleet } from "../fleet.mjs";

const backend = useBackend({ demoMap: true, openRouter });
const fromNow = (ms) => after(backend.clock.now(), ms);
const mysuru = { lat: 12.3052, lng: 76.6552 };

async function book(plan) {
  const rider = await newRider(backend);
  const booked = await bookRide(rider, { destination: kmSouth(5), ...plan });
  const fleet = createFleet(backend.services, { apiUrl: `${backend.url}/api`, photosUrl: backend.url });
  return { fleet, id: booked.id, read: () => reread(rider, booked) };
}

test.each([
  ["a city trip", () => ({})],
  ["a scheduled Auto", () => ({ vehicleClass: "auto", scheduledAt: fromNow(2 * DAY) })],
  ["a rental", () => ({ bookingType: "rental" })],
  [
    "a round trip",
    () => ({ bookingType: "outstation", tripWay: "roundTrip", destination: mysuru, returnAt: fromNow(DAY) })
  ],
  ["a hire", () => ({ kind: "driverHire", hours: 3, scheduledAt: fromNow(HOUR) })]
])("skipping %s to its end bills within 3% of the estimate", async (_, plan) => {
  const { fleet, id, read } = await book(plan());
  await fleet.skip(id);
  const { final, finalFare, estimateFare } = await read();
  expect(final.distanceSource).toBe("gps");
  expect(Math.abs(finalFare / estimateFare - 1)).toBeLessThan(0.03);
});

test("a driver arrives within a minute, waits for the OTP when taken over, and is replaced on cancelling", async () => {
  const { fleet, id, read } = await book();
  async function pass(seconds) {
    for (let passed = 0; passed < seconds; passed += 5) await backend.advance(5 * SECOND).then(fleet.work);
    return read();
  }

  const { driverId } = await pass(5);
  fleet.driverOn(id).takenOver = true;
  expect((await pass(50)).arrivedAt).not.toBeNull();
  expect((await pass(30)).status).toBe("arriving");
  await fleet.driverOn(id).act("cancel");
  expect([null, driverId]).not.toContain((await pass(10)).driverId);
});
