import { metresBetween } from "@payana/common/geo.js";
import { reachOf } from "../nearby.mjs";
import { nameKey, wordsOf } from "../words/words.mjs";
import { matchNames } from "./matchNames.mjs";
import { readQuery } from "./readQuery.mjs";

const MOST_RESULTS = 8;
const SHORTLIST = 40;
const MOST_AREAS = 12;
const LEAST_FIT = 0.45;
const LEAST_OWN_FIT = 0.15;
// A result that fits this much worse than the best is noise.
const FIT_SPREAD = 0.3;
const SAME_PLACE_METRES = 700;
const IN_THE_AREA = 0.92;
const WORTH = { fit: 4, coverage: 1, fame: 1.4, category: 0.9, label: 0.3, distance: 0.25 };

/** Keeps the entries with the highest scores, best first. */
function createShortlist(size) {
  const entries = [];
  return {
    entries,
    wants: (score) => entries.length < size || score > entries[size - 1].score,
    add(entry) {
      entries.splice(entries.findLastIndex(({ score }) => score >= entry.score) + 1, 0, entry);
      entries.length = Math.min(entries.length, size);
    }
  };
}

/** The towns, localities, main roads and landmarks that the query names, as in "apollo jayanagar". */
function findAreas({ names, places }, matches, remoteness) {
  const areas = createShortlist(MOST_AREAS);
  matches.found.forEach((name, slot) => {
    const id = names.placeOfName[name];
    const reach = reachOf(places.category(id), places.fame(id));
    if (!reach || matches.coverage(slot) < 0.6) return;
    const score = WORTH.fit * matches.fit(slot) + matches.coverage(slot) + places.fame(id) - remoteness(id);
    if (areas.wants(score)) areas.add({ id, slot, reach, score, point: places.point(id) });
  });
  return areas.entries;
}

/** How well a place fits the query, when words missing from its name may name an area around it. */
function fitWithin(areas, { places }, matches, { id, slot }) {
  const point = places.point(id);
  const ownReach = places.category(id) === "road" ? 0 : reachOf(places.category(id), places.fame(id));
  const qualities = matches.weights.map((_, word) => matches.quality(slot, word));
  for (const area of areas) {
    if (area.id === id || area.reach < ownReach) continue;
    const closeness = IN_THE_AREA - 0.12 * (metresBetween(point, area.point) / area.reach) ** 2;
    for (let word = 0; closeness > 0 && word < qualities.length; word++) {
      qualities[word] = Math.max(qualities[word], closeness * matches.quality(area.slot, word));
    }
  }
  return qualities.reduce((fit, quality, word) => fit + quality * matches.weights[word], 0);
}

function rank(gazetteer, query, near) {
  const { names, places } = gazetteer;
  const { weights, categories } = query;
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
    return WORTH.fame * places.fame(id) + WORTH.category * (categories.get(category) ?? 0) - doubt;
  }
  const areas = weights.length > 1 ? findAreas(gazetteer, matches, remoteness) : [];
  const fromAreas = weights.map(
    (_, word) => IN_THE_AREA * Math.max(0, ...areas.map(({ slot }) => matches.quality(slot, word)))
  );

  const best = createShortlist(SHORTLIST);
  matches.found.forEach((name, slot) => {
    const ownFit = matches.fit(slot);
    const fitAtMost = matches.fit(slot, fromAreas);
    if (ownFit < LEAST_OWN_FIT || fitAtMost < LEAST_FIT) return;
    const id = names.placeOfName[name];
    const standing = WORTH.coverage * matches.coverage(slot) + standingOf(id, name);
    if (!best.wants(WORTH.fit * fitAtMost + standing)) return;
    const fit = fitAtMost > ownFit ? fitWithin(areas, gazetteer, matches, { id, slot }) : ownFit;
    const score = WORTH.fit * fit + standing - remoteness(id);
    if (fit >= LEAST_FIT && best.wants(score)) best.add({ id, fit, score });
  });
  return best.entries.filter(({ fit }) => fit > best.entries[0].fit - FIT_SPREAD);
}

// A rider could not tell two such rows apart.
const lookAlike = (a, b) =>
  (a.locality === b.locality || metresBetween(a, b) < SAME_PLACE_METRES) &&
  nameKey(wordsOf(a.label)) === nameKey(wordsOf(b.label));

/** The places that the typed text most likely means, for someone at `near`. */
export function searchPlaces(gazetteer, text, near) {
  const { label, locality, category, point } = gazetteer.places;
  const results = [];
  for (const { id } of rank(gazetteer, readQuery(gazetteer.names, text), near)) {
    const place = { label: label(id), locality: locality(id), category: category(id), ...point(id) };
    if (!results.some((other) => lookAlike(place, other))) results.push(place);
    if (results.length === MOST_RESULTS) break;
  }
  return results;
}
