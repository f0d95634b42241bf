import { MINUTE } from "@payana/common/durations.js";
import QRCode from "qrcode";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race } from "../../../../test/support/caller.mjs";
import { newDriver } from "../../../../test/support/drivers.mjs";
import { lastMessage, newRider } from "../../../../test/support/riders.mjs";
import { bookRide, kmSouth, mgRoad, reread, takeRide } from "../../../../test/support/rides.mjs";

const backend = useBackend();
const otherThan = (otp) => (otp === "0000" ? "1111" : "0000");

async function rideUntil(until, options) {
  const rider = await newRider(backend);
  return { rider, ...(await takeRide(backend, rider, { until, ...options })) };
}

test("the OTP reaches the rider three ways and never the driver", async () => {
  const rider = await newRider(backend, { email: "otp@example.com" });
  const { driver, ride } = await takeRide(backend, rider, { until: "assigned" });
  expect(ride).toMatchObject({ otp: expect.stringMatching(/^\d{4}$/), vehicle: { plate: "KA 01 AB 1234" } });
  expect((await lastMessage(backend, rider.user.phone)).text).toMatch(
    new RegExp(`^${ride.otp} .*Ravi Kumar, KA 01`)
  );
  const mail = await lastMessage(backend, "otp@example.com");
  expect(mail.text).toContain(ride.otp);
  expect(mail.text).not.toMatch(/Ravi|MG Road/);
  expect(JSON.stringify(await driver.get(`/driver/bookings/${ride.id}`))).not.toMatch(/otp|\+91/i);
});

test("a ride is driven, paid by QR and rated", async () => {
  const paymentQrPayload = "upi://pay?pa=ravi@okbank&pn=R%20K&sign=a+b/c==";
  const { rider, driver, ride } = await rideUntil("completed", { paymentQrPayload });
  expect(ride).toMatchObject({
    finalFare: 220_00,
    final: { distanceSource: "gps" },
    otp: null,
    upiId: "ravi@okbank"
  });
  expect(ride.driver.phone).toBeNull();

  const qrUrl = ride.qrUrl.replace(backend.config.publicUrl, backend.url);
  const picture = Buffer.from(await (await fetch(qrUrl)).arrayBuffer());
  expect(picture.equals(await QRCode.toBuffer(paymentQrPayload, { scale: 8, margin: 3 }))).toBe(true);
  expect((await fetch(`${qrUrl}x`)).status).toBe(404);

  const path = `/bookings/${ride.id}`;
  expect(await rider.post(`${path}/payment`, { method: "qr" })).toMatchObject({
    paymentMethod: "qr",
    paidAt: null
  });
  expect((await rider.post(`${path}/rating`, { stars: 5, comment: " " })).rating).toEqual({
    bookingId: ride.id,
    stars: 5,
    comment: null
  });
  expect((await rider.get("/bookings/current")).booking.id).toBe(ride.id);
  await driver.act(ride, "payment", { method: "qr" });
  expect(await rider.post(`${path}/payment`, { method: "cash" })).toMatchObject({
    paymentMethod: "qr",
    paidAt: ride.endedAt,
    qrUrl: null
  });
});

test("a driver's repeated action changes nothing", async () => {
  const { rider, driver, ride } = await rideUntil("assigned");
  const steps = [
    ["accept"],
    ["depart"],
    ["arrive"],
    ["start", ride],
    ["complete"],
    ["payment", { method: "cash" }]
  ];
  for (const [action, body] of steps) await Promise.all([1, 2].map(() => driver.act(ride, action, body)));
  const { timeline } = await reread(rider, ride);
  expect(timeline.map(({ action }) => action).join()).toBe(
    "book,accept,depart,arrive,start,complete,confirmPayment"
  );
});

test("cancel racing start has one winner", async () => {
  for (let round = 0; round < 6; round++) {
    const { rider, driver, ride } = await rideUntil("arriving");
    const calls = [() => rider.post(`/bookings/${ride.id}/cancel`), () => driver.act(ride, "start", ride)];
    const { won, lost } = await race((round % 2 ? calls : calls.reverse()).map((call) => call()));
    expect(lost.map(({ status }) => status)).toEqual([409]);
    expect((await reread(rider, ride)).status).toBe(won[0].status);
  }
});

test("five wrong OTPs replace it and tell the rider, and endless guessing replaces the driver", async () => {
  const { rider, driver, ride } = await rideUntil("arriving");
  const guess = async () => driver.act(ride, "start", { otp: otherThan((await reread(rider, ride)).otp) });
  for (const code of ["wrongOtp", "wrongOtp", "wrongOtp", "wrongOtp", "otpReplaced"]) {
    await expect(guess()).rejects.toMatchObject({ code });
  }
  const { otp } = await reread(rider, ride);
  expect(otp).not.toBe(ride.otp);
  expect((await lastMessage(backend, rider.user.phone)).text).toContain(`${otp} is your new`);
  for (let tries = 5; tries < 25; tries++) await expect(guess()).rejects.toMatchObject({ status: 422 });
  expect((await reread(rider, ride)).status).toBe("searching");
});

test("when its driver cancels, a ride searches again without that driver", async () => {
  const { rider, driver, ride } = await rideUntil("arriving");
  await backend.advance(10 * MINUTE);
  await driver.act(ride, "cancel");
  expect(await reread(rider, ride)).toMatchObject({
    status: "searching",
    driver: null,
    otp: null,
    live: { location: null }
  });
  expect((await lastMessage(backend, rider.user.phone)).text).toContain("finding another");

  await backend.advance(MINUTE);
  await driver.report(mgRoad);
  await expect(driver.act(ride, "accept")).rejects.toMatchObject({ code: "notEligible" });
  await (await newDriver(backend, { at: kmSouth(1) })).act(ride, "accept");
  expect(await reread(rider, ride)).toMatchObject({ status: "assigned", estimateFare: 220_00 });
});

test("a ride that the rider cancelled never revives, and a started one cannot be cancelled", async () => {
  const { rider, driver, ride } = await rideUntil("assigned");
  await rider.post(`/bookings/${ride.id}/cancel`);
  for (const action of ["cancel", "accept", "depart", "start"]) {
    await expect(driver.act(ride, action, ride)).rejects.toMatchObject({ status: 409 });
  }
  const started = await takeRide(backend, rider, { until: "started" });
  await expect(rider.post(`/bookings/${started.ride.id}/cancel`)).rejects.toMatchObject({
    code: "startedRide"
  });
  await expect(bookRide(rider)).rejects.toMatchObject({ code: "alreadyRiding" });
});

test("the rider sees a change of car, and a suspension replaces the driver only before the start", async () => {
  const { rider, driver, ride } = await rideUntil("assigned");
  await driver.update({ vehicle: { ...ride.vehicle, id: "spare", plate: "KA 05 ZZ 9" } });
  expect((await reread(rider, ride)).vehicle.plate).toBe("KA 05 ZZ 9");
  await driver.update({ suspended: true });
  expect((await reread(rider, ride)).status).toBe("searching");

  const started = await rideUntil("started");
  await started.driver.update({ suspended: true });
  expect((await started.driver.act(started.ride, "complete")).status).toBe("completed");
});
