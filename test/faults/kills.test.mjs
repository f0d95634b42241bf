import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { sql } from "../../backend/db/sql.mjs";
import { lockUser } from "../../backend/features/accounts/queries.mjs";
import { newPhone, newRider } from "../support/riders.mjs";
import { quoteFor } from "../support/rides.mjs";
import { actsThen, bookOffer, faults } from "../support/travel.mjs";
import { useCluster, waitUntil } from "./support/cluster.mjs";
import { createRandom } from "./support/random.mjs";
import { findFlight, waitForMessage, shortTrip, createTraffic } from "./support/traffic.mjs";

const KILLS = Number(process.env.KILLS ?? 2);
// About one scenario of each concurrent rider, so that a kill can land on any step.
const MAX_REQUESTS_BEFORE_KILL = 70;

const cluster = useCluster([{}, {}]);

/** Each request logs one line. Counting them makes the kill point independent of the machine's speed. */
async function waitForRequests(count) {
  const targetLineCount = cluster.logLines.length + count;
  while (cluster.logLines.length < targetLineCount) await sleep(2);
}

test(
  `${KILLS} kills under traffic lose and double nothing`,
  { timeout: (KILLS + 1) * MINUTE },
  async ({ annotate }) => {
    const random = createRandom();
    const traffic = await createTraffic(cluster);
    for (let index = 0; index < KILLS; index++) {
      const server = cluster.servers[index % 2];
      let restart;
      await traffic.runDuring(async () => {
        await waitForRequests(random() * MAX_REQUESTS_BEFORE_KILL);
        await server.stop("SIGKILL");
        restart = server.start();
      });
      await restart;
    }
    const riderCount = await traffic.verify();

    // Delivery is at-least-once: a process killed just after a gateway accepts a message causes a resend.
    const messages = cluster.inbox.messages.map(({ to, text }) => to + text);
    await annotate(
      `${riderCount} riders, ${messages.length} messages, ${messages.length - new Set(messages).size} repeated`
    );
  }
);

test("another process finishes the booking and the SMS that a killed one had locked", async () => {
  const [firstServer, secondServer] = cluster.servers;
  await secondServer.stop();
  const rider = await newRider(cluster);
  const { quote } = await quoteFor(rider, shortTrip);
  const book = (server) =>
    server.as(rider.token).post("/bookings", { quote }, { "idempotency-key": "one tap" });
  const phone = newPhone();

  cluster.relays.sms.blackhole();
  await firstServer.as().post("/auth/code", { phone });
  await cluster.waitForLockedJob("sendSms");
  await cluster.db.transaction(async (tx) => {
    await lockUser(tx, rider.user.id);
    const firstAttempt = book(firstServer).catch((error) => error);
    await cluster.waitForBlockedQuery();
    await firstServer.stop("SIGKILL");
    expect(await firstAttempt).toMatchObject({ message: "fetch failed" });
  });
  cluster.relays.sms.restore();
  await secondServer.start();

  const { id } = await book(secondServer);
  expect(await book(secondServer)).toMatchObject({ id });
  expect(await cluster.db.rows(sql`select id from rides where user_id = ${rider.user.id}`)).toEqual([{ id }]);
  await waitForMessage(cluster, phone, /sign-in code/);
  await cluster.settle();
  expect(cluster.inbox.to(phone)).toHaveLength(1);
});

test("a travel order is confirmed once after its process is killed with its reconcile job locked", async () => {
  const [firstServer, secondServer] = cluster.servers;
  await firstServer.stop();
  // Follow-up jobs left by the traffic test would satisfy `waitForLockedJob` too early.
  await cluster.db.row(sql`
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
    where task_identifier = 'reconcileTravelOrder'`);
  const rider = await newRider(cluster);
  const offer = await findFlight(rider);
  let orderCount = 0;
  cluster.partners.intercept({
    order(call) {
      orderCount++;
      return actsThen(faults.down)(call);
    },
    status: faults.silent
  });
  const booking = await bookOffer(rider, offer);
  expect(booking.status).toBe("pending");

  await cluster.waitForLockedJob("reconcileTravelOrder");
  await secondServer.stop("SIGKILL");
  cluster.partners.intercept({ order: () => orderCount++ });
  await firstServer.start();

  await waitUntil(async () =>
    expect(await rider.get(`/travel/bookings/${booking.id}`)).toMatchObject({ status: "confirmed" })
  );
  expect(orderCount).toBe(1);
});
