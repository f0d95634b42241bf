import { MOST_WORDS } from "./terms.mjs";

const WORD_BITS = (1 << MOST_WORDS) - 1;
// Words found side by side are better evidence than the same words found apart.
const APART = 0.97;
const KIND_WORD = 0.95;

const lowestBit = (bits) => bits & -bits;

/**
 * Finds every name that shares a term with the query. `found` lists them; for the one at `slot`,
 * `quality(slot, word)` says how well it matches a typed word, and `coverage(slot)` how much of it was typed.
 */
export function matchNames({ starts, postings, shares, lengths, placeOfName }, { pieces, weights }) {
  const width = weights.length;
  let most = 0;
  for (const { terms } of pieces) for (const id of terms.keys()) most += starts[id + 1] - starts[id];
  const found = [];
  const slots = new Uint32Array(placeOfName.length);
  // The best match of each name and typed word: its quality out of 255, then the name's word bits.
  const cells = new Uint16Array(Math.min(most, placeOfName.length) * width);

  for (const { first, count, text, terms } of pieces) {
    for (const [id, quality] of terms) {
      const points = 255 * quality * (count === 1 ? APART : 1);
      // The start of "indiranagar" is not yet any of the second word of "Indira Nagar".
      const isStart = count === 1 && lengths[id] > text.length + 2;
      for (let at = starts[id]; at < starts[id + 1]; at++) {
        const name = postings[at] >>> MOST_WORDS;
        const bits = postings[at] & WORD_BITS;
        const match =
          ((bits ? points : points * KIND_WORD) << MOST_WORDS) | (isStart ? lowestBit(bits) : bits);
        const row = ((slots[name] ||= found.push(name)) - 1) * width + first;
        for (let cell = row; cell < row + count; cell++) if (match > cells[cell]) cells[cell] = match;
      }
    }
  }

  const quality = (slot, word) => (cells[slot * width + word] >> MOST_WORDS) / 255;
  const nothing = weights.map(() => 0);
  return {
    found,
    weights,
    quality,
    /** The share of the query that the name matches, when each word has at least the quality in `floors`. */
    fit(slot, floors = nothing) {
      let fit = 0;
      for (let word = 0; word < width; word++)
        fit += weights[word] * Math.max(floors[word], quality(slot, word));
      return fit;
    },
    coverage(slot) {
      let bits = 0;
      for (let word = 0; word < width; word++) bits |= cells[slot * width + word];
      let share = 0;
      for (let word = 0; word < MOST_WORDS; word++) {
        if (bits & (1 << word)) share += shares[found[slot] * MOST_WORDS + word];
      }
      // People type a name from its start.
      return (0.85 * share) / 255 + 0.15 * (bits & 1);
    }
  };
}
