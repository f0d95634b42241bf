import { limits } from "@payana/common/limits.js";
import { rideStatuses } from "@payana/common/rides.js";
import { amenities, genders, perks, travelModes, travelStatuses } from "@payana/common/travel.js";
import { passengerInput } from "@payana/common/travelInputs.js";
import * as z from "zod";
import { moment, place } from "../../http/schemas.mjs";

const mode = z.enum(travelModes);
const location = z.object({ code: z.string(), name: z.string(), city: z.string() });

const option = z.object({
  name: z.string(),
  price: z.int().describe("Paise for the whole party and stay, with tax"),
  left: z.int().nullish(),
  perks: z.array(z.enum(perks)),
  refundable: z.boolean(),
  freeCancellationUntil: moment.nullish()
});

const journey = z.object({
  operator: z.string(),
  number: z.string().nullish(),
  from: location,
  to: location,
  stops: z.int()
});

const stay = z.object({
  name: z.string(),
  city: z.string(),
  area: z.string(),
  address: z.string(),
  stars: z.int().nullish(),
  rating: z.number().nullish(),
  reviews: z.int(),
  pictures: z.array(z.string()),
  amenities: z.array(z.enum(amenities))
});

const journeyOrStay = (shape) =>
  z.union([journey, stay].map((facts) => facts.extend({ ...shape, partnerName: z.string() })));

export const modesSchema = z.object({ modes: z.array(mode) });

export const locationsQuery = z.object({
  mode,
  q: z.string().trim().max(limits.name, "input:name").default("")
});
export const locationsSchema = z.object({ locations: z.array(location) });

export const resultsSchema = z.object({
  results: z.array(
    journeyOrStay({
      id: z.string(),
      startAt: moment,
      endAt: moment,
      options: z.array(option.extend({ quote: z.string() }))
    })
  ),
  partial: z.boolean().describe("A partner did not answer in time")
});

export const bookBody = z.object({
  quote: z.string().max(2000),
  travellers: z
    .array(passengerInput.partial({ age: true, gender: true }))
    .max(limits.passengers, "input:passengers")
    .describe("Every passenger with age and gender, or the name of one guest for each room")
});

export const refundSchema = z.object({ refund: z.int().min(0) });

export const travelBookingSchema = z.object({
  id: z.string(),
  kind: z.literal("travel"),
  userId: z.string(),
  mode,
  reference: z.string().nullable(),
  summary: journeyOrStay({ option, rooms: z.int().optional() }),
  fromCode: z.string().nullable(),
  toCode: z.string().nullable(),
  startAt: moment,
  endAt: moment,
  passengers: z.int(),
  travellers: z.array(
    z.object({ name: z.string(), age: z.int().optional(), gender: z.enum(genders).optional() })
  ),
  price: z.int(),
  status: z.enum(travelStatuses),
  waitingFor: z.enum(["confirmation", "payment", "cancellation"]).nullable(),
  paymentUrl: z.string().nullable(),
  refund: z.int().nullable(),
  canCancel: z.boolean(),
  createdAt: moment
});

export const detailSchema = travelBookingSchema.extend({
  cab: z.object({ id: z.string(), status: z.enum(rideStatuses), scheduledAt: moment.nullable() }).nullable(),
  canAddCab: z.boolean()
});

export const cabPlanSchema = z.object({
  destination: place,
  scheduledAt: moment.nullable().describe("Null when it is time to leave now"),
  partySize: z.int(),
  driveSeconds: z.int(),
  reachBy: moment,
  late: z.boolean().describe("Even a cab taken now may arrive after reachBy")
});

export const staffOrderSchema = travelBookingSchema
  .pick({
    id: true,
    mode: true,
    reference: true,
    fromCode: true,
    toCode: true,
    passengers: true,
    price: true,
    refund: true,
    startAt: true,
    endAt: true,
    createdAt: true,
    status: true,
    waitingFor: true
  })
  .extend({
    title: z.string(),
    partnerName: z.string(),
    waitingSince: moment.nullable(),
    answeredAt: moment.nullable(),
    rider: z.object({ id: z.string(), name: z.string().nullable(), phone: z.string().nullable() })
  });
