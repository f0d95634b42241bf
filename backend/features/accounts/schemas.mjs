import {
  codeInput,
  emailInput,
  nameInput,
  optionalInput,
  phoneInput,
  shortCodeInput
} from "@payana/common/inputs.js";
import { languages } from "@payana/common/text/settings.js";
import * as z from "zod";
import { moment } from "../../http/schemas.mjs";

const withAddress = (shape) =>
  z
    .object({ phone: phoneInput.optional(), email: emailInput.optional(), ...shape })
    .refine(({ phone, email }) => Boolean(phone) !== Boolean(email), "input:address");

export const addressBody = withAddress({});
export const addressAndCodeBody = withAddress({ code: codeInput });

export const profileBody = z.object({
  name: nameInput.optional(),
  email: emailInput.optional(),
  language: z.enum(languages).optional(),
  referredByCode: optionalInput(shortCodeInput)
});

export const userSchema = z.object({
  id: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  pendingEmail: z.string().nullable().describe("Given, but not yet confirmed by a code"),
  name: z.string().nullable().describe("Null until the profile step is done"),
  language: z.enum(languages),
  referralCode: z.string(),
  referredBy: z.string().nullable(),
  createdAt: moment,
  deletionRequestedAt: moment.nullable()
});

export const userView = (user) => ({
  ...user,
  email: user.email ?? user.pendingEmail,
  emailConfirmed: Boolean(user.email)
});
