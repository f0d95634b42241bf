import { HOUR, SECOND } from "@payana/common/durations.js";

const SHORTEST_PAUSE = 10 * SECOND;
const LONGEST_PAUSE = HOUR;

/** By the booking's status, then the partner's. Answers arrive in any order, so none leads backwards. */
const transitions = {
  pending: { confirmed: "confirmed", refused: "failed", cancelled: "cancelled" },
  confirmed: { cancelled: "cancelled" }
};

/** What a partner's answer about an order changes in its booking. */
export function changesFrom(booking, answer) {
  const status = transitions[booking.status]?.[answer.status];
  if (!status) return booking.status === "pending" ? { paymentUrl: answer.paymentUrl ?? null } : {};
  const stillCancelling = status === "confirmed" && isCancelling(booking);
  return {
    status,
    reference: answer.reference ?? booking.reference,
    refund: answer.refund ?? null,
    paymentUrl: null,
    ...(!stillCancelling && { agreedRefund: null, waitingSince: null })
  };
}

export const isCancelling = ({ agreedRefund }) => agreedRefund !== null;

export const canCancel = (booking, now) =>
  !isCancelling(booking) &&
  (booking.status === "pending" || (booking.status === "confirmed" && booking.startAt > now));

export function waitingFor(booking) {
  if (isCancelling(booking)) return "cancellation";
  if (booking.status !== "pending") return null;
  return booking.paymentUrl ? "payment" : "confirmation";
}

/** The longer a partner has kept us waiting, the less often we ask. */
export const pauseAfter = (waitedMs) => Math.min(LONGEST_PAUSE, Math.max(SHORTEST_PAUSE, waitedMs / 4));
