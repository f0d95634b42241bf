// A quote freezes its rates and its promo's terms, so nothing here touches a booked ride.
import { isDeepStrictEqual } from "node:util";
import { tellStaff } from "../../realtime.mjs";
import { found, Refusal } from "../../refusal.mjs";
import { audit } from "../staff/audit.mjs";
import { insertPromo, lockPromoById, lockRule, updatePackages, updatePromo, updateRule } from "./queries.mjs";

const noTerms = {
  flat: null,
  percent: null,
  cap: null,
  minFare: 0,
  startsAt: null,
  endsAt: null,
  riderLimit: null,
  totalLimit: null
};

const termsOf = (promo) =>
  Object.fromEntries(Object.entries(noTerms).map(([name, none]) => [name, promo[name] ?? none]));

/** The values that differ, before and after, for the audit log. */
function difference(earlier, later) {
  const names = Object.keys(later).filter((name) => !isDeepStrictEqual(earlier[name], later[name]));
  const pick = (values) => Object.fromEntries(names.map((name) => [name, values[name]]));
  return { from: pick(earlier), to: pick(later) };
}

async function record(services, tx, ...entry) {
  await audit(services, tx, ...entry);
  await tellStaff(tx, "prices");
}

export async function saveRule(services, tx, member, { amounts, ...wanted }) {
  const { id, bookingType, vehicleClass, ...earlier } = found(await lockRule(tx, wanted));
  const { baseFare, perKm, perMin, minFare } = amounts;
  await updateRule(tx, id, { baseFare, perKm, perMin, minFare });
  for (const { rentalPackage, price } of await updatePackages(tx, vehicleClass, amounts)) {
    earlier[rentalPackage] = price;
  }
  const details = { bookingType, vehicleClass, ...difference(earlier, amounts) };
  await record(services, tx, member, "fareRule.save", id, details);
}

export async function addPromo(services, tx, member, { id, code, ...given }) {
  const terms = termsOf(given);
  const promo = await insertPromo(tx, { id, code, ...terms, createdAt: services.clock.now() });
  if (!promo) throw new Refusal(409, "staff:promoTaken", { field: "code" });
  await record(services, tx, member, "promo.add", id, { name: code, ...difference(noTerms, terms) });
  return promo;
}

export async function savePromo(services, tx, member, { id, code, ...given }) {
  const earlier = found(await lockPromoById(tx, id));
  // Rides name their promo by its code, and each rider's uses are counted by it.
  if (code !== earlier.code) throw new Refusal(409, "staff:promoRenamed", { field: "code" });
  const terms = termsOf(given);
  await record(services, tx, member, "promo.save", id, { name: code, ...difference(earlier, terms) });
  return updatePromo(tx, id, terms);
}

export async function endPromo(services, tx, member, { id }) {
  const promo = found(await lockPromoById(tx, id));
  const now = services.clock.now();
  if (promo.endsAt && promo.endsAt <= now) return promo;
  await record(services, tx, member, "promo.end", id, { name: promo.code });
  return updatePromo(tx, id, { startsAt: promo.startsAt < now ? promo.startsAt : null, endsAt: now });
}
