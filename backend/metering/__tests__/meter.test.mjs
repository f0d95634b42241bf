import { SECOND } from "@payana/common/durations.js";
import { encodePath, metresBetween, movedBy } from "@payana/common/geo.js";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { seededRandom, withGaps, withJitter, withSpikes } from "../../../test/support/traces.mjs";
import { emptyMeter, feedMeter, meteredMetres, meterTrace } from "../meter.mjs";

const START = { lat: 12.9756, lng: 77.6066 };
const NOON = Date.parse("2027-01-11T12:00:00+05:30");
const seeds = fc.integer({ min: 1, max: 1_000_000 }).map(seededRandom);

const trace = (seconds, every, offsetAt) =>
  Array.from({ length: seconds / every + 1 }, (_, index) => ({
    ...movedBy(START, offsetAt(index * every)),
    at: NOON + index * every * SECOND,
    accuracy: null
  }));
const tenKm = (every) => trace(1500, every, (second) => ({ north: (second / 1500) * 10_000 }));
const thrownEast = (fixes, from, count, east) =>
  fixes.map((fix, index) =>
    index >= from && index < from + count ? { ...fix, ...movedBy(fix, { east }) } : fix
  );
const billed = async (fixes, options) => (await meterTrace(fixes, options)).metres;

const routerThrough = (corner) => ({
  route: async ([from, to]) => ({
    metres: metresBetween(from, corner(from)) + metresBetween(corner(from), to),
    polyline: encodePath([from, corner(from), to])
  })
});

describe("a clean trace", () => {
  it.each([1, 5, 30, 60])("bills 10 km with a fix every %i s, whatever the map says", async (every) => {
    const router = routerThrough((from) => movedBy(from, { east: 100 }));
    expect(Math.abs((await billed(tenKm(every), { router })) - 10_000)).toBeLessThan(3);
  });

  it("bills both ways of a trip that turns back", async () => {
    const fixes = trace(1000, 5, (second) => ({ north: 5000 - Math.abs(second - 500) * 10 }));
    expect(await billed(fixes)).toBeGreaterThan(9850);
  });

  it("reads the same fix by fix, from a small JSON state", async () => {
    const fixes = withJitter(tenKm(5), 8, seededRandom(1));
    const stored = fixes.reduce(
      (json, fix) => JSON.stringify(feedMeter(JSON.parse(json), fix)),
      JSON.stringify(emptyMeter())
    );
    expect(meteredMetres(JSON.parse(stored))).toBe(await billed(fixes));
    expect(stored.length).toBeLessThan(1000);
  });
});

describe("a poor trace", () => {
  it("bills under 50 m for ten parked minutes with jitter and a 3 km jump", () =>
    fc.assert(
      fc.asyncProperty(
        seeds,
        fc.constantFrom(1, 2, 5, 10),
        fc.nat(),
        fc.integer({ min: 1, max: 6 }),
        async (random, every, where, lasting) => {
          const parked = withJitter(
            trace(600, every, () => ({})),
            10,
            random
          );
          expect(await billed(thrownEast(parked, where % parked.length, lasting, 3000))).toBeLessThan(50);
        }
      )
    ));

  it("bills nothing for drift during a wait in the middle of a trip", () =>
    fc.assert(
      fc.asyncProperty(seeds, fc.constantFrom(1, 5), async (random, every) => {
        const drive = (second) => ({ north: 10 * (Math.min(second, 300) + Math.max(0, second - 900)) });
        const fixes = trace(1200, every, drive);
        const wait = withJitter(fixes.splice(300 / every, 600 / every), 7, random);
        expect(Math.abs((await billed([...fixes, ...wait])) - 6000)).toBeLessThan(50);
      }),
      { numRuns: 30 }
    ));

  it("bills the same when fixes come late or twice", () =>
    fc.assert(
      fc.asyncProperty(seeds, async (random) => {
        const fixes = withJitter(tenKm(10), 10, random);
        const muddled = [...fixes, ...fixes.filter(() => random() < 0.3)].sort(() => random() - 0.5);
        expect(await meterTrace(muddled)).toEqual(await meterTrace(fixes));
      }),
      { numRuns: 20 }
    ));

  it("stays within 5% with a phone's noise, spikes and gaps", () =>
    fc.assert(
      fc.asyncProperty(seeds, fc.constantFrom(1, 5, 10), async (random, every) => {
        const fixes = withGaps(withSpikes(withJitter(tenKm(every), 15, random), random), random);
        expect(Math.abs((await billed(fixes)) - 10_000)).toBeLessThan(500);
      }),
      { numRuns: 40 }
    ));

  it.each([0, 1, 75, 149, 150])("leaves out a 600 m spike at fix %i", async (index) => {
    const { metres, path } = await meterTrace(thrownEast(tenKm(10), index, 1, 600));
    expect(Math.abs(metres - 10_000)).toBeLessThan(140);
    expect(path.filter(({ lng }) => lng !== START.lng)).toEqual([]);
  });

  it("bills the leap after a receiver froze", async () => {
    const fixes = tenKm(10).map((fix, index, all) =>
      index > 50 && index < 64 ? { ...all[50], at: fix.at } : fix
    );
    expect(await billed(fixes)).toBe(10_000);
  });

  it("finds nothing in fixes that are vague, broken or alone", async () => {
    const vague = tenKm(60).map((fix) => ({ ...fix, accuracy: 51 }));
    const fixes = [
      ...vague,
      null,
      { ...START, at: NaN },
      { lat: 91, lng: 0, at: NOON },
      { ...START, at: NOON }
    ];
    expect(await meterTrace(fixes)).toEqual({
      metres: 0,
      path: [],
      goodFixes: 0,
      firstAt: null,
      lastAt: null,
      longestGapSeconds: 0
    });
  });
});

describe("a gap round a corner", () => {
  const corner = movedBy(START, { north: 2000 });
  const fixes = trace(400, 5, (second) => ({
    north: Math.min(2000, second * 10),
    east: Math.max(0, second * 10 - 2000)
  })).filter((fix) => metresBetween(fix, corner) > 999);

  it("is billed along the road", async () => {
    const { metres, path } = await meterTrace(fixes, { router: routerThrough(() => corner) });
    expect(metres).toBe(4000);
    expect(Math.min(...path.map((point) => metresBetween(point, corner)))).toBeLessThan(1);
  });

  it("is billed along a winding road only if the trip's pace would have covered it", async () => {
    const router = routerThrough(() => movedBy(corner, { north: 750 }));
    const later = fixes.map((fix) => (fix.lng > START.lng ? { ...fix, at: fix.at + 400 * SECOND } : fix));
    expect(await billed(fixes, { router })).toBe(3414);
    expect(await billed(later, { router })).toBe(5000);
  });

  it.each([
    ["a long detour", routerThrough(() => movedBy(corner, { north: 3000 }))],
    ["no road", { route: () => Promise.reject(new Error("off the map")) }]
  ])("is billed straight when the map offers %s", async (_, router) => {
    expect(await billed(fixes, { router })).toBe(3414);
  });
});
