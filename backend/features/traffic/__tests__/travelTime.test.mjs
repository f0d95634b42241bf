import fc from "fast-check";
import { expect, it } from "vitest";
import { FREE_SPEEDS, roadWithSpeed } from "../roads.mjs";
import { hourOfWeek, STARTING_SLOWDOWNS, withLearned } from "../slowdowns.mjs";
import { travelSeconds } from "../travelTime.mjs";

const roads = Object.entries(FREE_SPEEDS).flatMap(([area, speeds]) =>
  Object.entries(speeds).map(([roadClass, speed]) => ({ area, roadClass, speed }))
);

function secondsFor(stretches, hour) {
  const metres = stretches.reduce((sum, stretch) => sum + stretch.metres, 0);
  return travelSeconds({ stretches, metres }, hour, STARTING_SLOWDOWNS);
}

it("knows each road by its speed", () =>
  expect(roads.map(({ speed }) => roadWithSpeed(speed))).toEqual(roads));

it("counts hours from Monday on the service's clock", () => {
  expect(hourOfWeek("2027-01-10T18:30Z", 330)).toBe(0);
  expect(hourOfWeek("2027-01-09T23:00Z", 330)).toBe(6 * 24 + 4.5);
});

it("drives 66 km more of highway in an hour, at any hour", () =>
  fc.assert(
    fc.property(fc.nat(167), (hour) => {
      const lane = { area: "city", roadClass: "lane", metres: 10_000 };
      const trip = (metres) =>
        secondsFor([lane, { area: "country", roadClass: "trunk", metres }, lane], hour);
      expect(trip(76_000) - trip(10_000)).toBe(3600);
    })
  ));

it("never arrives earlier for leaving later", () => {
  const stretch = fc
    .tuple(fc.constantFrom(...roads), fc.nat(30_000))
    .map(([road, metres]) => ({ ...road, metres }));
  fc.assert(
    fc.property(fc.array(stretch), fc.nat(168 * 12), (stretches, slot) => {
      const arrival = (at) => at * 300 + secondsFor(stretches, at / 12);
      expect(arrival(slot + 1)).toBeGreaterThan(arrival(slot));
    })
  );
});

it("weighs what trips show by their number", () => {
  const learned = (trips) => withLearned([{ hour: 3, slowdown: 2, trips }])[3];
  expect([1, 10, 990].map(learned)).toEqual([1, 1.5, 1.99]);
});
