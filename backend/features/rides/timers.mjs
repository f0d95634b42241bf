// A ride's next timer is a column of its row, written with each change. So a timer cannot be lost,
// doubled or left over from an earlier state, and any process can fire it.
import { findDueRides, lockRide } from "./queries.mjs";
import { timersOf } from "./schedule.mjs";
import { moveRide, releaseDriver } from "./transitions.mjs";

const MOST_AT_ONCE = 500;

async function fireTimer(services, tx, id) {
  const ride = await lockRide(tx, id);
  // After an outage a notice may be overtaken by what it warned of.
  const { action } = timersOf(ride).findLast(({ at }) => at <= services.clock.now()) ?? {};
  if (action === "release") await releaseDriver(services, tx, ride, "system");
  else if (action) await moveRide(services, tx, ride, { action, by: "system" });
}

export async function fireDueTimers(services) {
  const { clock, db, log } = services;
  for (const { id } of await findDueRides(db, clock.now(), MOST_AT_ONCE)) {
    await db
      .transaction((tx) => fireTimer(services, tx, id))
      .catch((err) => log.error({ err }, "ride timer failed"));
  }
}
