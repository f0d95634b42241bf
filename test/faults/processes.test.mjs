import { limits } from "@payana/common/limits.js";
import { expect, test } from "vitest";
import { sql } from "../../backend/db/sql.mjs";
import { lockRide } from "../../backend/features/rides/queries.mjs";
import { race, times } from "../support/caller.mjs";
import { newDriver } from "../support/drivers.mjs";
import { newPhone } from "../support/riders.mjs";
import { bookRide, mgRoad } from "../support/rides.mjs";
import { useCluster, waitUntil } from "./support/cluster.mjs";
import { createRider } from "./support/sessions.mjs";
import { openSocket } from "./support/sockets.mjs";
import { runRiderScenario, shortTrip, waitForMessage } from "./support/traffic.mjs";

const cluster = useCluster([
  { LOG_LEVEL: "debug", DRAIN_MS: "2000" },
  { LOG_LEVEL: "debug", METRICS_PORT: "0" }
]);

/** Sends `count` requests at once, alternating between the two processes. */
const raceAcrossServers = (count, send) =>
  race(times(count, (index) => send(cluster.servers[index % 2], index)));

const parseLogs = () => cluster.logLines.map((line) => JSON.parse(line));

test("each queued message is sent by one process", async () => {
  const phones = times(40, newPhone);
  await raceAcrossServers(40, (server, index) => server.as().post("/auth/code", { phone: phones[index] }));
  await cluster.settle();
  expect(phones.map((phone) => cluster.inbox.to(phone).length)).toEqual(phones.map(() => 1));
});

test("a ride timer is fired by one process", async () => {
  const rider = await createRider(cluster);
  const ride = await bookRide(rider, shortTrip);
  await cluster.db.row(sql`update rides set search_until = now(), timer_at = now() where id = ${ride.id}`);
  await waitForMessage(cluster, rider.user.phone, /no driver is available/);
  const { timeline } = await cluster.db.row(sql`select timeline from rides where id = ${ride.id}`);
  expect(timeline).toMatchObject([{ action: "book" }, { action: "expire" }]);
});

test("the limit on sending codes is shared", async () => {
  const phone = newPhone();
  const { won, lost } = await raceAcrossServers(6, (server) => server.as().post("/auth/code", { phone }));
  expect(won).toHaveLength(1);
  expect(lost).toMatchObject(times(5, () => ({ status: 429 })));
});

test("the limit on wrong codes is shared", async () => {
  const phone = newPhone();
  await cluster.as().post("/auth/code", { phone });
  const code = await waitForMessage(cluster, phone, /\d{6}/);
  const wrongCode = code === "000000" ? "000001" : "000000";
  await raceAcrossServers(limits.codeTries, (server) =>
    server.as().post("/auth/verify", { phone, code: wrongCode })
  );
  await expect(cluster.as().post("/auth/verify", { phone, code })).rejects.toMatchObject({
    code: "wrongCode"
  });
});

test("both processes offer a ride, and one driver gets it", async () => {
  const drivers = await Promise.all(times(6, () => newDriver(cluster, { at: mgRoad })));
  const ride = await bookRide(await createRider(cluster), shortTrip);
  for (const server of cluster.servers) {
    expect(await server.as(drivers[0].token).get("/driver/offers")).toMatchObject({
      offers: [{ bookingId: ride.id }]
    });
  }
  const { won, lost } = await raceAcrossServers(6, (server, index) =>
    server.as(drivers[index].token).post(`/driver/bookings/${ride.id}/accept`)
  );
  expect(won).toHaveLength(1);
  expect(lost).toMatchObject(times(5, () => ({ code: "offerGone" })));
});

