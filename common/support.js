import * as z from "zod";
import { commentInput, nameInput, optionalInput, phoneInput } from "./inputs.js";

/** General support's hours on a working day, in the service's zone. */
export const supportHours = { from: "10:00", until: "18:00" };

/** What Home safe counts as night, in the service's zone. */
export const nightHours = { from: "21:00", until: "06:00" };

export const rideTicketTypes = ["identityReport", "lostItem", "fareQuestion"];
export const ticketTypes = ["emergency", "general", "feedback", ...rideTicketTypes];

/** Why Ride watch asks "Are you OK?". */
export const watchReasons = ["offRoute", "standingStill", "endedFar"];

export const contactForm = z.object({ name: nameInput, phone: phoneInput });
export const ticketTextForm = z.object({ text: commentInput });
export const reportForm = z.object({ text: optionalInput(commentInput) });
export const holidayForm = z.object({
  day: z.iso.date("input:required").regex(/^2/, "input:required"),
  name: nameInput
});

/** `clockTime` reads like "04:30". */
export const isNight = (clockTime) => clockTime >= nightHours.from || clockTime < nightHours.until;
