import { PAISE_PER_RUPEE } from "@payana/common/money.js";

/** `paise / divisor`, rounded half up to a whole rupee. Whole numbers keep the halves exact. */
function toRupee(paise, divisor = 1) {
  const rupee = divisor * PAISE_PER_RUPEE;
  return Math.floor((paise + rupee / 2) / rupee) * PAISE_PER_RUPEE;
}

const sum = (amounts) => Object.values(amounts).reduce((total, amount) => total + amount, 0);

function meteredCharges({ baseFare, perKm, perMin, minFare }, { metres, seconds }) {
  const charges = {
    base: toRupee(baseFare),
    distance: toRupee(perKm * metres, 1000),
    time: toRupee(perMin * seconds, 60)
  };
  return { ...charges, minimumTopUp: Math.max(0, toRupee(minFare) - sum(charges)) };
}

const packageCharges = ({ package: { price, km }, perKm }, { metres }) => ({
  package: toRupee(price),
  extraDistance: toRupee(perKm * Math.max(0, metres - km * 1000), 1000)
});

function promoDiscount({ flat, percent, cap }, fare) {
  return Math.min(flat ? toRupee(flat) : toRupee(fare * percent, 100), cap ? toRupee(cap) : Infinity, fare);
}

/**
 * Prices `{metres, seconds}` under a quote's rates, for the estimate and the final fare alike. The
 * lines depend on the rates alone, so the final fare can hold none that its estimate lacked.
 * Whatever lies above `ceiling` joins the discount.
 */
export function priceFare(rates, { metres, seconds }, ceiling = Infinity) {
  const charges = (rates.package ? packageCharges : meteredCharges)(rates, { metres, seconds });
  const fare = sum(charges);
  const total = Math.min(ceiling, fare - (rates.promo ? promoDiscount(rates.promo, fare) : 0));
  const lines = Object.entries({ ...charges, discount: total - fare }).map(([code, amount]) => ({
    code,
    amount
  }));
  return { metres, seconds, lines, total, discount: fare - total };
}
