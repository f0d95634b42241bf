import { HOUR, SECOND } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race, times } from "../../../../test/support/caller.mjs";
import { newRider, signIn } from "../../../../test/support/riders.mjs";
import { kmSouth, mgRoad, takeRide } from "../../../../test/support/rides.mjs";
import { followLink, newRiderWithContact, raiseSos, textsTo } from "../../../../test/support/safety.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";

const onCall = { phone: "+919000000001" };
const backend = useBackend({ settings: { ON_CALL_PHONE: onCall.phone, REQUESTS_PER_MINUTE: "25" } });
const pagesAbout = async ({ reference }) =>
  (await textsTo(backend, onCall)).filter((text) => text.includes(reference));

test("the SOS link outlives a driver ending the trip, and the ordinary link does not", async () => {
  const rider = await newRiderWithContact(backend);
  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  const ordinary = await rider.post(`/bookings/${ride.id}/share`);
  const sos = await raiseSos(rider);
  expect(sos).toMatchObject({ bookingId: ride.id, contactsTold: 1 });
  const [sms] = await textsTo(backend, rider.contact);
  expect((await followLink(backend, sms)).position.source).toBe("driver");

  await driver.act(ride, "complete");
  await driver.report(kmSouth(5));
  expect(await followLink(backend, ordinary.url)).toEqual({ ended: true });
  expect(await followLink(backend, sms)).toMatchObject({
    sos: true,
    position: null,
    trip: { vehicle: { plate: "KA 01 AB 1234" } }
  });

  await rider.post("/support/position", kmSouth(2));
  await rider.post("/support/position", { ...mgRoad, ageSeconds: 60 });
  expect((await followLink(backend, sms)).position).toMatchObject({ ...kmSouth(2), source: "rider" });

  await (await newStaff(backend, "support")).post(`/staff/tickets/${sos.id}/close`);
  expect(await followLink(backend, sms)).toEqual({ ended: true });
  expect(await rider.post("/support/position", mgRoad)).toEqual({ kept: false });
});

test("the car stands in for a rider's phone that falls silent during the trip", async () => {
  const rider = await newRiderWithContact(backend);
  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  await raiseSos(rider, { position: mgRoad });
  const [sms] = await textsTo(backend, rider.contact);
  expect((await followLink(backend, sms)).position.source).toBe("rider");
  await driver.drive([mgRoad, kmSouth(1)], 2);
  expect((await followLink(backend, sms)).position.source).toBe("driver");
  await rider.post(`/bookings/${ride.id}/ended`);
  expect((await followLink(backend, sms)).position.source).toBe("rider");
});

test("the link lasts six hours at most, and a later SOS sends a new one", async () => {
  const rider = await newRiderWithContact(backend);
  await raiseSos(rider);
  await backend.settle();
  await backend.advance(6 * HOUR);
  const [first] = await textsTo(backend, rider.contact);
  expect(await followLink(backend, first)).toEqual({ ended: true });

  await raiseSos(rider);
  const [, second] = await textsTo(backend, rider.contact);
  expect((await followLink(backend, second)).ended).toBe(false);
  expect(await followLink(backend, first)).toEqual({ ended: true });
});

test("no rate limit refuses an SOS, and repeats join the open emergency", async () => {
  const rider = await newRiderWithContact(backend);
  expect((await race(times(30, () => rider.get("/me")))).lost[0].status).toBe(429);
  const tickets = await Promise.all(times(30, () => raiseSos(rider)));
  expect(new Set(tickets.map(({ id }) => id)).size).toBe(1);
  expect(await textsTo(backend, rider.contact)).toHaveLength(1);
});

test("nor does a faulty position, a stranger's booking, a changed retry or a pending deletion", async () => {
  const { ride } = await takeRide(backend, await newRider(backend), { until: "started" });
  const leaver = await newRider(backend);
  await leaver.post("/me/deletion");
  await backend.advance(30 * SECOND);
  const rider = await signIn(backend, { phone: leaver.user.phone });

  const key = { "idempotency-key": "sos" };
  const sos = await raiseSos(rider, { bookingId: ride.id, position: { lat: 999 } }, key);
  expect(sos).toMatchObject({ status: "open", bookingId: null });
  expect((await raiseSos(rider, { bookingId: "?", position: mgRoad }, key)).id).toBe(sos.id);
  expect(await rider.post("/support/position", mgRoad)).toEqual({ kept: true });
  await expect(rider.post("/support/tickets", { type: "feedback", text: "Bye" })).rejects.toMatchObject({
    code: "accountLeaving"
  });
});

test("an emergency that waits 60 s goes to the on-call phone, once", async () => {
  const sos = await raiseSos(await newRider(backend));
  await backend.advance(59 * SECOND);
  expect(await pagesAbout(sos)).toEqual([]);
  await backend.advance(SECOND);
  expect(await pagesAbout(sos)).toHaveLength(1);
  await backend.runJob("escalateEmergency", sos);
  expect(await pagesAbout(sos)).toHaveLength(1);
});

test("the rider sees an acknowledgement, and a repeat after it rings the desk again", async () => {
  const [rider, staff] = [await newRiderWithContact(backend), await newStaff(backend, "support")];
  const sos = await raiseSos(rider, { position: mgRoad });
  expect((await staff.get("/staff/emergencies")).emergencies.find(({ id }) => id === sos.id)).toMatchObject({
    rider: { phone: rider.user.phone },
    contacts: [{ phone: rider.contact.phone }],
    position: mgRoad
  });
  await staff.post(`/staff/emergencies/${sos.id}/acknowledge`);
  expect((await rider.get("/support/ongoing/emergency")).ticket.acknowledgedAt).not.toBeNull();
  await backend.advance(60 * SECOND);
  expect(await pagesAbout(sos)).toEqual([]);

  expect((await raiseSos(rider)).acknowledgedAt).toBeNull();
  await backend.advance(60 * SECOND);
  expect(await pagesAbout(sos)).toHaveLength(1);
});

test("an SOS repeated after a deletion request sends contacts a live link", async () => {
  const rider = await newRiderWithContact(backend);
  await raiseSos(rider);
  await rider.post("/me/deletion");
  await backend.advance(30 * SECOND);
  await raiseSos(await signIn(backend, { phone: rider.user.phone }));
  const latestSms = (await textsTo(backend, rider.contact)).at(-1);
  expect(await followLink(backend, latestSms)).toMatchObject({ ended: false, sos: true });
});
