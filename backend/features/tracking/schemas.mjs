import { limits } from "@payana/common/limits.js";
import { rideStatuses } from "@payana/common/rides.js";
import * as z from "zod";
import { moment, momentInput, point } from "../../http/schemas.mjs";
import { paise } from "../fares/schemas.mjs";

const fix = point.extend({
  at: momentInput,
  // Phones report a heading that they do not know as null or -1.
  heading: z.number().min(-1).max(360).nullish(),
  accuracy: z.number().min(0).max(1e7).nullish().describe("Metres")
});

export const fixBatch = z.array(z.unknown()).max(limits.fixesPerBatch, "input:fixes").pipe(z.array(fix));

export const live = z.object({
  status: z.enum(rideStatuses),
  version: z.int().describe("Rises with each change to the booking"),
  routeVersion: z.int().describe("Changes with the booking's polyline"),
  location: point
    .extend({
      bookingId: z.string(),
      heading: z.int(),
      at: moment,
      ageSeconds: z.int().describe("Since the GPS fix")
    })
    .nullable(),
  etaSeconds: z.int().nullable().describe("To the pickup, then to the next place"),
  placesReached: z.int(),
  soFar: z.object({ metres: z.int(), seconds: z.int(), total: paise }).nullable(),
  flags: z.record(z.string(), z.unknown())
});
