import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { times } from "../../../../test/support/caller.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { serveRide, takeRide } from "../../../../test/support/rides.mjs";

const backend = useBackend();

async function chat(until) {
  const rider = await newRider(backend);
  const { ride, driver } = await takeRide(backend, rider, { until });
  return { rider, ride, driver, url: `/bookings/${ride.id}/messages` };
}

const texts = async (caller, url) => (await caller.get(url)).messages.map(({ text }) => text);

test("a chat runs both ways, never doubles a resend, and is read-only after the trip", async () => {
  const { rider, ride, driver, url } = await chat("started");
  const resend = () => rider.post(url, { text: "<b>Gate 2</b>" }, { "idempotency-key": "one" });
  await Promise.all(times(3, resend));
  await driver.post(`/driver${url}`, { text: "Coming" });
  expect(await texts(driver, `/driver${url}`)).toEqual(["<b>Gate 2</b>", "Coming"]);
  await expect(rider.post(url, { text: "x".repeat(501) })).rejects.toThrow("500 characters");

  await driver.act(ride, "complete");
  await expect(rider.post(url, { text: "Hello" })).rejects.toMatchObject({ code: "chatClosed" });
  await expect(driver.post(`/driver${url}`, { text: "Hello" })).rejects.toMatchObject({ code: "chatClosed" });
  expect(await resend()).toMatchObject({ clientKey: "one" });
  expect(await rider.get(url)).toMatchObject({ open: false, messages: { length: 2 } });
});

test("the poll counts the driver's messages that the rider has not seen", async () => {
  const { rider, ride, driver, url } = await chat("arriving");
  const unread = async () => (await rider.get(`/bookings/${ride.id}/location`)).flags.unreadMessages;
  const seen = await driver.post(`/driver${url}`, { text: "I am here" });
  await driver.post(`/driver${url}`, { text: "White Swift" });
  expect(await unread()).toBe(2);
  await rider.post(`${url}/read`, { upTo: seen.id });
  expect(await unread()).toBe(1);
});

test("a replaced driver and the next one never see each other's thread", async () => {
  const { rider, ride, driver, url } = await chat("arriving");
  await rider.post(url, { text: "For the first" });
  await driver.act(ride, "cancel");
  const { driver: next } = await serveRide(backend, rider, ride, { until: "assigned" });
  await rider.post(url, { text: "For the second" });

  expect(await texts(next, `/driver${url}`)).toEqual(["For the second"]);
  await expect(driver.get(`/driver${url}`)).rejects.toMatchObject({ status: 404 });
  await expect((await newRider(backend)).get(url)).rejects.toMatchObject({ status: 404 });
});
