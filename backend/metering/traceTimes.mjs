import { SECOND } from "@payana/common/durations.js";
import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(customParseFormat);
dayjs.extend(utc);

const DATE_ORDERS = ["YYYY M D", "D M YYYY", "M D YYYY", "D M YY", "M D YY"];
const NAMED_MONTHS = ["D MMM YYYY", "D MMMM YYYY", "D MMM YY", "MMM D YYYY", "MMMM D YYYY"];
const DATE_AND_TIME =
  /^(.+?)[T\s]\s*(\d\d?:\d\d:\d\d(?:\.\d+)?(?:\s*[ap]m)?)\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const EPOCH = /^\d{10}(\d{3}|\.\d+)?$/;

function partsOf({ line, time }) {
  const [, date, clock, zone = "Z"] = DATE_AND_TIME.exec(time) ?? [];
  const offset = zone.replace(/^[+-]\d\d$/, "$&00");
  const sinceMidnight = Date.parse(`1 Jan 1970 ${clock?.replace(/\s*([ap]m)/i, " $1")} ${offset}`);
  if (Number.isNaN(sinceMidnight)) throw unreadable({ line, time });
  return {
    date: date
      .replace(/[\s,./-]+/g, " ")
      .replace(/\b0(?=\d)/g, "")
      .trim(),
    sinceMidnight
  };
}

const unreadable = ({ line, time }) =>
  new Error(`line ${line}: "${time}" is not a date and time with seconds, such as 2027-01-09 18:30:05.`);

/**
 * Epoch ms for each `{line, time}`. Only the intervals matter to the meter, so a time without a zone
 * is read as UTC, and 01/02/2027 is refused only if its two readings give different intervals.
 */
export function readTimes(rows) {
  if (rows.every(({ time }) => EPOCH.test(time))) {
    return rows.map(({ time }) => Number(time) * (/^\d{13}$/.test(time) ? 1 : SECOND));
  }
  const parts = rows.map(partsOf);
  const dates = [...new Set(parts.map(({ date }) => date))];
  const readings = [...DATE_ORDERS, ...NAMED_MONTHS].map((format) =>
    dates.map((date) => dayjs.utc(date, format, true).valueOf())
  );
  const [days, ...others] = readings.filter((reading) => reading.every(Number.isFinite));
  if (!days) {
    const likeFirst = readings.find(([first]) => Number.isFinite(first)) ?? [NaN];
    const odd = dates[likeFirst.findIndex(Number.isNaN)];
    throw unreadable(rows[parts.findIndex(({ date }) => date === odd)]);
  }
  if (others.some((other) => other.some((day, index) => day - other[0] !== days[index] - days[0]))) {
    throw new Error(`"${rows[0].time}" may have its day or its month first. Write dates as 2027-01-09.`);
  }
  const midnights = new Map(dates.map((date, index) => [date, days[index]]));
  return parts.map(({ date, sinceMidnight }) => midnights.get(date) + sinceMidnight);
}
