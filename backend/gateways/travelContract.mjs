// What a travel partner may answer. docs/travel-partners.md explains it to their engineers.
import { amenities, perks } from "@payana/common/travel.js";
import * as z from "zod";
import { latitude, longitude, momentInput } from "../http/schemas.mjs";

const MOST_LOCATIONS = 20_000;
const MOST_RESULTS = 1000;
const HIGHEST_PRICE = 1_00_00_000_00;

const line = (most) =>
  z
    .string()
    .trim()
    .min(1)
    .max(most)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u);

const code = z.string().regex(/^[A-Z\d]{1,10}$/);
const paise = z.int().min(0).max(HIGHEST_PRICE);
const webAddress = z.url({ protocol: /^https?$/, normalize: true }).max(2000);

/** Names that Payana has no words for are dropped, so that a partner may add its own. */
const namesFrom = (known) =>
  z
    .array(z.string())
    .default([])
    .transform((names) => known.filter((name) => names.includes(name)));

const option = z.object({
  id: line(300),
  name: line(60),
  price: paise.positive(),
  left: z.int().positive().nullish(),
  perks: namesFrom(perks),
  refundable: z.boolean(),
  freeCancellationUntil: momentInput.nullish()
});

const result = (shape) =>
  z.compile(
    z
      .object({ ...shape, startAt: momentInput, endAt: momentInput, options: z.array(option).min(1).max(20) })
      .refine(({ startAt, endAt }) => startAt < endAt)
  );

const terminal = z.object({ code, name: line(100), city: line(60), lat: latitude, lng: longitude });

const journey = result({
  operator: line(60),
  number: line(20).nullish(),
  from: terminal,
  to: terminal,
  stops: z.int().min(0).max(200),
  checkInMinutes: z.int().min(0).max(360).nullish()
});

const stay = result({
  name: line(100),
  cityCode: code,
  city: line(60),
  area: line(60),
  address: line(200),
  stars: z.int().min(1).max(5).nullish(),
  rating: z.number().min(1).max(5).nullish(),
  reviews: z.int().min(0).default(0),
  pictures: z.array(webAddress).max(12).default([]),
  amenities: namesFrom(amenities)
});

export const resultFor = (mode) => (mode === "hotel" ? stay : journey);

export const location = z.object({
  code,
  name: line(100),
  city: line(60),
  aliases: z.array(line(60)).max(20).default([])
});

export const locationsAnswer = z.object({ locations: z.array(z.unknown()).max(MOST_LOCATIONS) });
export const searchAnswer = z.object({ results: z.array(z.unknown()).max(MOST_RESULTS) });
export const priceAnswer = (mode) => z.object({ result: resultFor(mode).nullable() });

export const orderAnswer = z.discriminatedUnion("status", [
  z.object({ status: z.literal("confirmed"), reference: line(40) }),
  z.object({ status: z.literal("pending"), paymentUrl: webAddress.nullish() }),
  z.object({ status: z.literal("refused") }),
  z.object({ status: z.literal("cancelled"), refund: paise })
]);

export const statusAnswer = z.union([orderAnswer, z.object({ status: z.literal("unknown") })]);

export const cancellationAnswer = z.discriminatedUnion("allowed", [
  z.object({ allowed: z.literal(true), refund: paise }),
  z.object({ allowed: z.literal(false) })
]);
