import { supportHours } from "@payana/common/support.js";
import { listHolidays } from "./queries.mjs";

const WEEKEND = [0, 6];

/** Whether general support is open at `now`, and if not, when it next is. */
export function supportAt(now, { time, holidays }) {
  const holidayOn = (day) => holidays.find((holiday) => holiday.day === day.format("YYYY-MM-DD"));
  const at = (day, clockTime) => time.fromWallClock(`${day.format("YYYY-MM-DD")}T${clockTime}`);

  const today = time.wallClock(now);
  let day = today;
  while (WEEKEND.includes(day.day()) || holidayOn(day) || now >= at(day, supportHours.until)) {
    day = day.add(1, "day");
  }
  const opening = at(day, supportHours.from);
  const open = now >= opening;
  return { ...supportHours, open, opensAt: open ? null : opening, holiday: holidayOn(today)?.name ?? null };
}

export const comingHolidays = ({ clock, zone }, db) => listHolidays(db, zone.time().isoDate(clock.now()));

export const supportNow = async (services, db) =>
  supportAt(services.clock.now(), {
    time: services.zone.time(),
    holidays: await comingHolidays(services, db)
  });
