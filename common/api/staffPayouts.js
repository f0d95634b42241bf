import { withKey } from "./client.js";

/** For the finance and admin roles. The forms' rules are in referrals.js; the change topic is "payouts". */
export const staffPayoutsApi = (http) => ({
  /**
   * Those still to verify, oldest first:
   * `{bankAccounts: [{id, rider: {name, phone}, holderName, lastDigits, bankCode, createdAt}], next}`.
   * An edit gives an account a new id, so calls with the old one are refused with `detailsChanged`.
   */
  bankAccounts: (cursor) => http.get("/staff/bank-accounts", { params: { cursor } }),
  /** Gives `{accountNumber}`, and is written to the audit log. */
  revealNumber: (id) => http.post(`/staff/bank-accounts/${id}/number`),
  verifyAccount: (id, nameAtBank) => http.post(`/staff/bank-accounts/${id}/verify`, { nameAtBank }),
  rejectAccount: (id, reason) => http.post(`/staff/bank-accounts/${id}/reject`, { reason }),

  /**
   * One batch's withdrawals or, with no `batchId`, those that wait for a batch: `{withdrawals: [{id,
   * reference, amount, status, at, holderName, lastDigits, bankCode, bankReference, reason}], next}`.
   * The bank details of an erased rider's settled withdrawal are null.
   */
  withdrawals: ({ batchId, cursor } = {}) => http.get("/staff/withdrawals", { params: { batchId, cursor } }),
  markPaid: (id, bankReference) => http.post(`/staff/withdrawals/${id}/paid`, { bankReference }),
  rejectWithdrawal: (id, reason) => http.post(`/staff/withdrawals/${id}/reject`, { reason }),

  /** Gives `{waiting: {count, total}, batches: [{id, number, count, total, unsettled, createdAt}], next}`. */
  batches: (cursor) => http.get("/staff/payout-batches", { params: { cursor } }),
  /** Puts the waiting withdrawals in a new batch, and gives it. */
  createBatch: (key) => http.post("/staff/payout-batches", {}, withKey(key)),
  /** Gives `{fileName, csv}` of the batch's unsettled withdrawals, and is written to the audit log. */
  batchFile: (id) => http.post(`/staff/payout-batches/${id}/file`)
});
