import { formatMoney } from "@payana/common/money.js";
import { tellRider } from "../../realtime.mjs";
import { found, Refusal } from "../../refusal.mjs";
import { consult, followUp, sendCancellation } from "./orders.mjs";
import { canCancel, isCancelling } from "./outcomes.mjs";
import { askPartner } from "./partners.mjs";
import { lockBooking, updateBooking } from "./queries.mjs";

/** What the partner would give back now. */
export async function refundFor(services, booking) {
  const terms =
    canCancel(booking, services.clock.now()) &&
    (await askPartner(services, booking.partnerId, (partner) => partner.cancellation(booking.id)));
  if (!terms.allowed) throw new Refusal(409, "travel:notCancellable");
  return terms.refund;
}

function noteCancellation(services, id, agreedRefund) {
  const now = services.clock.now();
  return services.db.transaction(async (tx) => {
    const current = found(await lockBooking(tx, id));
    if (!canCancel(current, now)) return current;
    const booking = await updateBooking(tx, id, { agreedRefund, waitingSince: now });
    await followUp(services, tx, booking);
    await tellRider(tx, booking.userId, "bookings", id);
    return booking;
  });
}

/** Cancels for no less than the refund that the rider was shown. Asking twice is harmless. */
export async function cancel(services, booking, shownRefund) {
  if (booking.status === "cancelled" || isCancelling(booking)) return booking;
  const refund = await refundFor(services, booking);
  if (refund < shownRefund) {
    throw new Refusal(409, "travel:refundFell", { refund, now: formatMoney(refund) });
  }

  // A pending order may be paid for before our request arrives. It must then come back in full.
  const noted = await noteCancellation(
    services,
    booking.id,
    booking.status === "pending" ? refund || booking.price : refund
  );
  if (!isCancelling(noted)) return noted;
  const answered = await consult(services, noted, (partner) => sendCancellation(partner, noted));
  if (answered?.status === "confirmed" && !isCancelling(answered))
    throw new Refusal(409, "travel:notCancellable");
  return answered ?? noted;
}
