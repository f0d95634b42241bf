// What people type, cleaned and checked once for forms and the server. Errors are catalogue keys.
import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import * as z from "zod";
import { limits } from "./limits.js";

// Each Indian script keeps its ten digits at the same place in its Unicode block.
const latinDigit = (digit) => (digit.codePointAt(0) % 16) - 6;

/** Drops the spaces and dashes between digits, and reads the digits of any Indian script. */
export const plainDigits = (text) =>
  text
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}]/gu, "")
    .replace(/(?=\p{Nd})[\u0966-\u0d6f]/gu, latinDigit);

export const phoneInput = z
  .string("input:phone")
  .max(40, "input:phone")
  .transform((text, context) => {
    const phone = parsePhoneNumberFromString(plainDigits(text), "IN");
    if (phone?.country === "IN" && phone.isValid()) return phone.number;
    context.addIssue("input:phone");
    return z.NEVER;
  });

export const emailInput = z
  .string("input:email")
  .trim()
  .toLowerCase()
  .max(254, "input:email")
  .pipe(z.email("input:email"));

export const digitsInput = (pattern, error) => z.string(error).overwrite(plainDigits).regex(pattern, error);

export const codeInput = digitsInput(new RegExp(`^\\d{${limits.codeDigits}}$`), "input:code");

const lineInput = (most, error) =>
  z
    .string(error)
    .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .min(1, error)
    .max(most, error);

export const nameInput = lineInput(limits.name, "input:name");
export const labelInput = lineInput(limits.label, "input:label");

const paragraphInput = (most, error) => z.string(error).trim().min(1, error).max(most, error);

export const messageInput = paragraphInput(limits.message, "input:message");
export const commentInput = paragraphInput(limits.comment, "input:comment");

/** Promo, referral and bank codes, which ignore case and outer spaces. */
export const shortCodeInput = lineInput(limits.shortCode, "input:shortCode").toUpperCase();

/** A field that may be left out, null or blank. */
export const optionalInput = (input) =>
  z
    .preprocess(
      (value) => (value === null || (typeof value === "string" && !value.trim()) ? undefined : value),
      input.optional()
    )
    .optional();

export const profileStepInput = z.object({
  name: nameInput,
  email: emailInput,
  referredByCode: optionalInput(shortCodeInput)
});

export const ratingInput = z.object({
  stars: z.int("input:stars").min(1, "input:stars").max(5, "input:stars"),
  comment: optionalInput(commentInput)
});
