import fc from "fast-check";
import { expect, test } from "vitest";
import { priceFare } from "../pricing.mjs";

const mini = { baseFare: 50_00, perKm: 12_00, perMin: 2_00, minFare: 80_00 };
const rupees = ({ lines, total }) => ({
  ...Object.fromEntries(lines.map(({ code, amount }) => [code, amount / 100])),
  total: total / 100
});

test.each([
  [10_000, 1500, { base: 50, distance: 120, time: 50, minimumTopUp: 0, total: 220 }],
  [10_349, 1530, { base: 50, distance: 124, time: 51, total: 225 }],
  [1000, 180, { minimumTopUp: 12, total: 80 }],
  [10_375, 1515, { distance: 125, time: 51 }],
  [10_374, 1514, { distance: 124, time: 50 }]
])("a Mini for %i m and %i s", (metres, seconds, expected) => {
  expect(rupees(priceFare(mini, { metres, seconds }))).toMatchObject(expected);
});

test.each([
  [{ flat: 100_00 }, 1000, { discount: -80, total: 0 }],
  [{ percent: 25 }, 10_000, { discount: -43, total: 127 }],
  [{ percent: 50, cap: 60_00 }, 10_000, { discount: -60, total: 110 }]
])("the promo %o applies after the minimum", (promo, metres, expected) => {
  expect(rupees(priceFare({ ...mini, promo }, { metres, seconds: 0 }))).toMatchObject(expected);
});

test("a rental is its package and extra km, with no overtime", () => {
  const rates = { perKm: 14_00, package: { price: 1800_00, km: 80, hours: 8 } };
  expect(rupees(priceFare(rates, { metres: 103_000, seconds: 11 * 3600 }))).toEqual({
    package: 1800,
    extraDistance: 322,
    discount: 0,
    total: 2122
  });
});

test("under any rates, lines are whole rupees that add up, and the final fare has the estimate's lines", () => {
  const paise = fc.nat(5000_00);
  const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
  const rates = fc.record({
    baseFare: paise,
    perKm: fc.nat(100_00),
    perMin: fc.nat(10_00),
    minFare: paise,
    package: maybe(fc.record({ price: paise, km: fc.constantFrom(40, 80, 120) })),
    promo: maybe(
      fc.oneof(
        fc.record({ flat: paise.map((amount) => amount + 1) }),
        fc.record({ percent: fc.integer({ min: 1, max: 100 }), cap: maybe(paise) })
      )
    )
  });
  const usage = fc.record({ metres: fc.nat(3_000_000), seconds: fc.nat(30 * 86_400) });

  fc.assert(
    fc.property(rates, usage, usage, (frozen, expected, actual) => {
      const [estimate, final] = [priceFare(frozen, expected), priceFare(frozen, actual)];
      expect(final.lines.map(({ code }) => code)).toEqual(estimate.lines.map(({ code }) => code));
      for (const { lines, total } of [estimate, final]) {
        expect(lines.reduce((sum, { amount }) => sum + amount, 0)).toBe(total);
        expect(lines.every(({ amount }) => Number.isInteger(amount / 100))).toBe(true);
        expect(total).toBeGreaterThanOrEqual(0);
      }
    })
  );
});
