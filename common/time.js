import dayjs from "dayjs";
import "dayjs/locale/hi.js";
import utc from "dayjs/plugin/utc.js";
import { MINUTE } from "./durations.js";

dayjs.extend(utc);

/**
 * Times as the service's wall clock shows them, whatever the device's zone. It works from the
 * backend's offset, because dayjs's zone plugin is wrong under Hermes.
 */
export function createServiceTime({ utcOffsetMinutes, language = "en" }) {
  // Shifting a UTC value keeps the device's own daylight-saving changes out of the result.
  const wallClock = (moment) => dayjs.utc(moment).add(utcOffsetMinutes, "minute").locale(language);
  const formatter = (pattern) => (moment) => wallClock(moment).format(pattern);

  return {
    wallClock,
    /** The moment at which the wall clock reads `2027-01-10T04:30`, or a `wallClock()` value. */
    fromWallClock: (reading) => new Date(dayjs.utc(reading).valueOf() - utcOffsetMinutes * MINUTE),
    dateTime: formatter("ddd D MMM, HH:mm"),
    day: formatter("ddd D MMM"),
    time: formatter("HH:mm"),
    isoDate: formatter("YYYY-MM-DD")
  };
}
