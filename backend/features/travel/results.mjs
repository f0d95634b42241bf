const loosely = (...parts) =>
  parts
    .map((part) =>
      String(part)
        .toLowerCase()
        .replace(/[\s\p{P}]/gu, "")
    )
    .join();

/** What makes a result the same journey or stay, whoever sells it and whenever we ask. */
export const identityOf = (mode, { name, address, operator, number, from, to, startAt, endAt }) =>
  mode === "hotel"
    ? loosely(name, address, Number(startAt), Number(endAt))
    : loosely(operator, number, from.code, to.code, Number(startAt), Number(endAt));

/** Whether a result is what was asked for and can still be taken. `dateOf` gives a moment's local date. */
export function answersSearch(result, search, { now, dateOf }) {
  const { cityCode, from, to, startAt, endAt } = result;
  return search.mode === "hotel"
    ? cityCode === search.city && dateOf(startAt) === search.checkIn && dateOf(endAt) === search.checkOut
    : from.code === search.from && to.code === search.to && startAt > now && dateOf(startAt) === search.date;
}

/** Sorts `results` by price and keeps the cheapest of each id. Their options must be sorted by price. */
export function cheapestOfEach(results) {
  const byPrice = results.toSorted((a, b) => a.options[0].price - b.options[0].price);
  const kept = new Map();
  for (const result of byPrice) if (!kept.has(result.id)) kept.set(result.id, result);
  return [...kept.values()];
}

/** Ranks cancellation terms: no refund, then a refund less a fee, then free until ever later. */
export const leniencyOf = ({ refundable, freeCancellationUntil }) =>
  refundable ? Number(freeCancellationUntil ?? 1) : 0;

/** The same for the same people on the same journey or stay, in whatever order they were typed. */
export const fingerprintOf = (resultId, travellers) =>
  [resultId, ...travellers.map(({ name, age }) => loosely(name, age)).sort()].join("\n");
