import { after, DAY, MINUTE } from "@payana/common/durations.js";
import { withDriverStatuses } from "@payana/common/rides.js";
import { expect, test } from "vitest";
import { sql } from "../../backend/db/sql.mjs";
import { findRide } from "../../backend/features/rides/queries.mjs";
import { fireDueTimers } from "../../backend/features/rides/timers.mjs";
import { transitions } from "../../backend/features/rides/transitions.mjs";
import { useBackend } from "../support/backend.mjs";
import { times } from "../support/caller.mjs";
import { newDriver } from "../support/drivers.mjs";
import { bookRide, mgRoad } from "../support/rides.mjs";
import { createRandom } from "./support/random.mjs";
import { createRider, createStaff } from "./support/sessions.mjs";

const RIDE_COUNT = Number(process.env.RIDES ?? 12);
const ROUNDS_PER_RIDE = 8;
const ACTIONS_PER_ROUND = 5;

const backend = useBackend({ settings: { REQUESTS_PER_MINUTE: "100000" } });
const random = createRandom();
const pickRandom = (items) => items[Math.floor(random() * items.length)];

const postAsRider =
  (path, body) =>
  ({ rider, ride }) =>
    rider.post(`/bookings/${ride.id}/${path}`, body);
const postAsDriver =
  (path, body) =>
  ({ driver, ride }) =>
    driver.act(ride, path, { otp: ride.otp ?? "0000", ...body });
const postAsStaff =
  (path, body) =>
  ({ staff, driver, ride }) =>
    staff.post(`/staff/rides/${ride.id}/${path}`, { driverId: driver.id, ...body });

async function fireNextTimer({ ride }) {
  await backend.clock.advance(backend.db, Math.max(ride.timerAt - backend.clock.now(), 0));
  await fireDueTimers(backend.services);
}

/** `weight` is the relative frequency. If `run` succeeds, the ride's history must contain `transition`. */
const actions = [
  { weight: 14, transition: "accept", run: postAsDriver("accept") },
  { weight: 5, run: postAsDriver("depart") },
  { weight: 5, transition: "arrive", run: postAsDriver("arrive") },
  { weight: 20, transition: "start", run: postAsDriver("start") },
  { weight: 6, transition: "complete", run: postAsDriver("complete") },
  { weight: 2, transition: "release", run: postAsDriver("cancel") },
  { weight: 2, transition: "confirmPayment", run: postAsDriver("payment", { method: "cash" }) },
  { weight: 1, run: ({ driver }) => driver.update({ name: pickRandom(["Ravi K", "Ravi Kumar"]) }) },
  { weight: 1, transition: "cancel", run: postAsRider("cancel") },
  { weight: 1, transition: "start", run: postAsRider("ended") },
  { weight: 1, transition: "complete", run: postAsRider("payment", { method: "qr" }) },
  { weight: 1, transition: "rate", run: postAsRider("rating", { stars: 4 }) },
  { weight: 5, transition: "accept", run: postAsStaff("assign") },
  { weight: 2, transition: "release", run: postAsStaff("replace-driver") },
  { weight: 1, transition: "cancel", run: postAsStaff("cancel") },
  { weight: 2, transition: "complete", run: postAsStaff("end") },
  { weight: 1, transition: "lowerFare", run: postAsStaff("lower-fare", { total: 10_00 }) },
  { weight: 3, run: fireNextTimer }
].flatMap((action) => times(action.weight, () => action));

/** Records each committed change with a trigger, independently of the code under test. */
async function installHistoryTrigger({ db }) {
  await db.row(sql`
    create table ride_history (id serial, ride_id uuid, action text, old_status text, new_status text, version int)`);
  await db.row(sql`
    create function record_change() returns trigger language plpgsql as $$ begin
      insert into ride_history values (default, new.id, new.timeline -> -1 ->> 'action', old.status, new.status, new.version);
      return null;
    end $$`);
  await db.row(sql`
    create trigger record_change after update of status, version, driver_id on rides
    for each row execute function record_change()`);
}

