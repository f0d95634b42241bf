// The API takes paise and numbers, and the desk's forms take what people type. Each set of rules is
// built from a reader for one or the other, so that "50" can never be taken for 50 paise.
import * as z from "zod";
import { optionalInput, plainDigits, shortCodeInput } from "./inputs.js";
import { limits } from "./limits.js";
import { PAISE_PER_RUPEE } from "./money.js";
import { rentalPackages } from "./rides.js";

const GROUPED_NUMBER = /^(?=.)(\d+|[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3})?(\.\d{1,2})?$/;

/** A typed number times `scale`, with its `unit` dropped. `12,50` and `1.200` are ambiguous, so they are refused. */
const typedNumber = ({ error, unit = "", scale = 1 }) =>
  z
    .string(error)
    .overwrite((text) =>
      text
        .normalize("NFKC")
        .trim()
        .replace(unit, "")
        .trim()
        .replace(/\p{Nd}+/gu, plainDigits)
    )
    .regex(GROUPED_NUMBER, error)
    .transform((text) => Number((text.replace(/[, ]/g, "") * scale).toFixed(2)));

export const asTyped = {
  amount: typedNumber({
    error: "input:rupees",
    unit: /^(₹|rs\.?|inr|रु\.?)|(\/-|₹|rs\.?|rupees?|रुपये)$/gi,
    scale: PAISE_PER_RUPEE
  }),
  percent: typedNumber({ error: "input:percent", unit: /%$/ }),
  count: typedNumber({ error: "input:count" })
};

export const asSent = {
  amount: z.number("input:paise"),
  percent: z.number("input:percent"),
  count: z.number("input:count")
};

const between = (least, most, error) => z.int(error).min(least, error).max(most, error);

// A fare's lines are whole rupees, so only a rate can have paise.
const wholeRupees = (read) =>
  read.amount.pipe(
    between(0, limits.priceRupees * PAISE_PER_RUPEE, "input:price").multipleOf(PAISE_PER_RUPEE, "input:price")
  );
const rate = (read) => read.amount.pipe(between(0, limits.rateRupees * PAISE_PER_RUPEE, "input:rate"));
const aboveZero = (input) => input.refine((amount) => amount > 0, "input:aboveZero");

/** What staff may set for a booking type. Outstation has no `perMin`, or a long trip would bill its nights. */
export function fareRuleInput(read, bookingType) {
  const price = aboveZero(wholeRupees(read));
  if (bookingType === "rental") {
    const packages = Object.keys(rentalPackages).map((name) => [name, price]);
    return z.strictObject({ ...Object.fromEntries(packages), perKm: rate(read) });
  }
  return z.strictObject({
    baseFare: wholeRupees(read),
    perKm: rate(read),
    ...(bookingType !== "outstation" && { perMin: rate(read) }),
    minFare: price
  });
}

export function promoInput(read, moment) {
  const limit = optionalInput(read.count.pipe(between(1, limits.promoUses, "input:count")));
  return z
    .object({
      code: shortCodeInput.regex(/^[A-Z\d]+$/, "input:promoCode"),
      flat: optionalInput(aboveZero(wholeRupees(read))),
      percent: optionalInput(read.percent.pipe(between(1, 100, "input:percent"))),
      cap: optionalInput(aboveZero(wholeRupees(read))),
      minFare: optionalInput(wholeRupees(read)),
      startsAt: optionalInput(moment),
      endsAt: optionalInput(moment),
      riderLimit: limit,
      totalLimit: limit
    })
    .refine(({ flat, percent }) => !flat !== !percent, { path: ["flat"], error: "input:flatOrPercent" })
    .refine(({ startsAt, endsAt }) => !(endsAt <= startsAt), {
      path: ["endsAt"],
      error: "input:endsTooSoon"
    });
}

export const loweredFareInput = (read) => z.object({ total: read.amount });
