import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { sql } from "../../backend/db/sql.mjs";
import { lockUser } from "../../backend/features/accounts/queries.mjs";
import { newPhone, newRider } from "../support/riders.mjs";
import { quoteFor } from "../support/rides.mjs";
import { useCluster } from "./support/cluster.mjs";
import { createDice } from "./support/dice.mjs";
import { awaitMessage, shortTrip, underTraffic } from "./support/traffic.mjs";

const KILLS = Number(process.env.KILLS ?? 3);

const cluster = useCluster([{}, {}]);

test(
  `${KILLS} kills under traffic lose and double nothing`,
  { timeout: (KILLS + 1) * MINUTE },
  async ({ annotate }) => {
    const roll = createDice();
    const riders = await underTraffic(cluster, async () => {
      for (let kill = 0; kill < KILLS; kill++) {
        const server = cluster.servers[kill % 2];
        await sleep(roll() * 1000);
        await server.stop("SIGKILL");
        await server.start();
      }
    });

    // No gateway can tell a repeat, so a message goes again if its sender died just after handing it over.
    const messages = cluster.inbox.messages.map(({ to, text }) => to + text);
    await annotate(
      `${riders} riders, ${messages.length} messages, ${messages.length - new Set(messages).size} repeated`
    );
  }
);

test("another process finishes the booking and the SMS that a killed one had in hand", async () => {
  const [doomed, heir] = cluster.servers;
  await heir.stop();
  const rider = await newRider(cluster);
  const { quote } = await quoteFor(rider, shortTrip);
  const book = (server) =>
    server.as(rider.token).post("/bookings", { quote }, { "idempotency-key": "one tap" });
  const phone = newPhone();

  cluster.relays.sms.silence();
  await doomed.as().post("/auth/code", { phone });
  await cluster.awaitRunningJob("sendSms");
  await cluster.db.transaction(async (tx) => {
    await lockUser(tx, rider.user.id);
    const firstTry = book(doomed).catch((error) => error);
    await cluster.awaitLockWaiter();
    await doomed.stop("SIGKILL");
    expect(await firstTry).toMatchObject({ message: "fetch failed" });
  });
  cluster.relays.sms.restore();
  await heir.start();

  const { id } = await book(heir);
  expect(await book(heir)).toMatchObject({ id });
  expect(await cluster.db.rows(sql`select id from rides where user_id = ${rider.user.id}`)).toEqual([{ id }]);
  await awaitMessage(cluster, phone, /sign-in code/);
  await cluster.settle();
  expect(cluster.inbox.to(phone)).toHaveLength(1);
});
