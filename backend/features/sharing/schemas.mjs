import { rideKinds, rideStatuses } from "@payana/common/rides.js";
import * as z from "zod";
import { moment, place, point } from "../../http/schemas.mjs";

export const position = point.extend({
  heading: z.int(),
  at: moment,
  ageSeconds: z.int(),
  source: z.enum(["driver", "rider"])
});

export const tripOutline = z.object({
  status: z.enum(rideStatuses),
  kind: z.enum(rideKinds),
  pickup: place,
  stops: z.array(place),
  destination: place.nullable(),
  polyline: z.string().nullable(),
  etaSeconds: z.int().nullable()
});

const sharedTrip = tripOutline.extend({
  driver: z.object({ name: z.string(), photoUrl: z.string(), rating: z.number().nullable() }).nullable(),
  vehicle: z.object({ plate: z.string(), model: z.string() }).nullable()
});

export const shared = z.discriminatedUnion("ended", [
  z.object({ ended: z.literal(true) }),
  z.object({
    ended: z.literal(false),
    now: moment,
    sos: z.boolean(),
    riderName: z.string().nullable().describe("The first name"),
    trip: sharedTrip.nullable().describe("An SOS link keeps it after the trip has ended"),
    position: position.nullable()
  })
]);
