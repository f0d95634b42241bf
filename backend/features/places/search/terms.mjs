// What the index and the search must agree on.
import { isFiller } from "../words/synonyms.mjs";

/** Only this many words of a name count towards how much of it was typed. */
export const MOST_WORDS = 8;

/** Marks a term made of a name's initials, which must be typed exactly. */
export const INITIALS = "^";

/** A rare word says more about which place is meant than "road" does. */
export const wordWeight = (word, uses, names) =>
  isFiller(word) ? 0.3 : Math.log(2 + names / (uses + 1 + names / 2000));

/** A bit for each letter in the word: a quick way to rule out most terms as too unlike it. */
export function lettersOf(word) {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << word.charCodeAt(at);
  return letters;
}

/** Orders terms by length and then by id, in one integer. */
export const ID_RANGE = 2 ** 25;
export const lengthKey = (length, id) => Math.min(length, 63) * ID_RANGE + id;
