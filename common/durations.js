export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (moment, ms) => new Date(new Date(moment).getTime() + ms);
export const before = (moment, ms) => after(moment, -ms);
export const latest = (...moments) => new Date(Math.max(...moments));
export const secondsBetween = (from, to) => Math.round((new Date(to) - new Date(from)) / SECOND);
