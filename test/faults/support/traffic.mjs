import { after, DAY } from "@payana/common/durations.js";
import { expect } from "vitest";
import { sql } from "../../../backend/db/sql.mjs";
import { times } from "../../support/caller.mjs";
import { newDriver } from "../../support/drivers.mjs";
import { newPhone, newRider } from "../../support/riders.mjs";
import { bookRide, kmSouth, mgRoad, reread } from "../../support/rides.mjs";
import { raiseSos } from "../../support/safety.mjs";
import { bookOffer, findOffer } from "../../support/travel.mjs";
import { eventually } from "./cluster.mjs";

export const shortTrip = { destination: kmSouth(3) };

export const awaitMessage = ({ inbox }, address, pattern) =>
  eventually(() => {
    const texts = inbox.to(address).map(({ text }) => text);
    expect(texts).toContainEqual(expect.stringMatching(pattern));
    return texts.join().match(pattern)[0];
  });

export const findFlight = (rider) =>
  eventually(() =>
    findOffer(rider, {
      date: after(new Date(), 8 * DAY)
        .toISOString()
        .slice(0, 10)
    })
  );

/** Gives nothing for a refusal that only shows that the first try got through. */
const unlessRepeat = (code) => (error) => {
  if (!error.isRepeat || error.code !== code) throw error;
};

async function join(cluster, profile) {
  const phone = newPhone();
  await cluster.as().post("/auth/code", { phone }).catch(unlessRepeat("codeTooSoon"));
  const code = await awaitMessage(cluster, phone, /\d{6}/);
  const session = await cluster.as().post("/auth/verify", { phone, code }).catch(unlessRepeat("wrongCode"));
  // A code works once, so a rider whose answer was lost starts again.
  if (!session) return join(cluster, profile);
  const rider = cluster.as(session.token);
  const user = await rider.patch("/me", {
    name: "Asha Rao",
    email: `asha${phone.slice(1)}@example.com`,
    ...profile
  });
  return { ...rider, user, code };
}

/** One rider's day: joining, a whole ride with a message and an SOS, and a flight. Gives what was acknowledged. */
export async function liveOneDay(cluster, profile) {
  const rider = await join(cluster, profile);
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

async function expectKeptOnce(cluster, day) {
  const { rider, ride } = day;
  const { id, phone, email } = rider.user;
  const { db } = cluster;

  const rides = await db.rows(sql`select id, final_fare, timeline from rides where user_id = ${id}`);
  const actions = ["book", "accept", "depart", "start", "complete", "confirmPayment", "rate"];
  const timeline = actions.map((action) => ({ action }));
  expect(rides).toMatchObject([{ id: ride.id, finalFare: day.finalFare, timeline }]);
  expect(await db.rows(sql`select lat, lng from ride_fixes where ride_id = ${ride.id}`)).toContainEqual(
    day.fix
  );
  expect((await rider.get(`/bookings/${ride.id}/messages`)).messages).toMatchObject([{ id: day.message.id }]);
  expect(await db.rows(sql`select id from tickets where user_id = ${id}`)).toEqual([
    { id: day.emergency.id }
  ]);
  await eventually(async () => {
    const flights = await db.rows(sql`select id, status from travel_bookings where user_id = ${id}`);
    expect(flights).toEqual([{ id: day.flight.id, status: "confirmed" }]);
  });
  await awaitMessage(cluster, phone, `${day.otp} is your Payana trip OTP`);
  await awaitMessage(cluster, email, day.otp);
  await awaitMessage(cluster, day.contact.phone, /^SOS/);
}

/**
 * Keeps riders busy while `trouble` runs. Then checks that nothing acknowledged is lost, that no record
 * is doubled and that no ride is stuck. Gives the number of riders served.
 */
export async function underTraffic(cluster, trouble) {
  const referrer = await newRider(cluster);
  const earlierOrders = cluster.partners.orders.size;
  const profile = { referredByCode: referrer.user.referralCode };
  const days = [];
  let isOver = false;

  const riders = times(3, async () => {
    while (!isOver) days.push(await liveOneDay(cluster, profile));
  });
  await Promise.all([...riders, trouble().finally(() => (isOver = true))]);

  for (const day of days) await expectKeptOnce(cluster, day);
  const royalty = days.reduce((sum, { finalFare }) => sum + finalFare / 20, 0);
  expect(await referrer.get("/referrals")).toMatchObject({ balance: royalty });
  expect(cluster.partners.orders.size - earlierOrders).toBe(days.length);
  await cluster.settle();
  return days.length;
}
