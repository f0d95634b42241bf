import { HOUR, MINUTE } from "@payana/common/durations.js";

const WEEK_HOURS = 7 * 24;
// 1 January 1970 was a Thursday.
const EPOCH_HOUR = 3 * 24;
const FEWEST_TRIPS = 3;
const TRIPS_TO_MATCH_START = 10;

// prettier-ignore
const WEEKDAY = [
  1.1, 1.05, 1, 1, 1, 1.05, 1.2, 1.6, 1.95, 2.15, 2.25, 2.1,
  1.95, 1.85, 1.8, 1.95, 2.05, 2.2, 2.4, 2.2, 1.9, 1.65, 1.4, 1.2
];
// prettier-ignore
const WEEKEND = [
  1.15, 1.05, 1, 1, 1, 1.05, 1.15, 1.3, 1.35, 1.45, 1.55, 1.65,
  1.8, 1.75, 1.75, 1.85, 1.9, 1.9, 2.05, 2, 1.8, 1.6, 1.45, 1.2
];

/** How many times longer a main road in a city takes than when empty, for each hour from Monday 00:00. */
export const STARTING_SLOWDOWNS = [...Array(5).fill(WEEKDAY), WEEKEND, WEEKEND].flat();

/** Hours since Monday 00:00 on the service's clock, with their fraction. */
export const hourOfWeek = (moment, utcOffsetMinutes) =>
  ((new Date(moment).getTime() + utcOffsetMinutes * MINUTE) / HOUR + EPOCH_HOUR) % WEEK_HOURS;

/** Each hour's figure holds at half past and shades into the next, so that no fare jumps on the hour. */
export function slowdownAt(slowdowns, hour) {
  const position = hour - 0.5 + WEEK_HOURS;
  const [earlier, later] = [0, 1].map((step) => slowdowns[(Math.floor(position) + step) % WEEK_HOURS]);
  return earlier + (later - earlier) * (position % 1);
}

/** Moves each hour towards its trips' median: a little for a few trips, nearly all the way for many. */
export function withLearned(hours) {
  const slowdowns = [...STARTING_SLOWDOWNS];
  for (const { hour, slowdown, trips } of hours.filter(({ trips }) => trips >= FEWEST_TRIPS)) {
    slowdowns[hour] += ((slowdown - slowdowns[hour]) * trips) / (trips + TRIPS_TO_MATCH_START);
  }
  return slowdowns;
}
