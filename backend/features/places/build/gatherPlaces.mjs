import { cross, least, sum } from "d3-array";
import { indexPoints, nearest, reachOf } from "../nearby.mjs";
import { nameKey, wordsOf } from "../words/words.mjs";
import { mergeDuplicates } from "./mergeDuplicates.mjs";

const CELL_DEGREES = 0.025;
const NEIGHBOURING_CELLS = cross([-1, 0, 1], [-1, 0, 1]);
// "5th Block" or "Sector B" says nothing without the locality that it is part of.
const SUBDIVISION =
  /^((\d+|[a-z]|[ivx]+|block|sector|phase|stage|ward|east|west|north|south|layout|colony) )+$/;

const cellOf = ({ lat, lng }, [up, right] = [0, 0]) =>
  `${Math.floor(lat / CELL_DEGREES) + up} ${Math.floor(lng / CELL_DEGREES) + right}`;

/** A locality is as well known as the number of places around it that are named after it. */
function weighLocalities(places) {
  const localities = places.filter(({ category }) => category === "locality");
  const mentions = new Map(localities.map(({ label }) => [nameKey(wordsOf(label)), new Map()]));
  for (const place of places) {
    const words = wordsOf(`${place.label} ${place.address}`);
    const phrases = words.flatMap((_, first) =>
      [1, 2, 3].map((count) => nameKey(words.slice(first, first + count)))
    );
    for (const phrase of new Set(phrases)) {
      const cells = mentions.get(phrase);
      cells?.set(cellOf(place), (cells.get(cellOf(place)) ?? 0) + 1);
    }
  }
  for (const locality of localities) {
    const words = wordsOf(locality.label);
    const cells = mentions.get(nameKey(words));
    const count = sum(NEIGHBOURING_CELLS, (step) => cells.get(cellOf(locality, step)));
    const earned = Math.min(0.9, locality.fame + 0.09 * Math.log(Math.max(1, count)));
    locality.fame = SUBDIVISION.test(`${words.join(" ")} `) ? 0.2 : earned;
  }
}

/** Gives a function that names the town or locality around a point. A well-known one reaches further. */
function areaFinder(places, category) {
  const areas = places.filter((place) => place.category === category && place.fame > 0.2);
  const index = indexPoints(areas);
  const remoteness = ({ id, metres }) => (metres + 300) / reachOf(category, areas[id].fame);
  return (at) => {
    const around = nearest(index, (id) => areas[id], { at, metres: 1.3 * reachOf(category, 1), most: 20 });
    const best = least(around, remoteness);
    return best && remoteness(best) < 3 ? areas[best.id].label : null;
  };
}

/** The map's places, best known first: `{label, locality, category, fame, lat, lng, radius, names, kindWords}`. */
export function gatherPlaces(shapes) {
  const places = mergeDuplicates(shapes);
  weighLocalities(places);
  const [townAt, localityAt] = ["town", "locality"].map((category) => areaFinder(places, category));
  for (const place of places) {
    const areas = place.category === "town" ? [] : [localityAt(place), townAt(place)];
    place.locality = [...new Set(areas)].filter((name) => name && name !== place.label).join(", ") || null;
  }
  return places.sort((a, b) => b.fame - a.fame);
}
