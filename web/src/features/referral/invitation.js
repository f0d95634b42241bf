import { storage } from "../../services/storage.js";

const KEY = "payana.invitation";

/** The referral code that a visitor arrived with, kept for the profile step. */
export const invitation = {
  code: () => storage.getItem(KEY) ?? "",
  keep: (code) => storage.setItem(KEY, code),
  forget: () => storage.removeItem(KEY)
};
