import { toLatin } from "./latin.mjs";

/** "St. John's, 5th Cross, M.G. Road" gives saint, johns, 5, cross, mg, road. */
export const wordsOf = (text) =>
  toLatin(text)
    .replace(/['’`]/g, "")
    .replace(/^\W*st\b(?=\W+\w)/, "saint")
    .replace(/&/g, " and ")
    .replace(/(?<=\d) ?(st|nd|rd|th|ne)\b|(?<=\d)(st(?!age|reet)|nd|rd|th)/g, " ")
    .replace(/(?<=\b[a-z])[. ]+(?=[a-z]\b)/g, "")
    .match(/\p{L}+|\d+/gu) ?? [];

// Indian names have no one Latin spelling: Yeshwanthpur, Yesvantpur and Yashavantapura are one place.
const SAME_SOUND = {
  tion: "san",
  igh: "ai",
  ch: "C",
  ph: "f",
  ee: "i",
  oo: "u",
  ow: "au",
  ou: "au",
  ce: "se",
  ci: "si",
  cy: "si",
  c: "k",
  q: "k",
  w: "v",
  x: "ks",
  z: "j"
};
const SPELLINGS = new RegExp(Object.keys(SAME_SOUND).join("|"), "g");
// Tamil and Bengali, among others, write each of these pairs with one letter.
const SAME_LETTER = { g: "k", d: "t", b: "p", v: "p", f: "p", j: "s", C: "s", m: "n" };

/** Evens out the spellings of a word. */
export const soundOf = (word) =>
  word
    .replace(/(?<!i)ge$|dge$/, "j")
    .replace(SPELLINGS, (letters) => SAME_SOUND[letters])
    .replace(/(?<=[^aeiou])h|(\D)(?=\1)|(?<=...)a$/g, "")
    .replace(/y$/, "i");

/** Only the consonants of a sound, loosely. Scripts disagree most about vowels. */
export const outlineOf = (sound) =>
  sound
    .replace(/[aeiouyh]/g, "")
    .replace(/[gdbvfjCm]/g, (letter) => SAME_LETTER[letter])
    .replace(/(\D)\1+/g, "$1");

/** The same for every spacing and most spellings of a name. */
export const nameKey = (words) => soundOf(words.join(""));

const LETTER_NAMES = Object.entries({
  w: "dabl?a?l?yu",
  x: "eksa?",
  h: "echa?",
  f: "epha?",
  l: "ela?",
  m: "ema?|en(?=ji)",
  n: "ena?",
  s: "esa?",
  r: "ara?",
  y: "vai",
  i: "ai",
  q: "kyu",
  z: "jeda?",
  b: "bi",
  c: "si",
  d: "di",
  g: "ji",
  j: "je",
  k: "ke",
  p: "pi",
  t: "ti",
  u: "yu",
  v: "vi",
  a: "e",
  e: "i",
  o: "o"
});
const LETTER_NAME = new RegExp(LETTER_NAMES.map(([, name]) => `(${name})`).join("|"), "gy");

/** Indian scripts spell initials out: एचएसआर, "echaesaara", is HSR. Null for any other word. */
export function speltInitials(word) {
  const letters = [...word.matchAll(LETTER_NAME)];
  if (letters.map(([name]) => name).join("") !== word) return null;
  return letters.map((match) => LETTER_NAMES[match.indexOf(match[0], 1) - 1][0]).join("");
}
