import { withKey } from "./client.js";

export const referralsApi = (http) => ({
  /** Gives `{code, link, balance, referrals: [{id, name, status, royalty, createdAt}], next}`. */
  list: (cursor) => http.get("/referrals", { params: { cursor } }),
  /** Gives `{bankAccount}`: null, or `{holderName, lastDigits, bankCode, verified, status, reason}`. */
  bankAccount: () => http.get("/referrals/bank-account"),
  saveBankAccount: (details) => http.put("/referrals/bank-account", details),
  /** Gives `{withdrawals: [{id, amount, status, at, lastDigits, bankReference, reason}], next}`. */
  withdrawals: (cursor) => http.get("/referrals/withdrawals", { params: { cursor } }),
  /** Withdraws the whole balance. */
  withdraw: (key) => http.post("/referrals/withdraw", {}, withKey(key))
});
