import * as z from "zod";
import { nameInput, plainDigits } from "./inputs.js";
import { limits } from "./limits.js";
import { daysBetween, genders, journeyModes } from "./travel.js";

const OLDEST = 120;

const countInput = (least, most, error) => z.int(error).min(least, error).max(most, error);
const between = (value, least, most) => value >= least && value <= most;

const dateInput = z.iso.date("input:travelDate");
const placeInput = z
  .string("input:travelPlace")
  .trim()
  .toUpperCase()
  .regex(/^[A-Z\d]{1,10}$/, "input:travelPlace");

const journeySearchInput = z
  .object({
    mode: z.enum(journeyModes),
    from: placeInput,
    to: placeInput,
    date: dateInput,
    passengers: countInput(1, limits.passengers, "input:passengers")
  })
  .refine(({ from, to }) => from !== to, { path: ["to"], error: "input:samePlace" });

const staySearchInput = z
  .object({
    mode: z.literal("hotel"),
    city: placeInput,
    checkIn: dateInput,
    checkOut: dateInput,
    rooms: countInput(1, limits.rooms, "input:rooms"),
    guests: z.int("input:guests")
  })
  .refine(({ checkIn, checkOut }) => between(daysBetween(checkIn, checkOut), 1, limits.nights), {
    path: ["checkOut"],
    error: "input:nights"
  })
  .refine(({ rooms, guests }) => between(guests, rooms, rooms * limits.guestsPerRoom), {
    path: ["guests"],
    error: "input:guests"
  });

export const travelSearchInput = z.discriminatedUnion("mode", [journeySearchInput, staySearchInput]);

export const isBookableDate = (date, today) => between(daysBetween(today, date), 0, limits.travelDaysAhead);

const readAge = (typed) =>
  typeof typed === "string" && /^\p{Nd}+$/u.test(typed.trim()) ? Number(plainDigits(typed)) : typed;

export const passengerInput = z.object({
  name: nameInput,
  age: z.preprocess(readAge, countInput(0, OLDEST, "input:age")),
  gender: z.enum(genders, "input:gender")
});

/** A ticket names every passenger. A hotel asks only for one guest in each room. */
export const travellerInput = (mode) =>
  mode === "hotel" ? passengerInput.pick({ name: true }) : passengerInput;
