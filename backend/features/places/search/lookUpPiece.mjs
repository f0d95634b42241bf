import { max, sum } from "d3-array";
import { LRUCache } from "lru-cache";
import { findTerms } from "./findTerms.mjs";

const REMEMBERED_TERMS = 1_000_000;
const ENTRY_OVERHEAD = 50;

const caches = new WeakMap();

function summarise({ starts, uses }, terms) {
  const ids = new Uint32Array(terms.keys());
  const qualities = new Float32Array(terms.values());
  const best = max(qualities);
  return {
    ids,
    qualities,
    size: sum(ids, (id) => starts[id + 1] - starts[id]),
    uses: max(ids, (id, at) => (qualities[at] > best - 0.1 ? uses[id] : 0)) ?? 0
  };
}

/**
 * A piece's terms as `ids` and `qualities`, the number of names that they find (`size`), and the `uses` of
 * the word most likely meant. Answers are remembered, since each keystroke repeats the words before it.
 */
export function lookUpPiece(names, piece) {
  if (!caches.has(names)) {
    const cache = new LRUCache({
      maxSize: REMEMBERED_TERMS,
      sizeCalculation: ({ ids }) => ids.length + ENTRY_OVERHEAD,
      memoMethod: (_key, _stale, { context }) => summarise(names, findTerms(names, context))
    });
    caches.set(names, cache);
  }
  return caches.get(names).memo(Object.values(piece).join(), { context: piece });
}
