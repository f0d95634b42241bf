import { HOUR, MINUTE } from "@payana/common/durations.js";
import { travelModes } from "@payana/common/travel.js";
import { LRUCache } from "lru-cache";
import MiniSearch from "minisearch";
import { askEveryPartner } from "./partners.mjs";

const SUGGESTIONS = 8;
const SHORTEST_MISSPELLING = 5;
// Each word can match thousands of places, so a long query is cut short.
const MOST_WORDS = 4;

const queryWords = (typed) =>
  [...new Set(MiniSearch.getDefault("tokenize")(typed.toLowerCase()))].filter(Boolean).slice(0, MOST_WORDS);

async function indexLocations(rows) {
  const byCode = new Map();
  for (const row of rows) {
    const known = byCode.get(row.code) ?? { ...row, rank: byCode.size };
    byCode.set(row.code, { ...known, aliases: [...new Set([...known.aliases, ...row.aliases])] });
  }
  const locations = [...byCode.values()];
  const index = new MiniSearch({
    idField: "code",
    fields: ["code", "city", "aliases", "name"],
    searchOptions: {
      boost: { code: 3, city: 3, aliases: 3 },
      // Partners list their busiest places first.
      boostDocument: (code) => 1 + 1 / Math.sqrt(1 + byCode.get(code).rank),
      combineWith: "AND",
      tokenize: queryWords,
      prefix: (_, index, words) => index === words.length - 1,
      fuzzy: (word) => word.length >= SHORTEST_MISSPELLING && 0.2
    }
  });
  await index.addAllAsync(locations, { chunkSize: 500 });

  return (typed) => {
    const matches = typed ? index.search(typed).map(({ id }) => byCode.get(id)) : locations;
    const coded = byCode.get(typed.toUpperCase()) ?? [];
    return [...new Set([coded, matches.slice(0, SUGGESTIONS)].flat())].slice(0, SUGGESTIONS);
  };
}

/** Suggests from a kept copy of the partners' lists, so that no keystroke waits for a partner. */
export function createLocationFinder(services) {
  const finders = new LRUCache({
    max: travelModes.length,
    ttl: HOUR,
    allowStale: true,
    noDeleteOnFetchRejection: true,
    async fetchMethod(mode, _, { options }) {
      const { rows, partial } = await askEveryPartner(services, mode, (partner) => partner.locations(mode));
      if (partial) options.ttl = MINUTE;
      return indexLocations(rows);
    }
  });
  return async (mode, typed) => (await finders.fetch(mode))(typed);
}
