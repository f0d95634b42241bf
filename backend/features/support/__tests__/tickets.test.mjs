import { DAY } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race, times } from "../../../../test/support/caller.mjs";
import { newRider } from "../../../../test/support/riders.mjs";
import { reread, serveRide, takeRide } from "../../../../test/support/rides.mjs";
import { newRiderWithContact, raiseSos, textsTo } from "../../../../test/support/safety.mjs";
import { newStaff } from "../../../../test/support/staff.mjs";

const backend = useBackend();
const open = (rider, ticket) => rider.post("/support/tickets", ticket);

test("general chat is one thread that runs both ways until staff close it", async () => {
  const [rider, staff] = [await newRider(backend), await newStaff(backend, "support")];
  const { id } = await open(rider, { type: "general", text: "Hello" });
  expect((await open(rider, { type: "general", text: "Anyone?" })).id).toBe(id);
  expect(await staff.get("/staff/tickets/waiting")).toEqual({ waiting: { general: 1 } });

  const answer = () =>
    staff.post(`/staff/tickets/${id}/replies`, { text: "Yes" }, { "idempotency-key": "a" });
  await Promise.all([answer(), answer()]);
  expect(await rider.get(`/support/tickets/${id}`)).toMatchObject({
    unreadByRider: true,
    replies: [
      { sender: "rider", text: "Anyone?" },
      { sender: "staff", text: "Yes" }
    ]
  });
  expect((await textsTo(backend, rider.user)).at(-1)).toContain("has replied");
  await rider.post(`/support/tickets/${id}/read`);
  expect((await rider.get("/support/tickets")).tickets).toMatchObject([{ id, unreadByRider: false }]);

  await expect((await newRider(backend)).get(`/support/tickets/${id}`)).rejects.toMatchObject({
    status: 404
  });
  await expect((await newStaff(backend, "finance")).get("/staff/tickets")).rejects.toMatchObject({
    status: 403
  });
  await staff.post(`/staff/tickets/${id}/close`);
  await expect(rider.post(`/support/tickets/${id}/replies`, { text: "More" })).rejects.toMatchObject({
    code: "ticketClosed"
  });
});

test("a holiday closes general chat and nothing else", async () => {
  const [rider, staff] = [await newRider(backend), await newStaff(backend, "support")];
  const { ride } = await takeRide(backend, rider);
  const chat = await open(rider, { type: "general", text: "Hello" });
  await staff.put("/staff/holidays/2027-01-11", { name: "Founders' Day" });

  expect(await backend.as().get("/support/hours")).toMatchObject({ open: false, holiday: "Founders' Day" });
  const closed = { code: "supportClosed" };
  await expect(open(rider, { type: "general", text: "Hello" })).rejects.toMatchObject(closed);
  await expect(rider.post(`/support/tickets/${chat.id}/replies`, { text: "Hello" })).rejects.toMatchObject(
    closed
  );
  for (const type of ["emergency", "feedback", "lostItem", "fareQuestion", "identityReport"]) {
    expect(await open(rider, { type, text: "Help", bookingId: ride.id })).toMatchObject({
      type,
      status: "open"
    });
  }
  await staff.delete("/staff/holidays/2027-01-11");
  expect((await backend.as().get("/support/hours")).open).toBe(true);
});

test("an identity report before the start voids the OTP, finds another driver and alerts staff", async () => {
  const [rider, staff] = [await newRider(backend), await newStaff(backend, "support")];
  const { ride, driver } = await takeRide(backend, rider, { until: "arriving", name: "Not Ravi" });
  const report = { type: "identityReport", bookingId: ride.id, driverId: driver.id };
  const { id } = await open(rider, report);
  expect(await reread(rider, ride)).toMatchObject({ status: "searching", otp: null, driver: null });

  const next = await serveRide(backend, rider, ride, { until: "assigned" });
  expect((await open(rider, report)).id).toBe(id);
  expect((await reread(rider, ride)).driverId).toBe(next.driver.id);

  for (const suspended of [true, false]) {
    await staff.put(`/staff/drivers/${driver.id}/suspension`, { suspended });
    expect((await staff.get(`/staff/tickets/${id}`)).driver).toMatchObject({
      name: "Not Ravi",
      suspendedByStaff: suspended
    });
  }
});

test("past ten tickets in an hour, only an SOS or an identity report gets through", async () => {
  const rider = await newRider(backend);
  const { ride } = await takeRide(backend, rider, { until: "started" });
  const { lost } = await race(times(11, () => open(rider, { type: "feedback", text: "Nice" })));
  expect(lost).toMatchObject([{ status: 429, code: "tooManyTickets" }]);
  expect((await raiseSos(rider)).status).toBe("open");
  expect((await open(rider, { type: "identityReport", bookingId: ride.id })).status).toBe("open");
});

test("a rider's tickets, contacts and messages are exported, and erased with the account", async () => {
  const rider = await newRiderWithContact(backend);
  const { ride, driver } = await takeRide(backend, rider, { until: "started" });
  await rider.post(`/bookings/${ride.id}/messages`, { text: "Gate 2" });
  const { id } = await raiseSos(rider, { text: "Help" });
  await driver.act(ride, "complete");
  expect(await rider.get("/me/data")).toMatchObject({
    trustedContacts: [{ name: "Amma" }],
    messages: [{ text: "Gate 2" }],
    supportTickets: [{ text: "Help" }]
  });

  await rider.post("/me/deletion");
  await backend.settle();
  await backend.advance(30 * DAY);
  await expect((await newStaff(backend)).get(`/staff/tickets/${id}`)).rejects.toMatchObject({ status: 404 });
});
