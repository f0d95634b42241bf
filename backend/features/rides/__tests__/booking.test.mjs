import { after, DAY, HOUR, MINUTE, SECOND } from "@payana/common/durations.js";
import { expect, test } from "vitest";
import { useBackend } from "../../../../test/support/backend.mjs";
import { race, times } from "../../../../test/support/caller.mjs";
import { newRider, signIn } from "../../../../test/support/riders.mjs";
import { bookRide, quoteFor, serveRide } from "../../../../test/support/rides.mjs";
import { sql } from "../../../db/sql.mjs";

const backend = useBackend();
const fromNow = (ms) => after(backend.clock.now(), ms);

test.each([
  ["one key", () => ({ "idempotency-key": "tap" })],
  ["a key each", (index) => ({ "idempotency-key": `tap ${index}` })],
  ["no key", () => ({})]
])("twenty simultaneous confirms with %s make one booking, also when sent again", async (_, headers) => {
  const rider = await newRider(backend);
  const { quote } = await quoteFor(rider);
  const confirmAll = () =>
    Promise.all(times(20, (index) => rider.post("/bookings", { quote }, headers(index))));
  const answers = [...(await confirmAll()), ...(await confirmAll())];
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect((await rider.get("/bookings")).bookings).toHaveLength(1);
});

test("a rider has one ride now and ten scheduled", async () => {
  const rider = await newRider(backend);
  const now = await race(times(5, () => bookRide(rider)));
  const later = await race(times(12, () => bookRide(rider, { scheduledAt: fromNow(DAY) })));
  expect([now.won.length, later.won.length]).toEqual([1, 10]);
  expect(now.lost[0]).toMatchObject({ code: "alreadyRiding", details: { bookingId: now.won[0].id } });
  expect(later.lost[0].code).toBe("tooManyScheduled");
  expect((await rider.get("/bookings/current")).booking.id).toBe(now.won[0].id);
});

test("a party must fit its class, and an email rider needs a phone", async () => {
  const rider = await newRider(backend);
  await expect(bookRide(rider, {}, { partySize: 6 })).rejects.toThrow(
    "Mini has 5 seats, too few for 6 riders."
  );
  await expect(bookRide(rider, { vehicleClass: "suv" }, { partySize: 6 })).resolves.toMatchObject({
    partySize: 6
  });
  await expect(bookRide(await signIn(backend, { email: "a@example.com" }))).rejects.toMatchObject({
    code: "phoneNeeded"
  });
});

test("a quote cannot be changed, and lasts ten minutes", async () => {
  const rider = await newRider(backend);
  const { quote } = await quoteFor(rider);
  const [body, signature] = quote.split(".");
  const cheaper = Buffer.from(Buffer.from(body, "base64url").toString().replace("1200", "1")).toString(
    "base64url"
  );
  await expect(rider.post("/bookings", { quote: `${cheaper}.${signature}` })).rejects.toMatchObject({
    code: "quoteInvalid"
  });
  await backend.advance(10 * MINUTE + SECOND);
  await expect(rider.post("/bookings", { quote })).rejects.toMatchObject({ code: "quoteExpired" });
});

test("editing a rule never changes a quoted ride", async () => {
  const rider = await newRider(backend);
  const { quote, total } = await quoteFor(rider, { vehicleClass: "prime" });
  await backend.db.row(sql`update fare_rules set per_km = 9900 where vehicle_class = 'prime'`);
  const { ride } = await serveRide(backend, rider, await rider.post("/bookings", { quote }));
  expect(ride).toMatchObject({ estimateFare: total, finalFare: total });
});

test("My bookings pages through Upcoming soonest first and Past newest first", async () => {
  const rider = await newRider(backend);
  const cancelled = [];
  for (let count = 0; count < 23; count++) {
    await backend.clock.advance(backend.db, SECOND);
    cancelled.unshift((await rider.post(`/bookings/${(await bookRide(rider)).id}/cancel`)).id);
  }
  const later = await bookRide(rider, { scheduledAt: fromNow(DAY) });
  const sooner = await bookRide(rider, { scheduledAt: fromNow(HOUR) });

  const ids = ({ bookings }) => bookings.map(({ id }) => id);
  const first = await rider.get("/bookings", { tab: "past" });
  const second = await rider.get("/bookings", { tab: "past", cursor: first.next });
  expect([...ids(first), ...ids(second), second.next]).toEqual([...cancelled, null]);
  expect(ids(await rider.get("/bookings", { tab: "upcoming" }))).toEqual([sooner.id, later.id]);
  expect(await rider.get("/bookings/current")).toEqual({ booking: null });
});
