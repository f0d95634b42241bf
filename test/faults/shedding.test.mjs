import { formatPoint } from "@payana/common/geo.js";
import { beforeAll, expect, test } from "vitest";
import { sql } from "../../backend/db/sql.mjs";
import { openRouter } from "../../backend/features/routing/router.mjs";
import { times } from "../support/caller.mjs";
import { kmSouth, mgRoad, takeRide } from "../support/rides.mjs";
import { raiseSos } from "../support/safety.mjs";
import { searches } from "../support/travel.mjs";
import { useTravelBackend } from "../support/travelBackend.mjs";
import { createRider } from "./support/sessions.mjs";
import { shortTrip } from "./support/traffic.mjs";

const SERVED = { status: 200, retryAfter: null };
const SHED = { status: 503, retryAfter: "2", code: "busy" };

const { backend, partners } = useTravelBackend({
  demoMap: true,
  openRouter,
  settings: { TRAVEL_DEADLINE_MS: "30000" }
});
let rider, driver, ride;

beforeAll(async () => {
  rider = await createRider(backend);
  ({ driver, ride } = await takeRide(backend, rider, { plan: shortTrip, until: "started" }));
});

async function fetchOutcome(path, { token = rider.token, body } = {}) {
  const response = await fetch(`${backend.url}/api${path}`, {
    method: body ? "POST" : "GET",
    headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
    body: JSON.stringify(body)
  });
  const { error } = await response.json();
  return { status: response.status, retryAfter: response.headers.get("retry-after"), code: error?.code };
}

async function expectLiveTripWorks() {
  await driver.report(kmSouth(0.01));
  expect(await rider.get(`/bookings/${ride.id}/location`)).toMatchObject({ status: "started" });
  expect(await raiseSos(rider)).toMatchObject({ type: "emergency" });
}

async function expectServedOrShed(requests) {
  const outcomes = await Promise.all(requests);
  expect(outcomes).toContainEqual(SERVED);
  expect(outcomes).toContainEqual(SHED);
  for (const outcome of outcomes) expect([SERVED, SHED]).toContainEqual(outcome);
}

/** Searches and estimates read `maps`, so locking it builds a backlog on a machine of any speed. */
const withMapLocked = (work) =>
  backend.db.transaction(async (tx) => {
    await tx.row(sql`lock table maps`);
    return work();
  });

test("excess place searches are shed while SOS and a live trip work", async () => {
  const requests = await withMapLocked(async () => {
    const pending = times(230, () => fetchOutcome("/places?q=mg road"));
    expect(await Promise.race(pending)).toEqual(SHED);
    await expectLiveTripWorks();
    return pending;
  });
  await expectServedOrShed(requests);
});

test("excess estimates are shed while SOS and a live trip work", async () => {
  const fetchEstimate = (index) =>
    fetchOutcome(
      `/estimate?pickup=${formatPoint(mgRoad)}&destination=${formatPoint(kmSouth(1 + index / 500))}`
    );
  const requests = await withMapLocked(async () => {
    const pending = times(230, fetchEstimate);
    await expectLiveTripWorks();
    return pending;
  });
  await expectLiveTripWorks();
  await expectServedOrShed(requests);
});

test("excess travel searches are shed while SOS and a live trip work", async () => {
  const riders = [await createRider(backend), await createRider(backend)];
  const requests = times(100, (index) =>
    fetchOutcome("/travel/search", { token: riders[index % 2].token, body: searches.train })
  );
  // The partner responds only after the first search has been shed.
  partners.intercept({ search: () => Promise.race(requests).then(() => ({ results: [] })) });
  await expectLiveTripWorks();
  await expectServedOrShed(requests);
});
