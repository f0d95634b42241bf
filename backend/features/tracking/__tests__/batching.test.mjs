import { randomUUID } from "node:crypto";
import { before, MINUTE, SECOND } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { kmSouth, takeRide } from "../../../../test/support/rides.mjs";
import { createRiderAuthenticator } from "../../accounts/sessions.mjs";
import { findFixesSince } from "../../rideWatch/queries.mjs";
import { recordFixes } from "../fixes.mjs";
import { findLiveRides } from "../queries.mjs";

const backend = useBackend();

const startTrip = async () => takeRide(backend, await newRider(backend), { until: "started" });

const buildReport = ({ driver }, km, ageSeconds) => ({
  driverId: driver.id,
  points: [{ ...kmSouth(km), at: before(backend.clock.now(), ageSeconds * SECOND) }]
});

test("each token in a batch authenticates only its own rider", async () => {
  const [first, second] = [await newRider(backend), await newRider(backend)];
  const tokens = [second.token, "unknown", first.token, second.token];
  const sessions = await Promise.all(tokens.map(createRiderAuthenticator(backend.services)));
  expect(sessions).toMatchObject([
    { id: second.user.id },
    null,
    { id: first.user.id },
    { id: second.user.id }
  ]);
});

test("a batch moves each driver to that driver's newest fix", async () => {
  const [first, second] = [await startTrip(), await startTrip()];
  await backend.advance(MINUTE);
  await recordFixes(backend, [buildReport(first, 2, 0), buildReport(second, 3, 0), buildReport(first, 1, 5)]);
  const rides = await findLiveRides(backend.db, [second.ride.id, randomUUID(), first.ride.id]);
  expect(rides).toMatchObject([kmSouth(3), null, kmSouth(2)]);
});

test("a report repeated within a batch is stored once", async () => {
  const trip = await startTrip();
  await backend.advance(MINUTE);
  await recordFixes(backend, [buildReport(trip, 1, 5), buildReport(trip, 1, 5), buildReport(trip, 2, 0)]);
  expect(await findFixesSince(backend.db, trip.ride.id, trip.ride.startedAt)).toMatchObject([
    kmSouth(1),
    kmSouth(2)
  ]);
});
