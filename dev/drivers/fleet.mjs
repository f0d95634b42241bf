import { before, HOUR, SECOND } from "@payana/common/durations.js";
import pLimit from "p-limit";
import { sql } from "../../backend/db/sql.mjs";
import { isOpen } from "../../backend/features/rides/queries.mjs";
import { tellRider } from "../../backend/realtime.mjs";
import { newDriverId, SIMULATED_ID } from "./roster.mjs";
import { createSimulatedDriver } from "./simulatedDriver.mjs";

const LEFT_TO_A_PERSON = ["start", "complete", "payment"];

/** Gives every ride that is searching a driver of its own, near its pickup. */
export function createFleet(services, addresses) {
  const { clock, db, log } = services;
  const inTurn = pLimit(1);
  let jobs = new Map();

  async function driverFor(ride) {
    const known = jobs.get(ride.id)?.driver;
    if (known && (ride.driverId ?? known.id) === known.id && !ride.excludedDrivers.includes(known.id))
      return known;
    return createSimulatedDriver(services, { id: ride.driverId ?? newDriverId(), ride, ...addresses });
  }

  async function lookAround() {
    const rides = await db.rows(sql`
      select * from rides
      where (${isOpen} or ended_at > ${before(clock.now(), HOUR)} and paid_at is null)
        and (status = 'searching' and ${fleet.onDuty} or starts_with(driver_id::text, ${SIMULATED_ID}))
      order by created_at desc`);
    const found = new Map();
    for (const ride of rides) {
      const driver = await driverFor(ride);
      const step = await driver
        .nextStep(ride)
        .catch((err) => log.warn({ err }, "a simulated driver is stuck"));
      found.set(ride.id, { ride, driver, step });
    }
    jobs = found;
  }

  async function takeDueSteps() {
    await lookAround();
    const due = [...jobs.values()].filter(
      ({ driver, step }) =>
        step?.at <= clock.now() && !(driver.takenOver && LEFT_TO_A_PERSON.includes(step.name))
    );
    // The rider may have cancelled since we looked.
    for (const { step } of due)
      await step.take().catch((err) => log.info({ err }, "a simulated step was refused"));
    if (due.length) await lookAround();
  }

  /** Moves the clock from step to step, until the step named `upTo` is next or the trip is over. */
  async function skip(rideId, upTo) {
    await lookAround();
    for (let tries = 0; tries < 20; tries++) {
      const { ride, driver, step } = jobs.get(rideId) ?? {};
      if (!step || ride.endedAt || step.name === upTo) return;
      driver.takenOver &&= upTo === "start";
      await clock.advance(db, Math.max(SECOND, step.at - clock.now()));
      await takeDueSteps();
      await tellRider(db, ride.userId, "service");
    }
  }

  const fleet = {
    onDuty: true,
    jobs: () => [...jobs.values()],
    driverOn: (rideId) => jobs.get(rideId)?.driver,
    work: () => inTurn(takeDueSteps),
    skip: (rideId, upTo) => inTurn(() => skip(rideId, upTo))
  };
  return fleet;
}
