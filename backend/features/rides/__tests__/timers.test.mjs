import { after, before, DAY, HOUR, MINUTE, SECOND } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { lastMessage, newRider } from "../../../../test/support/riders.mjs";
import { bookRide, kmSouth, reread, serveRide } from "../../../../test/support/rides.mjs";

const backend = useBackend();

async function schedule(scheduledAt) {
  const rider = await newRider(backend);
  const booked = await bookRide(rider, { scheduledAt });
  return {
    rider,
    booked,
    assign: async () => (await serveRide(backend, rider, booked, { until: "assigned" })).driver,
    /** The ride and the rider's last SMS when `ms` are left to the pickup. */
    async withLeft(ms) {
      await backend.advanceTo(before(booked.startAt, ms));
      return { ...(await reread(rider, booked)), sms: (await lastMessage(backend, rider.user.phone)).text };
    }
  };
}

const scheduleIn = (ms) => schedule(after(backend.clock.now(), ms));
const saying = (words) => expect.stringContaining(words);

test("a scheduled ride warns an hour before and gives up 15 minutes before, in the service's zone", async () => {
  const { withLeft } = await schedule("2027-01-11T23:00:00Z");
  expect((await withLeft(HOUR + SECOND)).sms).toContain("booked for Tue 12 Jan, 04:30");
  expect((await withLeft(HOUR)).sms).toContain("no driver yet");
  expect((await withLeft(15 * MINUTE + SECOND)).status).toBe("searching");
  expect(await withLeft(15 * MINUTE)).toMatchObject({
    status: "noDriver",
    sms: saying("no driver is available")
  });
});

test("a ride for now gives up after 120 seconds", async () => {
  const { withLeft } = await schedule();
  expect((await withLeft(-119 * SECOND)).status).toBe("searching");
  expect((await withLeft(-120 * SECOND)).status).toBe("noDriver");
});

test("a ride booked within the hour gets no warning", async () => {
  const { withLeft } = await scheduleIn(45 * MINUTE);
  expect((await withLeft(16 * MINUTE)).sms).toContain("is booked");
});

test("the rider is reminded, and a driver who does not set off is replaced", async () => {
  const { assign, withLeft } = await scheduleIn(3 * HOUR);
  await assign();
  expect(await withLeft(30 * MINUTE)).toMatchObject({ status: "assigned", sms: saying("is the OTP for") });
  expect(await withLeft(20 * MINUTE)).toMatchObject({ status: "searching", sms: saying("finding another") });
});

test("a scheduled driver is hidden until setting off, from two hours before, and starts from 30 minutes before", async () => {
  const { booked, assign, withLeft } = await scheduleIn(3 * HOUR);
  const driver = await assign();
  await expect(driver.act(booked, "depart")).rejects.toMatchObject({ code: "tooEarly" });
  expect((await withLeft(2 * HOUR)).live.location).toBeNull();

  await driver.act(booked, "depart");
  const { live, otp } = await withLeft(31 * MINUTE);
  expect(live.location).toMatchObject(kmSouth(1));
  await expect(driver.act(booked, "start", { otp })).rejects.toMatchObject({ code: "tooEarly" });
  await withLeft(30 * MINUTE);
  expect((await driver.act(booked, "start", { otp })).status).toBe("started");
});

test("a driver whose face check has lapsed is replaced on setting off", async () => {
  const { rider, booked, assign, withLeft } = await scheduleIn(2 * DAY);
  const driver = await assign();
  await withLeft(HOUR);
  await expect(driver.act(booked, "depart")).rejects.toMatchObject({ code: "faceCheckDue" });
  expect((await reread(rider, booked)).status).toBe("searching");
});
