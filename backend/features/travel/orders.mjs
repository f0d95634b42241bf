import { after, before, HOUR, MINUTE } from "@payana/common/durations.js";
import { liveTravelStatuses } from "@payana/common/travel.js";
import { tellRider } from "../../realtime.mjs";
import { findUser } from "../accounts/queries.mjs";
import { announce } from "./notices.mjs";
import { changesFrom, isCancelling, pauseAfter } from "./outcomes.mjs";
import { tryPartner } from "./partners.mjs";
import { claimResend, findBooking, lockBooking, updateBooking } from "./queries.mjs";

// By then the rider may have booked elsewhere, so an order that never arrived is withdrawn.
const RESEND_FOR = 15 * MINUTE;
// Operators cancel too, and the rider should hear of it before setting off.
const LAST_LOOKS = [24 * HOUR, 5 * HOUR];
// A slow partner must not keep ride timers or sign-in codes waiting for a worker.
const BEHIND_MESSAGES = 2;

const reconcileAt = ({ jobs }, tx, id, at) =>
  jobs.add(tx, "reconcileTravelOrder", { id }, { at, priority: BEHIND_MESSAGES });

export async function sendOrder({ db, secrets }, partner, booking) {
  const { phone, email, language } = await findUser(db, booking.userId);
  return partner.order(booking.id, {
    optionId: booking.optionId,
    price: booking.price,
    travellers: secrets.unseal(booking.sealedTravellers),
    contact: { phone, email, language }
  });
}

export async function sendCancellation(partner, { id, agreedRefund }) {
  const answer = await partner.cancel(id, agreedRefund);
  return { ...answer, cancellationDeclined: answer.status === "confirmed" };
}

async function learnOutcome(services, partner, booking) {
  const { clock, config, db } = services;
  if (isCancelling(booking)) return sendCancellation(partner, booking);
  const answer = await partner.status(booking.id);
  if (answer.status !== "unknown" || booking.status !== "pending") return answer;

  const now = clock.now();
  if (now > after(booking.createdAt, RESEND_FOR)) return partner.cancel(booking.id, booking.price);
  const claimed = await claimResend(db, booking.id, {
    now,
    quietSince: before(now, config.travelDeadlineMs)
  });
  return claimed ? sendOrder(services, partner, booking) : answer;
}

/** The one place where a booking's status changes. */
function recordAnswer(services, id, answer) {
  const { clock, db } = services;
  return db.transaction(async (tx) => {
    const earlier = await lockBooking(tx, id);
    if (!earlier) return null;
    const declined = answer.cancellationDeclined && isCancelling(earlier);
    const booking = await updateBooking(tx, id, {
      ...changesFrom(earlier, answer),
      ...(declined && { agreedRefund: null, waitingSince: null }),
      answeredAt: clock.now()
    });

    const moved = booking.status !== earlier.status;
    if (moved) await announce(services, tx, booking, booking.status);
    if (declined) await announce(services, tx, booking, "notCancelled");
    if (moved || declined || booking.paymentUrl !== earlier.paymentUrl) {
      await tellRider(tx, booking.userId, "bookings", id);
    }
    if (moved && booking.status === "confirmed") {
      const looks = LAST_LOOKS.map((lead) => before(booking.startAt, lead)).filter((at) => at > clock.now());
      for (const at of looks) await reconcileAt(services, tx, id, at);
    }
    return booking;
  });
}

/**
 * Puts `question(partner)` to a booking's partner and records the answer. Gives the booking, or null
 * when no answer came. No transaction stays open while a partner thinks.
 */
export async function consult(services, booking, question) {
  const answer = await tryPartner(services, booking.partnerId, question);
  return answer ? recordAnswer(services, booking.id, answer) : null;
}

export const reconcile = async (services, booking) =>
  liveTravelStatuses.includes(booking.status)
    ? consult(services, booking, (partner) => learnOutcome(services, partner, booking))
    : booking;

/** Added before a partner is asked to act, so that a crash in between loses nothing. */
export function followUp(services, tx, { id, waitingSince }) {
  const now = services.clock.now();
  return reconcileAt(services, tx, id, after(now, pauseAfter(now - waitingSince)));
}

export async function reconcileUntilSettled(services, id) {
  const earlier = await findBooking(services.db, id);
  if (!earlier) return;
  const booking = (await reconcile(services, earlier)) ?? earlier;
  if (booking.waitingSince) await followUp(services, services.db, booking);
}
