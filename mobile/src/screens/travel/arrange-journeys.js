import { secondsBetween } from "@payana/common/durations.js";

/** Each is six hours long, from midnight. */
export const dayParts = ["early", "morning", "afternoon", "evening"];

export const noFilters = { stops: [], dayParts: [], classes: [], operators: [] };

const measures = {
  cheapest: ({ options }) => options[0].price,
  fastest: ({ startAt, endAt }) => secondsBetween(startAt, endAt),
  earliest: ({ startAt }) => Date.parse(startAt)
};

export const journeyOrders = Object.keys(measures);

const distinct = (values) => [...new Set(values)].sort();

/** What there is to filter these journeys by. */
export const filterChoices = (mode, journeys) => ({
  stops: mode === "flight" ? distinct(journeys.map(({ stops }) => stops)) : [],
  dayParts,
  classes: distinct(journeys.flatMap(({ options }) => options.map(({ name }) => name))),
  operators: distinct(journeys.map(({ operator }) => operator))
});

/** Filters and sorts. A journey keeps only its wanted classes, so its price is that of one of them. */
export function arrangeJourneys(journeys, { order, filters, hourOf }) {
  const allows = (filter, valueOf) => (item) =>
    !filters[filter].length || filters[filter].includes(valueOf(item));
  const measure = measures[order];
  return journeys
    .filter(allows("stops", ({ stops }) => stops))
    .filter(allows("operators", ({ operator }) => operator))
    .filter(allows("dayParts", ({ startAt }) => dayParts[Math.floor(hourOf(startAt) / 6)]))
    .map((journey) => ({
      ...journey,
      options: journey.options.filter(allows("classes", ({ name }) => name))
    }))
    .filter(({ options }) => options.length)
    .sort((a, b) => measure(a) - measure(b));
}
