import { expect, test } from "vitest";
import { sql } from "../../backend/db/sql.mjs";
import { lockRide } from "../../backend/features/rides/queries.mjs";
import { newRider } from "../support/riders.mjs";
import { bookRide } from "../support/rides.mjs";
import { waitUntil, useCluster } from "./support/cluster.mjs";
import { openSocket } from "./support/sockets.mjs";
import { waitForMessage, shortTrip, createTraffic } from "./support/traffic.mjs";

const cluster = useCluster([{ DATABASE_TIMEOUT_MS: "1500" }]);

async function expectUnavailable(path, { token }) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${cluster.servers[0].url}/api${path}`, { headers });
  expect([response.status, response.headers.get("retry-after")]).toEqual([503, "2"]);
  expect(await response.json()).toMatchObject({ error: { code: "unavailable" } });
}

/** Fails the database at the worst moment for a job: when its work is done, and not yet recorded. */
const failDatabaseOnOtp = (fault) =>
  new Promise((resolve) => {
    cluster.inbox.arrivals.on("message", function onMessage({ text }) {
      if (!text.includes("trip OTP")) return;
      this.off("message", onMessage);
      resolve(cluster.relays.database[fault]());
    });
  });

test.each(["disconnect", "blackhole"])(
  "after a %s, requests, jobs, timers and sockets all carry on",
  async (fault) => {
    const rider = await newRider(cluster);
    const ride = await bookRide(rider, shortTrip);
    const { changes } = await openSocket(cluster.servers[0], { token: rider.token });

    const traffic = await createTraffic(cluster);
    await traffic.runDuring(async () => {
      await failDatabaseOnOtp(fault);
      await Promise.all(["/health", "/me"].map((path) => expectUnavailable(path, rider)));
      cluster.relays.database.restore();
    });
    await traffic.verify();

    changes.length = 0;
    const now = new Date();
    await cluster.db.row(
      sql`update rides set search_until = ${now}, timer_at = ${now} where id = ${ride.id}`
    );
    await waitForMessage(cluster, rider.user.phone, /no driver is available/);
    await waitUntil(() => expect(changes).toContainEqual({ topic: "bookings", id: ride.id }));
  }
);

test("a ride is not left locked by a connection that went silent in mid-transaction", async () => {
  const rider = await newRider(cluster);
  const ride = await bookRide(rider, shortTrip);
  let cancelling;

  await cluster.db.transaction(async (tx) => {
    await lockRide(tx, ride.id);
    cancelling = rider.post(`/bookings/${ride.id}/cancel`);
    await cluster.waitForBlockedQuery();
    cluster.relays.database.blackhole();
    cluster.relays.database.restore();
  });

  expect(await cancelling).toMatchObject({ status: "cancelled" });
});

test("a process with another DATA_KEY refuses to start", async () => {
  const [server] = cluster.servers;
  await server.stop();
  await expect(server.start({ DATA_KEY: "ab".repeat(32) })).rejects.toThrow("The server ended");
  await waitUntil(() => expect(cluster.logLines.at(-1)).toMatch(/^DATA_KEY is not/));
});

test("a process that starts without its database says so and ends", async () => {
  const [server] = cluster.servers;
  await server.stop();
  cluster.relays.database.disconnect();
  await expect(server.start()).rejects.toThrow("The server ended");
  await waitUntil(() => expect(cluster.logLines.at(-1)).toMatch(/^PostgreSQL/));
});
