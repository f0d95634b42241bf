import { metresBetween } from "@payana/common/geo.js";
import { nameKey, wordsOf } from "../words/words.mjs";
import { findAreas } from "./areas.mjs";
import { matchNames } from "./matchNames.mjs";
import { readQuery } from "./readQuery.mjs";
import { createShortlist } from "./shortlist.mjs";

const MOST_RESULTS = 8;
const SHORTLIST = 40;
const AROUND_METRES = 2500;
const LEAST_FIT = 0.36;
const GOOD_FIT = 0.55;
const MOST_PARTS_DROPPED = 3;
const LEAST_OWN_FIT = 0.12;
// A result that fits this much worse than the best is noise.
const FIT_SPREAD = 0.4;
const SAME_PLACE_METRES = 700;
const WORTH = { fit: 4, coverage: 1, fame: 1.4, category: 0.9, label: 0.3, distance: 0.25 };

function rank(gazetteer, query, near) {
  const { names, places } = gazetteer;
  const matches = matchNames(names, query);
  // People go a long way to a well-known place, and any distance to a town.
  function remoteness(id) {
    const km = metresBetween(near, places.point(id)) / 1000;
    const felt = places.category(id) === "town" ? Math.log1p(km) : km;
    return WORTH.distance * Math.log1p(felt / 3) * (1.3 - places.fame(id));
  }
  function standingOf(id, name) {
    const category = places.category(id);
    const isOtherName = names.placeOfName[name - 1] === id;
    // A road's other names mostly tell where it leads.
    const doubt = isOtherName ? WORTH.label * (category === "road" ? 2 : 1) : 0;
    return WORTH.fame * places.fame(id) + WORTH.category * (query.categories.get(category) ?? 0) - doubt;
  }

  const { areas, mostCredit, creditFor } = findAreas(gazetteer, query, matches, remoteness);
  if (matches.isPartial) {
    const inAreas = areas.map(({ point, reach }) =>
      places.within(point, Math.min(1.5 * reach, AROUND_METRES))
    );
    matches.widen(places.within(near, AROUND_METRES).concat(...inAreas));
  }
  const fromAreas = mostCredit();

  const best = createShortlist(SHORTLIST);
  let leastFit = LEAST_FIT;
  matches.found.forEach((name, slot) => {
    const fitAtMost = matches.fit(slot, fromAreas);
    if (fitAtMost < leastFit) return;
    const ownFit = matches.fit(slot);
    if (ownFit < LEAST_OWN_FIT) return;
    const id = names.placeOfName[name];
    const standing = WORTH.coverage * matches.coverage(slot) + standingOf(id, name);
    if (!best.wants(WORTH.fit * fitAtMost + standing)) return;
    const fit = fitAtMost > ownFit ? matches.fit(slot, creditFor(id)) : ownFit;
    if (fit < leastFit) return;
    const score = WORTH.fit * fit + standing - remoteness(id);
    if (!best.wants(score)) return;
    best.add({ id, fit, score });
    leastFit = Math.max(leastFit, fit - FIT_SPREAD);
  });
  return best.entries.filter(({ fit }) => fit >= leastFit);
}

/** An address often opens with a flat or building that the map lacks. Its street or locality will do. */
function rankAddress(gazetteer, text, near) {
  const parts = text.split(",");
  let best = [];
  for (let first = 0; first < parts.length && first <= MOST_PARTS_DROPPED; first++) {
    const entries = rank(gazetteer, readQuery(gazetteer.names, parts.slice(first)), near);
    if (entries[0]?.fit >= GOOD_FIT) return [...best.slice(0, 2), ...entries];
    if (!best.length) best = entries;
  }
  return best;
}

// A rider could not tell two such rows apart.
const lookAlike = (a, b) =>
  (a.locality === b.locality || metresBetween(a, b) < SAME_PLACE_METRES) &&
  nameKey(wordsOf(a.label)) === nameKey(wordsOf(b.label));

/** The places that the typed text most likely means, for someone at `near`. */
export function searchPlaces(gazetteer, text, near) {
  const { label, locality, category, point } = gazetteer.places;
  const results = [];
  for (const { id } of rankAddress(gazetteer, text, near)) {
    const place = { label: label(id), locality: locality(id), category: category(id), ...point(id) };
    if (!results.some((other) => lookAlike(place, other))) results.push(place);
    if (results.length === MOST_RESULTS) break;
  }
  return results;
}
