import { SECOND } from "@payana/common/durations.js";
import { agedFix } from "@payana/common/liveRide.js";
import { useDeviceNow } from "./useDeviceNow.js";

/** A position that keeps ageing after it was received, so that it turns `stale` offline too. */
export const useAgedFix = (fix, receivedAt) => agedFix(fix, useDeviceNow(SECOND) - receivedAt);
