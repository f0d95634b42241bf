import { DAY, MINUTE, SECOND } from "@payana/common/durations.js";
import { travelModes } from "@payana/common/travel.js";
import { beforeEach, expect, test, vi } from "vitest";
import { race, times } from "../../../../test/support/caller.mjs";
import { confirmEmail, lastMessage, newRider } from "../../../../test/support/riders.mjs";
import {
  actsThen,
  asha,
  bookOffer,
  bookTravel,
  faults,
  findOffer
} from "../../../../test/support/travel.mjs";
import { useTravelBackend } from "../../../../test/support/travelBackend.mjs";

const NOT_CHARGED = "Could not confirm, you were not charged";

const { backend, partners } = useTravelBackend();
let rider;
beforeEach(async () => {
  rider = await newRider(backend);
});

const reread = ({ id }) => rider.get(`/travel/bookings/${id}`);
const listed = async (tab) => (await rider.get("/bookings", { tab })).bookings;
const countedAnswer = () => vi.fn(({ answer }) => answer());

async function everythingSaid() {
  await backend.settle();
  return backend.inbox
    .to(rider.user.phone)
    .map(({ text }) => text)
    .join();
}

test.each(travelModes)("a %s is confirmed at the price shown, and its reference mailed", async (mode) => {
  rider = await newRider(backend, { email: `${mode}@example.com` });
  await confirmEmail(backend, rider);
  const offer = await findOffer(rider, { mode });
  const booking = await bookOffer(rider, offer);
  expect(booking).toMatchObject({
    mode,
    status: "confirmed",
    price: offer.price,
    startAt: offer.result.startAt
  });
  const { text } = await lastMessage(backend, rider.user.email);
  expect(text).toContain(`Reference: ${partners.orders.get(booking.id).reference}`);
  expect(text).toMatch(/Fri 15 Jan, \d\d:\d\d[^{]*Asha Rao[^{]*$/);
  expect(await listed("upcoming")).toMatchObject([{ id: booking.id, kind: "travel" }]);
});

test("an unconfirmed email gets no ticket, from us or from the partner", async () => {
  rider = await newRider(backend, { email: "typo@example.com" });
  const { id } = await bookTravel(rider);
  expect((await lastMessage(backend, "typo@example.com")).subject).toContain("Confirm your email");
  expect(partners.orders.get(id).request.contact.email).toBeNull();
});

test("a refusal fails the booking and says that nothing was charged", async () => {
  const booking = await bookTravel(rider, { mode: "hotel", quirk: "refuse" });
  expect(booking).toMatchObject({ status: "failed", reference: null, canCancel: false });
  expect(await everythingSaid()).toContain(NOT_CHARGED);
  expect(await listed("past")).toMatchObject([{ id: booking.id }]);
});

test.each(Object.keys(faults))("an order whose answer is %s stays pending, then confirms", async (fault) => {
  const order = vi.fn(actsThen(faults[fault]));
  partners.intercept({ order });
  const booking = await bookTravel(rider);
  expect(booking).toMatchObject({ status: "pending", waitingFor: "confirmation" });
  await backend.advance(10 * SECOND);
  expect((await reread(booking)).status).toBe("confirmed");
  expect(order).toHaveBeenCalledTimes(1);
  expect(await everythingSaid()).not.toContain("not charged");
});

test("the booking is stored before the order is sent, and not sent again meanwhile", async () => {
  let stored;
  const order = vi.fn(async ({ answer }) => {
    const [{ id }] = await listed("upcoming");
    stored = await rider.post(`/travel/bookings/${id}/refresh`);
    return answer();
  });
  partners.intercept({ order });
  await bookTravel(rider);
  expect(stored.status).toBe("pending");
  expect(order).toHaveBeenCalledTimes(1);
});

test("an order that never arrived is sent again under the same id", async () => {
  partners.intercept({ order: faults.down });
  const booking = await bookTravel(rider);
  partners.intercept();
  await backend.advance(10 * SECOND);
  expect((await reread(booking)).reference).toBe(partners.orders.get(booking.id).reference);
});

test("after a long outage it is withdrawn instead", async () => {
  partners.intercept({ order: faults.down, status: faults.down });
  const booking = await bookTravel(rider);
  await backend.advance(20 * MINUTE);
  expect((await reread(booking)).status).toBe("pending");

  const order = countedAnswer();
  partners.intercept({ order });
  await backend.advance(5 * MINUTE);
  expect((await reread(booking)).status).toBe("cancelled");
  expect(order).not.toHaveBeenCalled();
  expect(await everythingSaid()).not.toContain("not charged");
});

test("a partner that is down before the order leaves no booking", async () => {
  partners.intercept({ price: faults.down });
  await expect(bookTravel(rider)).rejects.toMatchObject({
    code: "partnerSilent",
    message: expect.not.stringContaining("charged")
  });
  expect([await listed("upcoming"), await listed("past")]).toEqual([[], []]);
});

test("a higher price is ordered only with the rider's consent", async () => {
  const offer = await findOffer(rider, { quirk: "reprice" });
  const { code, details } = await bookOffer(rider, offer).catch((refusal) => refusal);
  expect([code, details.price, await listed("upcoming")]).toEqual(["priceRose", offer.price + 350_00, []]);
  expect(await bookOffer(rider, details)).toMatchObject({ status: "confirmed", price: details.price });
});

test.each([
  ["sold out", () => null],
  [
    "made non-refundable",
    (result) => ({ ...result, options: [{ ...result.options[0], refundable: false }] })
  ],
  ["retimed", (result) => ({ ...result, startAt: new Date(result.startAt - 30 * MINUTE) })]
])("a flight that is %s since the search is not ordered", async (_, change) => {
  partners.intercept({ price: ({ answer }) => ({ result: change(answer().result) }) });
  await expect(bookTravel(rider)).rejects.toMatchObject({ status: 409, code: "offerGone" });
});

test("a double tap orders once, and a late repeat finds the booking though the seats are gone", async () => {
  const order = countedAnswer();
  partners.intercept({ order });
  const offer = await findOffer(rider);
  const tap = () => bookOffer(rider, offer, { "idempotency-key": "tap" });
  const taps = await Promise.all(times(4, tap));
  partners.intercept({ order, price: () => ({ result: null }) });
  expect(new Set([...taps, await tap()].map(({ id }) => id)).size).toBe(1);
  expect(order).toHaveBeenCalledTimes(1);
});

test("the same people cannot hold one flight twice, even without a key", async () => {
  const { quote } = await findOffer(rider);
  const bookFor = (name) => rider.post("/travel/book", { quote, travellers: [{ ...asha, name }] });
  const { won, lost } = await race(["Asha Rao", "asha  RAO", "Meera Rao"].map(bookFor));
  expect([won.length, lost.map(({ code }) => code)]).toEqual([2, ["alreadyBooked"]]);
});

test.each([
  ["yes", "confirmed"],
  ["no", "failed"]
])("paid=%s on the partner's page leaves the booking %s", async (paid, status) => {
  const { id, waitingFor, paymentUrl } = await bookTravel(rider, { quirk: "pay" });
  expect(waitingFor).toBe("payment");
  await fetch(`${paymentUrl}?paid=${paid}`, { method: "POST" });
  expect(await rider.post(`/travel/bookings/${id}/refresh`)).toMatchObject({ status, paymentUrl: null });
});

test("a payment address that is not a web page never reaches the rider", async () => {
  partners.intercept({ order: actsThen(() => ({ status: "pending", paymentUrl: "javascript:void(0)" })) });
  expect(await bookTravel(rider)).toMatchObject({ status: "pending", paymentUrl: null });
});

test("travellers must match the search, and a changed quote is refused", async () => {
  const { quote } = await findOffer(rider, { passengers: 2 });
  const fieldsOf = (travellers) =>
    rider.post("/travel/book", { quote, travellers }).catch(({ fields }) => fields);
  expect(await fieldsOf([asha])).toEqual({ travellers: expect.stringContaining("each passenger") });
  expect(await fieldsOf([asha, { name: "Ravi", gender: "male" }])).toEqual({
    "travellers.1.age": "Enter the age in years."
  });
  await expect(bookOffer(rider, { quote: `x${quote}` })).rejects.toMatchObject({ code: "offerGone" });
});

test("a flight that its airline cancels is noticed the day before", async () => {
  const booking = await bookTravel(rider);
  Object.assign(partners.orders.get(booking.id), { status: "cancelled", refund: booking.price });
  await backend.advanceTo(new Date(booking.startAt) - DAY);
  expect(await reread(booking)).toMatchObject({ status: "cancelled", refund: booking.price });
  expect(await everythingSaid()).toContain("is cancelled");
});