test("a socket gets its own rider's changes from the other process", async () => {
  const [rider, otherRider] = [await createRider(cluster), await createRider(cluster)];
  const { changes } = await openSocket(cluster.servers[0], { token: rider.token });
  await bookRide(cluster.servers[1].as(otherRider.token), shortTrip);
  const ride = await bookRide(cluster.servers[1].as(rider.token), shortTrip);
  await waitUntil(() => expect(changes).toContainEqual({ topic: "bookings", id: ride.id }));
  expect(changes.filter(({ topic }) => topic === "bookings")).toHaveLength(1);
});

test("signing out closes the rider's socket on the other process", async () => {
  const { token } = await createRider(cluster);
  const { socket } = await openSocket(cluster.servers[0], { token });
  await cluster.servers[1].as(token).post("/auth/sign-out");
  await waitUntil(() => expect(socket.connected).toBe(false));
});

test("an error response has the request id of its log line", async () => {
  const response = await fetch(`${cluster.servers[0].url}/api/me`);
  const expected = {
    reqId: response.headers.get("x-request-id"),
    method: "GET",
    route: "/api/me",
    status: 401
  };
  await waitUntil(() => expect(parseLogs()).toContainEqual(expect.objectContaining(expected)));
});

test("debug logs have no personal data or secrets", async () => {
  const { rider, driver, contact, link, fix, message } = await runRiderScenario(cluster);
  const { phone, email, name } = rider.user;
  for (const path of [
    `/t/${link.token}`,
    `/unknown/${link.token}`,
    `/api/${link.token}`,
    `/%zz/${link.token}`
  ]) {
    await fetch(cluster.servers[0].url + path);
  }
  // PostgreSQL quotes the whole row in the error for this constraint.
  await cluster.db.row(sql`alter table users add constraint forced_failure check (name <> 'Meera Iyer')`);
  await expect(rider.patch("/me", { name: "Meera Iyer" })).rejects.toMatchObject({ status: 500 });
  await waitUntil(() => expect(cluster.logLines.join()).toContain("forced_failure"));

  const { appSecret, companionKey, dataKey } = cluster.config;
  const secrets = [rider.token, driver.token, link.token, appSecret, companionKey, dataKey];
  const personalData = [phone, contact.phone, email, name, "Meera", "MG Road", message.text, String(fix.lng)];
  for (const value of [...secrets, ...personalData]) {
    expect(cluster.logLines.filter((line) => line.includes(value))).toEqual([]);
  }
});

test("metrics are served on their own port only", async () => {
  await bookRide(await createRider(cluster), shortTrip);
  const { address } = parseLogs().find(({ msg }) => msg === "serving metrics");
  const metrics = await (await fetch(`${address}/metrics`)).text();
  expect(metrics).toMatch(/^payana_open_rides\{status="searching"\} [1-9]/m);
  expect(metrics).toMatch(/^payana_request_seconds_count\{.*route="\/api\/bookings".*\} [1-9]/m);
  expect(parseLogs().filter(({ gauge }) => gauge)).toEqual([]);
  expect((await fetch(`${cluster.servers[1].url}/metrics`)).status).toBe(404);
});

// Last, because it stops a process.
test("SIGTERM fails readiness, finishes the request in flight and exits with 0", async () => {
  const [server] = cluster.servers;
  const rider = server.as((await createRider(cluster)).token);
  const ride = await bookRide(rider, shortTrip);
  const { socket } = await openSocket(server, { token: rider.token });
  let cancellation, exitCode;

  await cluster.db.transaction(async (tx) => {
    await lockRide(tx, ride.id);
    cancellation = rider.post(`/bookings/${ride.id}/cancel`);
    await cluster.waitForBlockedQuery();
    exitCode = server.stop("SIGTERM");
    await waitUntil(() => expect(rider.get("/health")).rejects.toMatchObject({ status: 503 }));
    await expect(rider.get("/me")).resolves.toBeDefined();
    await waitUntil(() => expect(socket.connected).toBe(false));
  });

  expect(await cancellation).toMatchObject({ status: "cancelled" });
  expect(await exitCode).toBe(0);
});
