import { optionalInput, shortCodeInput } from "@payana/common/inputs.js";
import { limits } from "@payana/common/limits.js";
import { emptyPlan } from "@payana/common/ridePlan.js";
import {
  bookingTypes,
  rentalPackages,
  rideKinds,
  transmissions,
  tripWays,
  vehicleClasses
} from "@payana/common/rides.js";
import * as z from "zod";
import { momentInput, pointText } from "../../http/schemas.mjs";

export const paise = z.int().describe("Paise");
export const vehicleClass = z.enum(vehicleClasses);
export const rentalPackage = z.enum(Object.keys(rentalPackages));

const stopsText = z
  .string("input:point")
  .transform((text) => text.split(/[;|]/).filter((stop) => stop.trim()))
  .pipe(z.array(pointText).max(limits.stops, "input:stops"))
  .describe("A rental's stops in order, as lat,lng;lat,lng");

export const planQuery = z.object({
  kind: z.enum(rideKinds).default(emptyPlan.kind),
  bookingType: z.enum(bookingTypes).default(emptyPlan.bookingType),
  pickup: pointText,
  destination: optionalInput(pointText),
  scheduledAt: optionalInput(momentInput),
  rentalPackage: rentalPackage.default(emptyPlan.rentalPackage),
  stops: stopsText.default([]),
  tripWay: z.enum(tripWays).default(emptyPlan.tripWay),
  returnAt: optionalInput(momentInput).describe("When a round trip starts back"),
  transmission: z.enum(transmissions).default(emptyPlan.transmission),
  hours: z.coerce
    .number("input:hours")
    .int("input:hours")
    .min(1, "input:hours")
    .max(limits.hireHours, "input:hours")
    .default(emptyPlan.hours),
  promoCode: optionalInput(shortCodeInput)
});

const ruleAmounts = { baseFare: paise, perKm: paise, perMin: paise, minFare: paise };

export const rates = z.object({
  ...ruleAmounts,
  package: z.object({ hours: z.int(), km: z.int(), price: paise }).optional(),
  promo: z.object({ code: z.string() }).optional()
});

export const fare = z.object({
  metres: z.int(),
  seconds: z.int(),
  lines: z.array(z.object({ code: z.string(), amount: paise }))
});

export const estimate = z.object({
  routeKm: z.number(),
  routeMin: z.number(),
  polyline: z.string().describe("Precision 6"),
  options: z.array(
    fare.extend({
      vehicleClass: vehicleClass.nullable().describe("Null for a hired driver"),
      seats: z.int().nullable(),
      quote: z.string(),
      total: paise,
      discount: paise,
      rates,
      promoRefusal: z.object({ code: z.string(), message: z.string() }).nullable()
    })
  )
});

export const priceList = z.object({
  rules: z.array(
    z.object({
      id: z.string(),
      bookingType: z.enum([...bookingTypes, "driverHire"]),
      vehicleClass: vehicleClass.nullable(),
      ...ruleAmounts
    })
  ),
  packages: z.array(z.object({ rentalPackage, vehicleClass, price: paise }))
});