const readHistory = (ride) =>
  backend.db.rows(sql`select * from ride_history where ride_id = ${ride.id} order by id`);

/** Returns the transition that the action acknowledged, or undefined if it was refused. */
async function runAction({ run, transition }, context) {
  try {
    await run(context);
    return transition;
  } catch (error) {
    if (![403, 404, 409, 422].includes(error.status)) throw error;
  }
}

function expectLegalHistory(history) {
  for (const [index, { action, oldStatus, newStatus, version }] of history.entries()) {
    const { from, to = oldStatus } = transitions[action];
    expect(from, action).toContain(oldStatus);
    expect(newStatus, action).toBe(to);
    expect(version, "a repeated version is a lost update").toBe(index + 2);
  }
}

function expectConsistentRow({ status, driverId, otp, finalFare, paidAt }) {
  expect(otp !== null, `otp when ${status}`).toBe(withDriverStatuses.includes(status));
  expect(finalFare !== null, `finalFare when ${status}`).toBe(status === "completed");
  if (status !== "completed") expect(paidAt).toBeNull();
  if (status !== "cancelled") expect(driverId === null).toBe(["searching", "noDriver"].includes(status));
}

/** Runs rounds of concurrent random actions on a new ride, and checks it after each. */
async function runRandomRide() {
  const [rider, staff] = [await createRider(backend), await createStaff(backend, "support")];
  const drivers = await Promise.all(times(2, () => newDriver(backend, { at: mgRoad })));
  const scheduledAt = pickRandom([undefined, undefined, after(backend.clock.now(), 70 * MINUTE)]);
  let ride = await findRide(backend.db, (await bookRide(rider, { scheduledAt })).id);

  for (let round = 0; round < ROUNDS_PER_RIDE; round++) {
    const assignedDriver = drivers.find(({ id }) => id === ride.driverId);
    const results = await Promise.all(
      times(ACTIONS_PER_ROUND, () => {
        const anyDriver = pickRandom(drivers);
        const driver = pickRandom([anyDriver, assignedDriver ?? anyDriver]);
        return runAction(pickRandom(actions), { rider, staff, driver, ride });
      })
    );
    ride = await findRide(backend.db, ride.id);
    const history = await readHistory(ride);
    expectLegalHistory(history);
    expectConsistentRow(ride);
    expect(history.map(({ action }) => action)).toEqual(expect.arrayContaining(results.filter(Boolean)));
  }
}

test(
  `concurrent rider, driver, staff and timer actions on ${RIDE_COUNT} rides follow the transition table`,
  { timeout: RIDE_COUNT * 15_000 },
  async ({ annotate }) => {
    await installHistoryTrigger(backend);
    for (let index = 0; index < RIDE_COUNT; index++) await runRandomRide();
    const counts = await backend.db.rows(
      sql`select action, count(*) from ride_history group by 1 order by 1`
    );
    expect(counts.map(({ action }) => action)).toEqual(
      expect.arrayContaining(["accept", "start", "complete"])
    );
    await annotate(counts.map(({ action, count }) => `${action} ${count}`).join(", "));
  }
);

test("every ride left open is then ended by a timer or listed for staff", async () => {
  // The first timer releases the driver, and the second ends the search.
  await backend.advance(DAY);
  await backend.advance(DAY);
  const staff = await createStaff(backend, "support");
  const listedIds = [];
  let query = {};
  while (query) {
    const { rides, next } = await staff.get("/staff/rides/stuck", query);
    listedIds.push(...rides.map(({ id }) => id));
    query = next && { cursor: next };
  }
  const openRides = await backend.db.rows(
    sql`select id from rides where status not in ('completed', 'cancelled', 'noDriver')`
  );
  expect(listedIds).toEqual(expect.arrayContaining(openRides.map(({ id }) => id)));
});
