import { bankAccountStatuses, withdrawalStatuses } from "@payana/common/referrals.js";
import * as z from "zod";
import { moment } from "../../http/schemas.mjs";

const SHOWN_DIGITS = 4;

const page = (shape) => z.object({ ...shape, next: z.string().nullable() });

const bankAccount = z.object({
  userId: z.string(),
  holderName: z.string(),
  accountNumber: z.string().describe("Masked except for lastDigits"),
  lastDigits: z.string(),
  bankCode: z.string(),
  verified: z.boolean(),
  status: z.enum(bankAccountStatuses),
  reason: z.string().nullable().describe("Why staff could not verify it"),
  createdAt: moment
});

export const bankAccountAnswer = z.object({ bankAccount: bankAccount.nullable() });

export const uncheckedAccountsPage = page({
  bankAccounts: z.array(
    bankAccount.extend({
      id: z.string(),
      rider: z.object({ name: z.string().nullable(), phone: z.string() })
    })
  )
});

export const withdrawalSchema = z.object({
  id: z.string(),
  userId: z.string().nullable().describe("Null once the account is erased"),
  reference: z.string(),
  amount: z.int(),
  status: z.enum(withdrawalStatuses),
  at: moment,
  settledAt: moment.nullable(),
  holderName: z.string().nullable(),
  lastDigits: z.string().nullable(),
  bankCode: z.string().nullable(),
  bankReference: z.string().nullable(),
  reason: z.string().nullable()
});

export const withdrawalsPage = page({ withdrawals: z.array(withdrawalSchema) });

const figures = z.object({ count: z.int(), total: z.int() });

export const batchSchema = figures.extend({
  id: z.string(),
  number: z.int(),
  unsettled: z.int(),
  createdAt: moment
});

export const batchesPage = page({ waiting: figures, batches: z.array(batchSchema) });

export function maskedDetails({ secrets }, sealed) {
  if (!sealed) return { holderName: null, lastDigits: null, bankCode: null };
  const { accountNumber, ...details } = secrets.unseal(sealed);
  const lastDigits = accountNumber.slice(-SHOWN_DIGITS);
  return { ...details, lastDigits, accountNumber: lastDigits.padStart(accountNumber.length, "X") };
}

export const bankAccountView = (services, account) =>
  account && {
    ...account,
    ...maskedDetails(services, account.details),
    verified: account.status === "verified"
  };

export const withdrawalView = (services, withdrawal) => ({
  ...withdrawal,
  ...maskedDetails(services, withdrawal.payee)
});

export const withdrawalsView = (services, { items, next }) => ({
  withdrawals: items.map((withdrawal) => withdrawalView(services, withdrawal)),
  next
});
