import { SECOND } from "@payana/common/durations.js";
import { formatMoney } from "@payana/common/money.js";
import { beforeEach, expect, test } from "vitest";
import { race } from "../../../../test/support/caller.mjs";
import { lastMessage, newRider } from "../../../../test/support/riders.mjs";
import { actsThen, bookTravel, faults } from "../../../../test/support/travel.mjs";
import { useTravelBackend } from "../../../../test/support/travelBackend.mjs";

const { backend, partners } = useTravelBackend();
let rider;
let booking;
beforeEach(async () => {
  rider = await newRider(backend);
  booking = await bookTravel(rider);
});

const path = (part = "") => `/travel/bookings/${booking.id}${part}`;
const cancel = (refund = booking.price) => rider.post(path("/cancel"), { refund });

test("the refund is shown first, and cancelling twice is harmless", async () => {
  expect(await rider.get(path("/cancellation"))).toEqual({ refund: booking.price });
  const cancelled = await cancel();
  expect(cancelled).toMatchObject({
    status: "cancelled",
    refund: booking.price,
    reference: booking.reference
  });
  expect(await cancel()).toEqual(cancelled);
  expect((await lastMessage(backend, rider.user.phone)).text).toContain(formatMoney(booking.price));
  expect((await bookTravel(rider)).status).toBe("confirmed");
});

test.each([
  ["never arrived", faults.down],
  ["lost its answer", actsThen(faults.down)]
])("a cancellation that %s is seen through", async (_, fault) => {
  partners.intercept({ cancel: fault });
  expect(await cancel()).toMatchObject({ status: "confirmed", waitingFor: "cancellation", canCancel: false });
  partners.intercept();
  await backend.advance(10 * SECOND);
  expect(await rider.get(path())).toMatchObject({ status: "cancelled", waitingFor: null });
});

test("a cancellation that the partner declines leaves the ticket standing, and says so", async () => {
  partners.intercept({ cancel: () => partners.orders.get(booking.id) });
  await expect(cancel()).rejects.toMatchObject({ code: "notCancellable" });
  expect(await rider.get(path())).toMatchObject({ status: "confirmed", waitingFor: null, canCancel: true });
  expect((await lastMessage(backend, rider.user.phone)).text).toContain("still stands");
});

test("an unpaid order can be dropped", async () => {
  booking = await bookTravel(rider, { quirk: "pay" });
  expect(await cancel(0)).toMatchObject({ status: "cancelled", paymentUrl: null });
});

test("another rider can neither see nor change the booking", async () => {
  const other = await newRider(backend);
  const { lost } = await race([
    other.get(path()),
    other.post(path("/refresh")),
    other.get(path("/cancellation")),
    other.post(path("/cancel"), { refund: 0 }),
    other.get(path("/cab"), { pickup: "12.97,77.59" })
  ]);
  expect(lost.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test("a refund that fell needs new consent, and none is offered after departure", async () => {
  await backend.advanceTo(booking.summary.option.freeCancellationUntil);
  const { code, details } = await cancel().catch((refusal) => refusal);
  expect(code).toBe("refundFell");
  expect(details.refund / booking.price).toBeCloseTo(0.75);

  await backend.advanceTo(booking.startAt);
  await expect(cancel(0)).rejects.toMatchObject({ code: "notCancellable" });
  expect((await rider.get(path())).status).toBe("confirmed");
});
