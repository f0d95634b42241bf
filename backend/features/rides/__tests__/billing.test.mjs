import { HOUR, SECOND } from "@payana/common/durations.js";
import { describe, expect, test } from "vitest";
import { times } from "../../../../test/support/caller.mjs";
import { kmSouth, mgRoad } from "../../../../test/support/rides.mjs";
import { meterTrace } from "../../../metering/meter.mjs";
import { billedUsage } from "../billing.mjs";

const KM_PER_HOUR = 50;
const roundTrip = {
  tripWay: "roundTrip",
  pickup: mgRoad,
  stops: [],
  destination: kmSouth(150),
  startedAt: new Date(0),
  estimate: { metres: 300_000 },
  drivingSeconds: 6 * 3600
};

const createFixes = ({ fromKm, toKm, startHour }) =>
  times(2 * Math.abs(toKm - fromKm) + 1, (index) => ({
    ...kmSouth(fromKm + (Math.sign(toKm - fromKm) * index) / 2),
    at: (startHour + index / 2 / KM_PER_HOUR) * HOUR
  }));
const createOutwardFixes = (km) => createFixes({ fromKm: 0, toKm: km, startHour: 0 });
const createReturnFixes = (km, endHour) =>
  createFixes({ fromKm: km, toKm: 0, startHour: endHour - km / KM_PER_HOUR });
const createPickupFixes = (hour) => times(3, (index) => ({ ...mgRoad, at: hour * HOUR + index * SECOND }));
const billRoundTrip = async (fixes, endHour) =>
  billedUsage(roundTrip, await meterTrace(fixes), new Date(endHour * HOUR));

describe("a round trip", () => {
  test.each([
    ["at the start", createPickupFixes(0)],
    ["at completion", createPickupFixes(71.99)],
    ["for the first and last km", [...createOutwardFixes(1), ...createReturnFixes(1, 72)]]
  ])("with GPS only %s bills the estimated distance", async (_, fixes) => {
    expect(await billRoundTrip(fixes, 72)).toMatchObject({ metres: 300_000, distanceSource: "partial" });
  });

  test("that parks short of its destination with GPS off bills the metered distance", async () => {
    const fixes = [...createOutwardFixes(120), ...createReturnFixes(120, 72)];
    expect(await billRoundTrip(fixes, 72)).toMatchObject({ metres: 240_000, distanceSource: "gps" });
  });

  test("that turns back early after a short gap bills the metered distance", async () => {
    const fixes = [...createOutwardFixes(25), ...createReturnFixes(25, 1.5)];
    expect(await billRoundTrip(fixes, 1.5)).toMatchObject({ metres: 50_000, distanceSource: "gps" });
  });
});
