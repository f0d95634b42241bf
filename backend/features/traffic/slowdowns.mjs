import { HOUR, MINUTE } from "@payana/common/durations.js";

const WEEK_HOURS = 7 * 24;
// 1 January 1970 was a Thursday.
const EPOCH_HOUR = 3 * 24;
const TRIPS_TO_MATCH_START = 10;

// prettier-ignore
const WEEKDAY = [
  1.1, 1.03, 1, 1, 1, 1.05, 1.2, 1.55, 1.85, 2.05, 2.15, 2,
  1.85, 1.78, 1.75, 1.85, 1.95, 2.1, 2.25, 2.1, 1.82, 1.6, 1.38, 1.2
];
// prettier-ignore
const WEEKEND = [
  1.13, 1.06, 1.02, 1, 1, 1.04, 1.13, 1.25, 1.33, 1.4, 1.52, 1.6,
  1.75, 1.7, 1.68, 1.76, 1.8, 1.84, 1.96, 1.93, 1.74, 1.56, 1.4, 1.2
];

/** How many times longer a city road takes than when empty, for each hour from Monday 00:00. */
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
  for (const { hour, slowdown, trips } of hours) {
    slowdowns[hour] += ((slowdown - slowdowns[hour]) * trips) / (trips + TRIPS_TO_MATCH_START);
  }
  return slowdowns;
}
