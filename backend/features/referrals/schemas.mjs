import { firstName } from "@payana/common/names.js";
import { referralStatuses } from "@payana/common/referrals.js";
import * as z from "zod";
import { moment } from "../../http/schemas.mjs";
import { bankAccountAnswer, withdrawalSchema } from "../payouts/schemas.mjs";

const referral = z.object({
  id: z.string(),
  referrerId: z.string(),
  refereeId: z.string().nullable(),
  name: z.string().nullable().describe("The friend's first name. Null once their account is erased"),
  status: z.enum(referralStatuses),
  royalty: z.int(),
  createdAt: moment
});

export const referralsSchema = z.object({
  code: z.string(),
  link: z.string(),
  balance: z.int(),
  ...bankAccountAnswer.shape,
  latestWithdrawal: withdrawalSchema.pick({ amount: true, status: true }).nullable(),
  referrals: z.array(referral),
  next: z.string().nullable()
});

export const referralView = (row) => ({ ...row, name: row.name && firstName(row.name) });
