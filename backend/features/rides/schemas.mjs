import { digitsInput, labelInput, optionalInput } from "@payana/common/inputs.js";
import { limits } from "@payana/common/limits.js";
import {
  bookingTypes,
  largestParty,
  paymentMethods,
  rideKinds,
  rideStatuses,
  transmissions,
  tripWays
} from "@payana/common/rides.js";
import * as z from "zod";
import { moment, place } from "../../http/schemas.mjs";
import { fare, paise, rates, rentalPackage, vehicleClass } from "../fares/schemas.mjs";
import { live } from "../tracking/schemas.mjs";

const paymentMethod = z.enum(paymentMethods);
const rating = z.object({ stars: z.int(), comment: z.string().nullable() });

export const orderBody = z.object({
  quote: z.string("input:required"),
  partySize: z.int().min(1).max(largestParty).default(1),
  pickupLabel: optionalInput(labelInput),
  destinationLabel: optionalInput(labelInput),
  stopLabels: z.array(optionalInput(labelInput)).max(limits.stops, "input:stops").default([]),
  riderCar: optionalInput(labelInput).describe("For a hired driver: the car to look for"),
  travelBookingId: optionalInput(z.guid()).describe("The ticket that this cab is for")
});
export const paymentBody = z.object({ method: paymentMethod });
export const otpBody = z.object({ otp: digitsInput(new RegExp(`^\\d{${limits.otpDigits}}$`), "input:otp") });

/** The fields of a ride that its rider, its driver and staff may all read. */
export const rideSummary = z.object({
  id: z.string(),
  reference: z.string(),
  kind: z.enum(rideKinds),
  status: z.enum(rideStatuses),
  bookingType: z.enum(bookingTypes),
  tripWay: z.enum(tripWays).nullable(),
  vehicleClass: vehicleClass.nullable(),
  rentalPackage: rentalPackage.nullable(),
  transmission: z.enum(transmissions).nullable(),
  hours: z.int().nullable(),
  riderCar: z.string().nullable(),
  partySize: z.int(),
  pickup: place,
  stops: z.array(place),
  destination: place.nullable(),
  scheduledAt: moment.nullable(),
  returnAt: moment.nullable(),
  startAt: moment.describe("The scheduled time, or the time of booking"),
  estimateFare: paise,
  finalFare: paise.nullable(),
  discount: paise,
  paymentMethod: paymentMethod.nullable(),
  paidAt: moment.nullable(),
  createdAt: moment
});

const pricedRide = rideSummary.extend({
  estimate: fare,
  final: fare.extend({ distanceSource: z.enum(["gps", "partial", "estimate"]) }).nullable(),
  arrivedAt: moment.nullable(),
  startedAt: moment.nullable(),
  endedAt: moment.nullable()
});

export const driversRide = pricedRide.extend({ riderName: z.string().nullable().describe("The first name") });

export const exportedRide = pricedRide.extend({
  promoCode: z.string().nullable(),
  rating: rating.nullable(),
  polyline: z.string().nullable().describe("The way to the next place; once completed, the way driven")
});

const listedBooking = rideSummary.extend({
  userId: z.string(),
  promoCode: z.string().nullable(),
  driverId: z.string().nullable(),
  otp: z.string().nullable(),
  shareToken: z.string().nullable().describe("Null unless the ride is open and shared")
});

export const booking = exportedRide.extend({
  ...listedBooking.shape,
  rates,
  rating: rating.extend({ bookingId: z.string() }).nullable(),
  driver: z
    .object({
      id: z.string(),
      name: z.string(),
      photoUrl: z.string(),
      rating: z.number().nullable(),
      faceVerifiedAt: moment.nullable(),
      vehicleId: z.string().nullable(),
      paymentQrPayload: z.string().nullable().describe("Only while a fare is due"),
      phone: z.string().nullable().describe("Only until the ride ends")
    })
    .nullable(),
  vehicle: z
    .object({ id: z.string(), plate: z.string(), model: z.string(), vehicleClass, seats: z.int() })
    .nullable(),
  qrUrl: z.string().nullable().describe("A picture of the driver's QR code, while a fare is due"),
  upiId: z.string().nullable(),
  searchUntil: moment,
  expectedEndAt: moment,
  reportedEndedAt: moment.nullable(),
  timeline: z.array(z.object({ action: z.string(), by: z.string(), at: moment })),
  live
});

export const bookingPage = z.object({
  bookings: z.array(
    z.discriminatedUnion("kind", [
      listedBooking,
      z.looseObject({ id: z.string(), kind: z.literal("travel"), startAt: moment })
    ])
  ),
  next: z.string().nullable()
});
