// Integrators read these fields by name, including those that Payana's own clients do not use.
import { expect, test } from "vitest";
import { useBackend } from "../../test/support/backend.mjs";
import { newRider } from "../../test/support/riders.mjs";
import { reread, takeRide } from "../../test/support/rides.mjs";
import { bankDetails, newEarner, newFriend } from "../../test/support/royalties.mjs";
import { newRiderWithContact, raiseSos } from "../../test/support/safety.mjs";
import { newStaff } from "../../test/support/staff.mjs";

const backend = useBackend();

async function createRide(until, options) {
  const rider = await newRider(backend);
  const { driver, ride } = await takeRide(backend, rider, { until, ...options });
  return { rider, driver, ride, path: `/bookings/${ride.id}` };
}

test("a booking has its owner, driver, OTP and share token in the list and in the detail", async () => {
  const { rider, driver, ride, path } = await createRide("assigned");
  const { token } = await rider.post(`${path}/share`);
  const expected = {
    userId: rider.user.id,
    driverId: driver.id,
    otp: ride.otp,
    promoCode: null,
    discount: 0,
    shareToken: token
  };
  expect(await reread(rider, ride)).toMatchObject(expected);
  expect((await rider.get("/bookings")).bookings).toMatchObject([expected]);
});

test("the driver's view of a shared ride omits the share token", async () => {
  const { rider, driver, path } = await createRide("assigned");
  await rider.post(`${path}/share`);
  expect(JSON.stringify(await driver.get(`/driver${path}`))).not.toMatch(/token/i);
});

test("the share token expires at completion", async () => {
  const { rider, driver, ride, path } = await createRide("started");
  await rider.post(`${path}/share`);
  await driver.act(ride, "complete");
  expect((await reread(rider, ride)).shareToken).toBeNull();
});

test("a booking's driver references the vehicle", async () => {
  const vehicle = { id: "vehicle-7", plate: "KA 05 ZZ 9", model: "Swift", vehicleClass: "mini", seats: 5 };
  const { driver, ride } = await createRide("assigned", { vehicle });
  expect(ride).toMatchObject({ driver: { id: driver.id, vehicleId: vehicle.id }, vehicle });
});

test("the driver's QR payload is readable only while the fare is due", async () => {
  const paymentQrPayload = "upi://pay?pa=9900011122@okbank";
  const { rider, driver, ride } = await createRide("completed", { paymentQrPayload });
  expect(ride.driver.paymentQrPayload).toBe(paymentQrPayload);
  await driver.act(ride, "payment", { method: "qr" });
  expect((await reread(rider, ride)).driver.paymentQrPayload).toBeNull();
});

test("a location, a message and a rating reference their booking", async () => {
  const { rider, driver, ride, path } = await createRide("started");
  const expected = { bookingId: ride.id };
  expect((await rider.get(`${path}/location`)).location).toMatchObject(expected);
  expect(await rider.post(`${path}/messages`, { text: "Gate 2" })).toMatchObject(expected);
  await driver.act(ride, "complete");
  expect((await rider.post(`${path}/rating`, { stars: 4 })).rating).toMatchObject(expected);
});

test("a trusted contact and a ticket reference their rider", async () => {
  const rider = await newRiderWithContact(backend);
  expect((await rider.get("/me/contacts")).contacts).toMatchObject([{ userId: rider.user.id }]);
  expect(await raiseSos(rider)).toMatchObject({ userId: rider.user.id });
});

test("a referral references both riders", async () => {
  const rider = await newRider(backend);
  const friend = await newFriend(backend, rider);
  expect((await rider.get("/referrals")).referrals).toMatchObject([
    { referrerId: rider.user.id, refereeId: friend.user.id }
  ]);
});

test("a bank account has a masked account number", async () => {
  const rider = await newRider(backend);
  const { bankAccount } = await rider.put("/referrals/bank-account", bankDetails);
  expect(bankAccount).toMatchObject({ userId: rider.user.id, accountNumber: "XXXXXXXX7890" });
});

test("a withdrawal references its rider", async () => {
  const rider = await newEarner(backend, await newStaff(backend, "finance"));
  expect(await rider.post("/referrals/withdraw")).toMatchObject({ userId: rider.user.id });
});
