import { SECOND, secondsBetween } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { useDeviceNow } from "./useDeviceNow.js";

/** A position whose `ageSeconds` keep counting after it was received, so that it turns `stale` offline too. */
export function useAgedFix(fix, receivedAt) {
  const now = useDeviceNow(SECOND);
  if (!fix) return null;
  const ageSeconds = fix.ageSeconds + Math.max(0, secondsBetween(receivedAt, now));
  return { ...fix, ageSeconds, stale: ageSeconds > limits.staleSeconds };
}
