import { median } from "d3-array";
import fc from "fast-check";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { addPromo, bookRide, kmSouth, mgRoad, takeRide } from "../../../../test/support/rides.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";
import { summarizeGaps } from "../totals.mjs";

const backend = useBackend({ frozenAt: "2027-01-11T21:00:00+05:30" });

test("the figures cover the service's day, and no discount hides a poor estimate", async () => {
  const [staff, rider] = [await newStaff(backend, "support"), await newRider(backend)];
  await addPromo(backend, { code: "FREE", percent: 100 });
  await takeRide(backend, rider, { plan: { promoCode: "FREE" } });
  await rider.post(`/bookings/${(await bookRide(rider)).id}/cancel`);

  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  await driver.drive([mgRoad, kmSouth(10)], 47);
  await driver.act(ride, "complete");
  await staff.post(`/staff/rides/${ride.id}/lower-fare`, { total: 220_00 });
  await takeRide(backend, rider, { until: "started" });

  expect(await staff.get("/staff/figures")).toMatchObject({
    rides: { booked: 4, completed: 2, cancelled: 1, noDriver: 0, underWay: 1, fares: 220_00 },
    estimates: { below: 0, close: 1, above: 1, medianGapPercent: 10 }
  });
  await backend.advanceTo("2027-01-12T00:00:00+05:30");
  expect(await staff.get("/staff/figures")).toMatchObject({
    rides: { booked: 0, completed: 0, underWay: 1, fares: 0 },
    estimates: { medianGapPercent: null }
  });
});

test("compaction leaves the figures unchanged", async () => {
  const [staff, rider] = [await newStaff(backend, "support"), await newRider(backend)];
  await takeRide(backend, rider);
  await takeRide(backend, rider);
  await rider.post(`/bookings/${(await bookRide(rider)).id}/cancel`);
  const expected = await staff.get("/staff/figures");
  await backend.runJob("compactRideTotals");
  expect(await staff.get("/staff/figures")).toEqual(expected);
});

test("the histogram's median equals the median of its rides", () => {
  const bucket = fc.record({ gapPercent: fc.integer({ min: -50, max: 50 }), rideCount: fc.nat(5) });
  fc.assert(
    fc.property(fc.array(bucket), (histogram) => {
      const gaps = histogram.flatMap(({ gapPercent, rideCount }) =>
        Array(rideCount).fill(Math.abs(gapPercent))
      );
      expect(summarizeGaps(histogram).medianGapPercent).toBe(median(gaps) ?? null);
    })
  );
});
