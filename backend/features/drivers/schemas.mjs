import { labelInput, nameInput, phoneInput } from "@payana/common/inputs.js";
import { transmissions, vehicleClasses } from "@payana/common/rides.js";
import * as z from "zod";
import { momentInput } from "../../http/schemas.mjs";

// The most that a QR code holds at medium error correction is 2,331 bytes.
const QR_BYTES = 2000;

export const driverRecord = z.object({
  name: nameInput,
  phone: phoneInput,
  photoUrl: z.url({ protocol: /^https?$/ }).max(2000),
  rating: z.number().min(0).max(5).nullable().default(null),
  faceVerifiedAt: momentInput.nullable().default(null),
  paymentQrPayload: z
    .string()
    .min(1)
    .refine((text) => Buffer.byteLength(text) <= QR_BYTES, `must be at most ${QR_BYTES} bytes`),
  vehicle: z
    .object({
      id: labelInput,
      plate: labelInput,
      model: labelInput,
      vehicleClass: z.enum(vehicleClasses),
      seats: z.int().min(1).max(20)
    })
    .nullable()
    .default(null),
  transmissions: z
    .array(z.enum(transmissions))
    .max(transmissions.length)
    .default([])
    .describe("The kinds of rider's car that this driver takes on hire"),
  experienceYears: z.number().min(0).max(80).default(0),
  suspended: z.boolean().default(false)
});
