import { MOST_WORDS } from "./terms.mjs";

const WORD_BITS = (1 << MOST_WORDS) - 1;
// Words found side by side are better evidence than the same words found apart.
const APART = 0.97;
const KIND_WORD = 0.95;
// A name that leaves a typed word unexplained loses more than that word's weight.
const WORD_IGNORED = 0.8;
const WEAK_MATCH = 0.4;
const SLIGHT_WORD = 0.08;
const COMMON_NAMES = 600;
const BEST_KNOWN_NAMES = 250;
const INVITED = -1;

// A search runs to its end without a pause, so all share this working space and none allocates its own.
let slots = new Int32Array(0);
let cells = new Uint16Array(0);

/**
 * Gathers the names that share a term with the query. A piece as common as "road" or "s" brings in only
 * its best-known names at first. `widen(placeIds)` then tries it on all gathered so far and on those places.
 * `found` lists the names, and a `slot` is a position in it.
 */
export function matchNames({ starts, postings, shares, placeOfName, firstNames }, { pieces, weights }) {
  const width = weights.length;
  const total = placeOfName.length;
  if (slots.length < total) slots = new Int32Array(total);
  if (cells.length < total * width) cells = new Uint16Array(total * width);
  slots.fill(0, 0, total);
  const found = [];

  function admit(name) {
    for (let word = 0; word < width; word++) cells[found.length * width + word] = 0;
    slots[name] = found.push(name);
  }

  // A cell is the best match of one name and one typed word: its quality out of 255, then the name's word bits.
  function note({ first, count }, quality, posting) {
    const name = posting >>> MOST_WORDS;
    const bits = posting & WORD_BITS;
    if (slots[name] <= 0) admit(name);
    const match = ((255 * quality * (count === 1 ? APART : 1) * (bits ? 1 : KIND_WORD)) << MOST_WORDS) | bits;
    const row = (slots[name] - 1) * width + first;
    for (let cell = row; cell < row + count; cell++) if (match > cells[cell]) cells[cell] = match;
  }

  for (const piece of pieces) {
    const { ids, qualities, size } = piece.terms;
    for (let term = 0; term < ids.length; term++) {
      const start = starts[ids[term]];
      const end = starts[ids[term] + 1];
      const crowd = qualities[term] === 1 ? end - start : size;
      const lastName = crowd > COMMON_NAMES ? (total * BEST_KNOWN_NAMES) / crowd : total;
      for (let at = start; at < end && postings[at] >>> MOST_WORDS <= lastName; at++) {
        note(piece, qualities[term], postings[at]);
      }
    }
  }

  const common = pieces.filter(({ terms }) => terms.size > COMMON_NAMES);
  function widen(placeIds) {
    for (const id of placeIds) {
      for (let name = firstNames[id]; placeOfName[name] === id; name++) slots[name] ||= INVITED;
    }
    for (const piece of common) {
      const { ids, qualities } = piece.terms;
      for (let term = 0; term < ids.length; term++) {
        for (let at = starts[ids[term]], end = starts[ids[term] + 1]; at < end; at++) {
          if (slots[postings[at] >>> MOST_WORDS]) note(piece, qualities[term], postings[at]);
        }
      }
    }
  }

  const quality = (slot, word) => (cells[slot * width + word] >> MOST_WORDS) / 255;
  const nothing = new Float64Array(width);
  return {
    found,
    isPartial: common.length > 0,
    widen,
    quality,
    /** The share of the query that the name matches, when each word has at least the quality in `floors`. */
    fit(slot, floors = nothing) {
      let fit = 0;
      let wholeness = 1;
      for (let word = 0; word < width; word++) {
        const best = Math.max(floors[word], quality(slot, word));
        if (best < WEAK_MATCH && weights[word] > SLIGHT_WORD) wholeness = WORD_IGNORED;
        fit += weights[word] * best;
      }
      return fit * wholeness;
    },
    /** The share of the name that was typed. People type a name from its start, so that counts extra. */
    coverage(slot) {
      let bits = 0;
      for (let word = 0; word < width; word++) bits |= cells[slot * width + word];
      let share = 0;
      for (let word = 0; word < MOST_WORDS; word++) {
        if (bits & (1 << word)) share += shares[found[slot] * MOST_WORDS + word];
      }
      return (0.85 * share) / 255 + 0.15 * (bits & 1);
    }
  };
}
