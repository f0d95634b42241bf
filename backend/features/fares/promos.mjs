import { formatMoney } from "@payana/common/money.js";
import { Refusal } from "../../refusal.mjs";
import { addPromoUses, countRiderUses, findPromo, lockPromo } from "./queries.mjs";

const refuse = (code, details) => new Refusal(409, `fares:${code}`, { field: "promoCode", ...details });

export function promoRefusal(promo, { now, riderUses, fare = Infinity }) {
  if (!promo) return refuse("promoUnknown");
  if (promo.startsAt && now < promo.startsAt) return refuse("promoNotStarted");
  if (promo.endsAt && now >= promo.endsAt) return refuse("promoExpired");
  if (riderUses >= (promo.riderLimit ?? Infinity)) return refuse("promoAlreadyUsed");
  if (promo.uses >= (promo.totalLimit ?? Infinity)) return refuse("promoUsedUp");
  if (fare < promo.minFare) return refuse("promoFareTooLow", { minimum: formatMoney(promo.minFare) });
  return null;
}

/** Gives a function from a fare to the promo's `terms` for it, or its `refusal`. */
export async function lookUpPromo({ clock, db }, code, userId) {
  if (!code) return () => ({});
  const [promo, riderUses] = await Promise.all([findPromo(db, code), countRiderUses(db, userId, code)]);
  return (fare) => {
    const refusal = promoRefusal(promo, { now: clock.now(), riderUses, fare });
    return refusal
      ? { refusal }
      : { terms: { code, flat: promo.flat, percent: promo.percent, cap: promo.cap } };
  };
}

/** Spends one use. The caller holds the rider's lock, so both limits hold under simultaneous bookings. */
export async function takePromo({ clock }, tx, code, userId) {
  const promo = await lockPromo(tx, code);
  const refusal = promoRefusal(promo, {
    now: clock.now(),
    riderUses: await countRiderUses(tx, userId, code)
  });
  if (refusal) throw refusal;
  await addPromoUses(tx, code, 1);
}

export async function giveBackPromo(tx, { ride, action }) {
  if (ride.promoCode && ["cancel", "expire"].includes(action)) await addPromoUses(tx, ride.promoCode, -1);
}
