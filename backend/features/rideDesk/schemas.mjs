import { labelInput, optionalInput } from "@payana/common/inputs.js";
import { stuckAfterMinutes } from "@payana/common/staff.js";
import * as z from "zod";
import { pageQuery } from "../../http/paging.mjs";
import { idParams, moment, momentInput, place } from "../../http/schemas.mjs";
import { booking, exportedRide, rideSummary } from "../rides/schemas.mjs";
import { rider, scene } from "../support/schemas.mjs";
import { live } from "../tracking/schemas.mjs";
import { staffOrderSchema } from "../travel/schemas.mjs";

/** The ride's transitions that staff may make. */
export const staffActions = ["accept", "complete", "release", "lowerFare", "cancel"];

export const searchBody = pageQuery.extend({
  text: optionalInput(labelInput).describe("A phone, email or reference. Without it, the newest rides")
});
export const driverBody = z.object({ driverId: idParams.shape.id });
export const endBody = z.object({ endedAt: optionalInput(momentInput) }).nullish();

const next = z.string().nullable();
const forStaff = {
  rider: rider.nullable().describe("Null once erased, as the places are"),
  pickup: place.nullable(),
  stuck: z.enum(Object.keys(stuckAfterMinutes)).nullable()
};
const listedRide = rideSummary.extend(forStaff);
const listedOrder = staffOrderSchema.extend({ kind: z.literal("travel") });

export const ridePage = z.object({ rides: z.array(listedRide), next });
export const bookingPage = z.object({
  bookings: z.array(z.discriminatedUnion("kind", [listedRide, listedOrder])),
  next
});

const { rates, timeline, expectedEndAt, reportedEndedAt } = booking.shape;

export const deskRide = exportedRide.extend({
  ...forStaff,
  rates,
  timeline,
  expectedEndAt,
  reportedEndedAt,
  driver: scene.shape.driver,
  position: live.shape.location,
  billedUntil: moment.nullable().describe("If staff ended the trip now"),
  actions: z.array(z.enum(staffActions))
});

export const candidates = z.object({
  drivers: z.array(scene.shape.driver.unwrap().extend({ metresToPickup: z.int(), seenAt: moment }))
});
