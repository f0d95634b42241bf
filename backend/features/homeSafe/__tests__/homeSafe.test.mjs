import { HOUR, MINUTE } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { takeRide } from "../../../../test/support/rides.mjs";
import { followLink, newRiderWithContact, textsTo } from "../../../../test/support/safety.mjs";

const backend = useBackend();
let day = 11;

/** A trip of 25 minutes that starts at `clockTime`. */
async function tripAt(clockTime, settings) {
  await backend.advanceTo(`2027-01-${++day}T${clockTime}+05:30`);
  const rider = await newRiderWithContact(backend);
  await rider.patch("/me/home-safe", settings);
  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  return {
    rider,
    ride,
    driver,
    url: `/bookings/${ride.id}/check-in`,
    told: () => textsTo(backend, rider.contact)
  };
}

test.each([
  ["20:30", 0],
  ["20:40", 1],
  ["05:59", 1],
  ["06:00", 0]
])("a ride that starts at %s is shared %i times", async (clockTime, count) => {
  const { told } = await tripAt(clockTime, { shareAtNight: true });
  expect(await told()).toHaveLength(count);
});

test("with a dead phone, contacts are alerted 15 minutes after the trip should have ended", async () => {
  const { rider, url, told } = await tripAt("23:00", { checkInAtNight: true });
  await backend.advance(39 * MINUTE);
  expect(await told()).toEqual([]);
  expect((await textsTo(backend, rider.user)).at(-1)).toContain("by 23:40");

  await backend.advance(MINUTE);
  const [alert] = await told();
  expect(alert).toContain("has not checked in from a Payana ride with Ravi Kumar, KA 01 AB 1234");
  expect((await followLink(backend, alert)).ended).toBe(false);

  await Promise.all([rider.post(url), rider.post(url)]);
  expect(await told()).toEqual([alert, expect.stringContaining("checked in as safe")]);
});

test("a deadline cannot be extended after contacts were alerted", async () => {
  const { rider, url } = await tripAt("23:00", { checkInAtNight: true });
  await backend.advance(40 * MINUTE);

  await expect(rider.put(url)).rejects.toMatchObject({ status: 409, code: "alreadyAlerted" });
});

test("a trip that ends early counts from its end, and only the rider can ask for more time", async () => {
  const { rider, ride, driver, url, told } = await tripAt("23:00", { checkInAtNight: true });
  await backend.advance(5 * MINUTE);
  await driver.act(ride, "complete");
  const { checkIns } = await rider.get("/me/home-safe");
  expect(new Date(checkIns[0].dueAt) - backend.clock.now()).toBe(15 * MINUTE);

  await backend.advance(14 * MINUTE);
  await rider.put(url);
  await backend.advance(14 * MINUTE);
  expect(await told()).toEqual([]);
  await backend.advance(MINUTE);
  expect(await told()).toEqual([expect.stringContaining("ended at 23:05")]);
});

test("a check-in asked for by day, and made in time, tells nobody", async () => {
  const { rider, url, told } = await tripAt("12:00", {});
  expect((await rider.put(url)).checkIns).toHaveLength(1);
  expect((await rider.post(url)).checkIns).toEqual([]);
  await backend.advance(HOUR);
  expect(await told()).toEqual([]);
});

test("it never claims to have alerted a contact who was removed", async () => {
  const { rider } = await tripAt("23:00", { checkInAtNight: true });
  await rider.delete(`/me/contacts/${rider.contact.id}`);
  await backend.advance(HOUR);
  expect((await rider.get("/me/home-safe")).checkIns).toEqual([]);
});

test("it cannot be switched on with nobody to tell", async () => {
  const rider = await newRider(backend);
  await expect(rider.patch("/me/home-safe", { shareAtNight: true })).rejects.toMatchObject({
    code: "noContacts"
  });
});
