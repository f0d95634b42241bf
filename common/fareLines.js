import { formatMoney } from "./money.js";
import { formatDistance, formatDuration } from "./units.js";

function detailOf(t, code, { rates, metres, seconds }) {
  const perKm = t("ride:perKm", { rate: formatMoney(rates.perKm) });
  switch (code) {
    case "distance":
      return { measure: formatDistance(t, metres), rate: perKm };
    case "time":
      return {
        measure: formatDuration(t, seconds),
        rate: t("ride:perMin", { rate: formatMoney(rates.perMin) })
      };
    case "package":
      return { measure: t("ride:rentalPackage", rates.package) };
    case "extraDistance":
      return { measure: formatDistance(t, Math.max(0, metres - rates.package.km * 1000)), rate: perKm };
    case "discount":
      return { measure: rates.promo?.code };
    default:
      return {};
  }
}

/**
 * A fare's lines in a rider's words: `{code, label, rate?, amount}`. It takes an estimate's option,
 * and leaves out the lines that cost nothing under its rates.
 */
export function describeFare(t, fare) {
  const { rates } = fare;
  const canCost = { distance: rates.perKm > 0, time: rates.perMin > 0, discount: Boolean(rates.promo) };
  return fare.lines
    .filter(({ code, amount }) => amount !== 0 || (canCost[code] ?? true))
    .map(({ code, amount }) => {
      const { measure, rate } = detailOf(t, code, fare);
      const name = t(`ride:line.${code}`, { minimum: formatMoney(rates.minFare) });
      return { code, label: measure ? `${name} · ${measure}` : name, rate, amount };
    });
}

/** A booked ride's lines. Once it is completed `amount` is final, beside what was `estimated`. */
export const describeRideFare = (t, { rates, estimate, final }) =>
  describeFare(t, { rates, ...(final ?? estimate) }).map((line) => ({
    ...line,
    estimated: estimate.lines.find(({ code }) => code === line.code).amount
  }));
