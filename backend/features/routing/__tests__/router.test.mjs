import { subscribe } from "node:diagnostics_channel";
import { once } from "node:events";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { MINUTE } from "@payana/common/durations.js";
import { decodePath, metresBetween, movedBy } from "@payana/common/geo.js";
import { expect, it, onTestFinished } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { times } from "../../../../test/support/caller.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { mgRoad, takeRide } from "../../../../test/support/rides.mjs";
import { sql } from "../../../db/sql.mjs";
import { activeMap } from "../../maps/activeMap.mjs";
import { insertMap } from "../../maps/queries.mjs";
import { findRide, insertRide } from "../../rides/queries.mjs";
import { openRouter } from "../router.mjs";
import { checkPlatform } from "../valhalla.mjs";

const backend = useBackend({ demoMap: true, openRouter });
const route = (points, options) => backend.services.router.route(points, options);

const children = [];
subscribe("child_process", (started) => children.push(started.process));

const koramangala = { lat: 12.9352, lng: 77.6245 };
const indiranagar = { lat: 12.9784, lng: 77.6408 };
const mysuru = { lat: 12.3052, lng: 76.6552 };
const NOT_SERVED = { status: 422, code: "areaNotServed" };

const minutesAt = async (to, time) =>
  (await route([mgRoad, to], { at: new Date(`2027-01-${time}+05:30`) })).seconds / 60;

function copyRide(ride, changes) {
  const copy = { ...ride, id: crypto.randomUUID(), stops: "[]", timeline: JSON.stringify(ride.timeline) };
  delete copy.startAt;
  return insertRide(backend.db, { ...copy, ...changes });
}

it("follows roads through every stop, and goes nowhere for a trip to its own pickup", async () => {
  const { metres, polyline } = await route([mgRoad, indiranagar, koramangala]);
  const points = decodePath(polyline);
  const drawn = points.slice(1).reduce((sum, point, index) => sum + metresBetween(points[index], point), 0);
  expect(metres).toBeGreaterThan(
    metresBetween(mgRoad, indiranagar) + metresBetween(indiranagar, koramangala)
  );
  expect(drawn / metres).toBeCloseTo(1, 1);
  expect(Math.min(...points.map((point) => metresBetween(point, indiranagar)))).toBeLessThan(200);
  expect(await route([mgRoad, mgRoad])).toMatchObject({ metres: 0, seconds: 0 });
});

it.each([
  ["Delhi", { lat: 28.61, lng: 77.21 }],
  ["fields far from any road", movedBy(mysuru, { north: -19_000 })],
  ["the other side of the earth", { lat: -13, lng: -102 }]
])("does not serve %s", (_, point) => expect(route([mgRoad, point])).rejects.toMatchObject(NOT_SERVED));

it("slows the city at rush hour, but not the highway", async () => {
  const rushOverNight = async (to) => (await minutesAt(to, "13T18:00")) / (await minutesAt(to, "13T02:00"));
  expect(await rushOverNight(koramangala)).toBeGreaterThan(1.7);
  expect(await rushOverNight(mysuru)).toBeLessThan(1.4);
  expect(await minutesAt(koramangala, "17T09:00")).toBeLessThan(
    0.8 * (await minutesAt(koramangala, "13T09:00"))
  );
});

it("sheds estimates past its capacity, and serves a live trip ahead of those that wait", async () => {
  const served = [];
  const ask = (name, north, live) =>
    route([movedBy(mgRoad, { north }), koramangala, indiranagar], { live }).then(() => served.push(name));
  const estimates = times(250, (index) => ask("estimate", index + 1));
  const outcomes = await Promise.allSettled([...estimates, ask("live", -1, true)]);

  const { reason } = outcomes.find(({ status }) => status === "rejected");
  expect(reason).toMatchObject({ status: 503, code: "busy" });
  expect(served.slice(0, -20)).toContain("live");
});

it("learns an hour's pace from completed trips, but not from rentals or a few long waits", async () => {
  const nextMonday = () => Promise.all(["18T12:00", "18T03:00"].map((time) => minutesAt(koramangala, time)));
  const [noon, night] = await nextMonday();
  const plan = { destination: koramangala };
  const { driver, ride } = await takeRide(backend, await newRider(backend), { plan, until: "started" });
  await driver.drive(decodePath((await route([mgRoad, koramangala])).polyline), 1.5 * noon);
  await driver.act(ride, "complete");

  const slow = await findRide(backend.db, ride.id);
  const final = { ...slow.final, seconds: Math.round(1.9 * slow.final.seconds) };
  await Promise.all([
    ...times(30, () => copyRide(slow)),
    ...times(8, () => copyRide(slow, { final })),
    ...times(50, () => copyRide(slow, { final, bookingType: "rental" }))
  ]);
  await Promise.all(times(2, () => backend.runJob("learnTraffic")));
  await backend.advance(MINUTE);

  const [learnedNoon, learnedNight] = await nextMonday();
  expect(learnedNoon / noon).toBeGreaterThan(1.15);
  expect(learnedNoon / noon).toBeLessThan(1.5);
  expect(learnedNight).toBe(night);
});

it("starts another engine when one dies", async () => {
  await route([koramangala, mgRoad]);
  children.at(-1).kill("SIGKILL");
  await once(children.at(-1), "exit");
  expect((await route([indiranagar, mgRoad])).metres).toBeGreaterThan(3000);
});

it("serves nowhere without a map, and takes up a new one without a restart", async () => {
  const map = await activeMap(backend.services);
  const before = await route([mgRoad, koramangala]);
  const oldEngine = children.at(-1);
  await backend.db.row(sql`delete from maps`);
  await expect(route([mgRoad, koramangala])).rejects.toMatchObject(NOT_SERVED);

  const folder = await mkdtemp(path.join(tmpdir(), "payana-map-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(map.folder, folder, { recursive: true });
  await insertMap(backend.db, { ...map, folder });
  expect(await route([mgRoad, koramangala])).toEqual(before);
  await expect.poll(() => oldEngine.exitCode, { timeout: 10_000 }).toBe(0);
});

it("names a platform that it cannot run on", () =>
  expect(() => checkPlatform({ platform: "win32", arch: "x64" })).toThrow(/win32\/x64.*WSL/));
