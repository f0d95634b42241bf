import { after, MINUTE, SECOND } from "@payana/common/durations.js";

const STALL = 20 * SECOND;
const TIME_TO_PAY = 15 * MINUTE;
const LATE_REFUND_SHARE = 0.75;

/** One partner's orders, kept in `orders` by Payana's id. */
export function createOrderDesk({ clock, orders, stock, paymentUrl }) {
  const isPast = (moment) => clock.now() >= new Date(moment);
  const change = (id, changes) => orders.set(id, { ...orders.get(id), ...changes }).get(id);
  const confirm = (id) => change(id, { status: "confirmed", reference: `P${id.slice(0, 5).toUpperCase()}` });
  const refuse = (id) => change(id, { status: "refused" });

  function status(id) {
    const order = orders.get(id) ?? { status: "unknown" };
    if (order.status !== "pending" || !isPast(order.dueAt)) return order;
    return order.paymentUrl ? refuse(id) : confirm(id);
  }

  function order(id, request) {
    if (orders.has(id)) return status(id);
    const { quirk, startAt, options } = stock.price(request.optionId);
    change(id, { status: "pending", request, startAt, option: options[0] });
    if (quirk === "refuse" || request.price !== options[0].price) return refuse(id);
    if (quirk === "stall") return change(id, { dueAt: after(clock.now(), STALL) });
    if (quirk === "pay")
      return change(id, { dueAt: after(clock.now(), TIME_TO_PAY), paymentUrl: paymentUrl(id) });
    return confirm(id);
  }

  function cancellation(id) {
    const { status: state, option, startAt } = status(id);
    if (state === "unknown" || state === "pending") return { allowed: true, refund: 0 };
    if (state !== "confirmed" || isPast(startAt)) return { allowed: false };
    if (!option.refundable) return { allowed: true, refund: 0 };
    const isFree = option.freeCancellationUntil && !isPast(option.freeCancellationUntil);
    return {
      allowed: true,
      refund: isFree ? option.price : Math.round((option.price * LATE_REFUND_SHARE) / 100) * 100
    };
  }

  function cancel(id, leastRefund) {
    const { allowed, refund } = cancellation(id);
    const declined = !allowed || (status(id).status === "confirmed" && refund < leastRefund);
    return declined ? status(id) : change(id, { status: "cancelled", refund });
  }

  const answerPayment = (id, paid) =>
    status(id).status === "pending" ? (paid ? confirm : refuse)(id) : status(id);

  return { status, order, cancellation, cancel, answerPayment };
}
