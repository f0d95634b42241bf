import { rentalPackages, seatsByClass, vehicleClasses } from "@payana/common/rides.js";
import { describeRefusal } from "../../http/errors.mjs";
import { text } from "../../text.mjs";
import { priceFare } from "./pricing.mjs";
import { lookUpPromo } from "./promos.mjs";
import { findRules } from "./queries.mjs";
import { issueQuote } from "./quotes.mjs";
import { planTrip } from "./trip.mjs";

export const bySize = (a, b) =>
  vehicleClasses.indexOf(a.vehicleClass) - vehicleClasses.indexOf(b.vehicleClass);

/** Routes once, and prices every class that has a rule for this kind of ride. */
export async function estimateFares(services, plan, { userId, language }) {
  const ruleType = plan.kind === "driverHire" ? plan.kind : plan.bookingType;
  const rentalPackage = ruleType === "rental" ? plan.rentalPackage : null;
  const [{ trip, usage, polyline }, rules, promoFor] = await Promise.all([
    planTrip(services, plan),
    findRules(services.db, ruleType, rentalPackage),
    lookUpPromo(services, plan.promoCode, userId)
  ]);

  function optionFor({ vehicleClass, price, ...rule }) {
    const listed = rentalPackage ? { ...rule, package: { ...rentalPackages[rentalPackage], price } } : rule;
    const { terms, refusal } = promoFor(priceFare(listed, usage).total);
    const rates = { ...listed, promo: terms };
    return {
      vehicleClass,
      seats: seatsByClass[vehicleClass] ?? null,
      quote: issueQuote(services, { trip: { ...trip, vehicleClass }, usage, rates }),
      rates,
      ...priceFare(rates, usage),
      promoRefusal: refusal ? describeRefusal(refusal, text.getFixedT(language)) : null
    };
  }

  return {
    routeKm: usage.metres / 1000,
    routeMin: trip.drivingSeconds / 60,
    polyline,
    options: rules.sort(bySize).map(optionFor)
  };
}
