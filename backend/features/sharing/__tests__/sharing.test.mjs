import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { mgRoad, reread, takeRide } from "../../../../test/support/rides.mjs";
import { followLink } from "../../../../test/support/safety.mjs";

const backend = useBackend();

test("a link shows the live trip without OTP or phone numbers, and then only that it ended", async () => {
  const rider = await newRider(backend);
  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  const { token, url } = await rider.post(`/bookings/${ride.id}/share`);
  expect(url).toBe(`https://payana.example/t/${token}`);
  expect(await rider.post(`/bookings/${ride.id}/share`)).toEqual({ token, url });

  const shown = await followLink(backend, url);
  expect(shown).toMatchObject({
    riderName: "Asha",
    trip: { driver: { name: "Ravi Kumar" }, vehicle: { plate: "KA 01 AB 1234" }, etaSeconds: 1500 },
    position: { ...mgRoad, source: "driver" }
  });
  expect(JSON.stringify(shown)).not.toMatch(/"otp"|\+91|upi:|Rao/);

  await driver.act(ride, "complete");
  expect(await followLink(backend, url)).toEqual({ ended: true });
  await expect(rider.post(`/bookings/${ride.id}/share`)).rejects.toMatchObject({ status: 409 });
  await expect(backend.as().get("/shared/unknown")).rejects.toMatchObject({ status: 404 });
});

test("a link outlives a change of driver, and ends for good when stopped or cancelled", async () => {
  const [rider, stranger] = [await newRider(backend), await newRider(backend)];
  const { ride, driver } = await takeRide(backend, rider, { until: "arriving" });
  const address = `/bookings/${ride.id}/share`;
  await expect(stranger.post(address)).rejects.toMatchObject({ status: 404 });

  const first = await rider.post(address);
  await driver.act(ride, "cancel");
  expect(await followLink(backend, first.url)).toMatchObject({ trip: { driver: null }, position: null });
  expect((await reread(rider, ride)).live.flags.shared).toBe(true);

  await rider.delete(address);
  const second = await rider.post(address);
  expect(await followLink(backend, first.url)).toEqual({ ended: true });
  expect((await followLink(backend, second.url)).ended).toBe(false);

  await rider.post(`/bookings/${ride.id}/cancel`);
  expect(await followLink(backend, second.url)).toEqual({ ended: true });
});

test("a link omits the driver's route after the rider reports the trip as ended", async () => {
  const rider = await newRider(backend);
  const { ride } = await takeRide(backend, rider, { until: "started" });
  const { url } = await rider.post(`/bookings/${ride.id}/share`);
  await rider.post(`/bookings/${ride.id}/ended`);
  expect(await followLink(backend, url)).toMatchObject({
    position: null,
    trip: { polyline: null, etaSeconds: null }
  });
});
