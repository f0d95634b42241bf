import { limits } from "@payana/common/limits.js";
import { randomDigits } from "../../secrets.mjs";

/** Never the one that it replaces. */
export function newOtp(previous) {
  const otp = randomDigits(limits.otpDigits);
  return otp === previous ? newOtp(previous) : otp;
}
