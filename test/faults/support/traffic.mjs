import { after, DAY } from "@payana/common/durations.js";
import { expect } from "vitest";
import { sql } from "../../../backend/db/sql.mjs";
import { times } from "../../support/caller.mjs";
import { newDriver } from "../../support/drivers.mjs";
import { newPhone } from "../../support/riders.mjs";
import { bookRide, kmSouth, mgRoad, reread } from "../../support/rides.mjs";
import { raiseSos } from "../../support/safety.mjs";
import { bookOffer, findOffer } from "../../support/travel.mjs";
import { waitUntil } from "./cluster.mjs";
import { createRider } from "./sessions.mjs";

const CONCURRENT_RIDERS = 3;

export const shortTrip = { destination: kmSouth(3) };

export const waitForMessage = ({ inbox }, address, pattern) =>
  waitUntil(() => {
    const texts = inbox.to(address).map(({ text }) => text);
    expect(texts).toContainEqual(expect.stringMatching(pattern));
    return texts.join().match(pattern)[0];
  });

export const findFlight = (rider) =>
  waitUntil(() =>
    findOffer(rider, {
      date: after(new Date(), 8 * DAY)
        .toISOString()
        .slice(0, 10)
    })
  );

/** Ignores the error `code` on a retry, where it only means that the first attempt succeeded. */
const ignoreOnRetry = (code) => (error) => {
  if (!error.isRetry || error.code !== code) throw error;
};

async function signUp(cluster, profile) {
  const phone = newPhone();
  // From one address, a long run would reach the hourly limit on codes.
  const headers = { "x-forwarded-for": `203.0.113.${Number(phone) % 256}` };
  await cluster.as().post("/auth/code", { phone }, headers).catch(ignoreOnRetry("codeTooSoon"));
  const code = await waitForMessage(cluster, phone, /\d{6}/);
  const session = await cluster.as().post("/auth/verify", { phone, code }).catch(ignoreOnRetry("wrongCode"));
  // A code works once, so a rider whose answer was lost starts again.
  if (!session) return signUp(cluster, profile);
  const rider = cluster.as(session.token);
  const user = await rider.patch("/me", {
    name: "Asha Rao",
    email: `asha${phone.slice(1)}@example.com`,
    ...profile
  });
  return { ...rider, user, code };
}

/** Signs up, takes a ride with a message and an SOS, and books a flight. Returns the acknowledged records. */
export async function runRiderScenario(cluster, profile) {
  const rider = await signUp(cluster, profile);
  const contact = await rider.post("/me/contacts", { name: "Amma", phone: newPhone() });
  const driver = await newDriver(cluster, { at: mgRoad });
  const ride = await bookRide(rider, shortTrip);
  await driver.act(ride, "accept");
  const message = await rider.post(`/bookings/${ride.id}/messages`, { text: "By the blue gate" });
  await driver.act(ride, "depart");
  const { otp } = await reread(rider, ride);
  await driver.act(ride, "start", { otp });
  const fix = kmSouth(0.001);
  await driver.report(fix);
  const link = await rider.post(`/bookings/${ride.id}/share`);
  await cluster.as().get(`/shared/${link.token}`);
  const emergency = await raiseSos(rider, { position: fix });
  const { finalFare } = await driver.act(ride, "complete");
  await driver.act(ride, "payment", { method: "cash" });
  await rider.post(`/bookings/${ride.id}/rating`, { stars: 5 });
  const flight = await bookOffer(rider, await findFlight(rider));
  return { rider, driver, contact, ride, message, otp, fix, link, emergency, finalFare, flight };
}

async function expectStoredOnce(cluster, scenario) {
  const { rider, ride } = scenario;
  const { id, phone, email } = rider.user;
  const { db } = cluster;

  const rides = await db.rows(sql`select id, final_fare, timeline from rides where user_id = ${id}`);
  const actions = ["book", "accept", "depart", "start", "complete", "confirmPayment", "rate"];
  const timeline = actions.map((action) => ({ action }));
  expect(rides).toMatchObject([{ id: ride.id, finalFare: scenario.finalFare, timeline }]);
  expect(await db.rows(sql`select lat, lng from ride_fixes where ride_id = ${ride.id}`)).toContainEqual(
    scenario.fix
  );
  expect((await rider.get(`/bookings/${ride.id}/messages`)).messages).toMatchObject([
    { id: scenario.message.id }
  ]);
  expect(await db.rows(sql`select id from tickets where user_id = ${id}`)).toEqual([
    { id: scenario.emergency.id }
  ]);
  await waitUntil(async () => {
    const flights = await db.rows(sql`select id, status from travel_bookings where user_id = ${id}`);
    expect(flights).toEqual([{ id: scenario.flight.id, status: "confirmed" }]);
  });
  await waitForMessage(cluster, phone, `${scenario.otp} is your Payana trip OTP`);
  await waitForMessage(cluster, email, scenario.otp);
  await waitForMessage(cluster, scenario.contact.phone, /^SOS/);
}

export async function createTraffic(cluster) {
  const referrer = await createRider(cluster);
  const initialOrderCount = cluster.partners.orders.size;
  const profile = { referredByCode: referrer.user.referralCode };
  const scenarios = [];

  return {
    /** Repeats the rider scenario until `injectFault` returns, and lets the running ones finish. */
    async runDuring(injectFault) {
      let isFinished = false;
      const riders = times(CONCURRENT_RIDERS, async () => {
        while (!isFinished) scenarios.push(await runRiderScenario(cluster, profile));
      });
      await Promise.all([...riders, injectFault().finally(() => (isFinished = true))]);
    },
    /** Asserts that every acknowledged record is stored exactly once. Returns the rider count. */
    async verify() {
      for (const scenario of scenarios) await expectStoredOnce(cluster, scenario);
      const royalty = scenarios.reduce((sum, { finalFare }) => sum + finalFare / 20, 0);
      expect(await referrer.get("/referrals")).toMatchObject({ balance: royalty });
      expect(cluster.partners.orders.size - initialOrderCount).toBe(scenarios.length);
      await cluster.settle();
      return scenarios.length;
    }
  };
}
