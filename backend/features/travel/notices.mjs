import { formatMoney } from "@payana/common/money.js";
import { travelTitle } from "@payana/common/travel.js";
import { findUser } from "../accounts/queries.mjs";

/** Tells a rider whose app may be closed. `user.email` is only ever a confirmed address. */
export async function announce({ outbox, secrets, zone }, tx, booking, news) {
  const { id: userId, phone, email, language } = await findUser(tx, booking.userId);
  const { summary } = booking;
  const { dateTime } = zone.time(language);
  const values = {
    ...summary,
    title: travelTitle(summary),
    reference: booking.reference,
    start: dateTime(booking.startAt),
    end: dateTime(booking.endAt),
    party: booking.passengers,
    names: secrets
      .unseal(booking.sealedTravellers)
      .map(({ name }) => name)
      .join(", "),
    price: formatMoney(booking.price),
    refund: formatMoney(booking.refund ?? 0)
  };
  const notice = { template: `travel:${news}`, values, language, userId };
  const confirmation = booking.mode === "hotel" ? "travel:voucher" : "travel:ticket";

  if (phone) await outbox.sms(tx, { ...notice, to: phone });
  if (email)
    await outbox.mail(tx, { ...notice, to: email, ...(news === "confirmed" && { template: confirmation }) });
}
