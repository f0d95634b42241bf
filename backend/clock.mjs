import { createServiceTime } from "@payana/common/time.js";
import { HOUR } from "@payana/common/durations.js";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import { LRUCache } from "lru-cache";

dayjs.extend(timezone);

export const systemClock = { now: () => new Date() };

/** The service's time zone: its offset, and its times in a rider's language. */
export function createZone({ config, clock }) {
  // Asking dayjs for an offset costs more than a whole poll.
  const offsets = new LRUCache({
    max: 1,
    memoMethod: () => dayjs(clock.now()).tz(config.serviceTimeZone).utcOffset()
  });
  const utcOffsetMinutes = () => offsets.memo(Math.floor(clock.now() / HOUR));

  return {
    utcOffsetMinutes,
    time: (language) => createServiceTime({ utcOffsetMinutes: utcOffsetMinutes(), language })
  };
}
