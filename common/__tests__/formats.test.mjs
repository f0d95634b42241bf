import fc from "fast-check";
import { expect, test } from "vitest";
import { locateOnPath, movedBy } from "../geo.js";
import { agedFix } from "../liveRide.js";
import { formatMoney } from "../money.js";
import { firstName } from "../names.js";
import { createServiceTime } from "../time.js";

const time = createServiceTime({ utcOffsetMinutes: 330 });

test("money is grouped the Indian way, and loses no paisa", () => {
  expect([123456_00, 5, -80_00].map(formatMoney)).toEqual(["₹1,23,456", "₹0.05", "−₹80"]);
  fc.assert(
    fc.property(fc.nat(), (paise) => {
      expect(Math.round(Number(formatMoney(paise).replace(/[₹,]/g, "")) * 100)).toBe(paise);
    })
  );
});

test("times read as the service's wall clock, and convert back", () => {
  expect(time.dateTime("2027-01-09T23:00Z")).toBe("Sun 10 Jan, 04:30");
  fc.assert(
    fc.property(fc.date({ min: new Date(0), max: new Date("2100-01-01"), noInvalidDate: true }), (moment) => {
      expect(time.fromWallClock(time.wallClock(moment))).toEqual(moment);
    })
  );
});

test("a first name skips initials", () => {
  expect(["K. Ravi Kumar", "M S Dhoni", "आशा राव", "A"].map(firstName)).toEqual([
    "Ravi",
    "Dhoni",
    "आशा",
    "A"
  ]);
});

test("a fix turns stale 30 seconds after it was taken", () => {
  expect([10_000, 11_000].map((ms) => agedFix({ ageSeconds: 20 }, ms).stale)).toEqual([false, true]);
});

test("a point is placed on the nearest stretch of a path", () => {
  const at = (east, north) => movedBy({ lat: 12.97, lng: 77.59 }, { east, north });
  expect(locateOnPath([at(0, 0), at(1000, 0), at(1000, 0), at(1000, 1000)], at(1200, 500))).toEqual({
    offMetres: expect.closeTo(200, 0),
    passed: 2,
    shareLeft: expect.closeTo(0.25)
  });
});
