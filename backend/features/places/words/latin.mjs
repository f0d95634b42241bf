import Sanscript from "@indic-transliteration/sanscript";

// In Unicode's order, 128 code points each.
const SCRIPTS = [
  "devanagari",
  "bengali",
  "gurmukhi",
  "gujarati",
  "oriya",
  "tamil",
  "telugu",
  "kannada",
  "malayalam"
];
const INDIAN_WORD = /[\u0900-\u0d7f]+/g;
const NUKTA = /\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\u0cbc/g;

// Modern letters that Sanskrit's scheme leaves as they are, and its marks that names spell out.
const RESPELLINGS = [
  [/a\u0949|ऑ/g, "o"],
  [/a\u0945|ऍ|ॲ/g, "a"],
  [/ṃ(?=[pbm]|$)/g, "m"],
  [/ṃ|~|ൻ|ൺ/g, "n"],
  [/ṟṟ|ৎ/g, "t"],
  [/ർ|ৰ/g, "r"],
  [/ൽ|ൾ/g, "l"],
  [/ṛ/g, "ri"],
  [/[śṣ]/g, "sh"],
  [/ch?/g, "ch"]
];

function transliterate(word) {
  const script = SCRIPTS[(word.codePointAt(0) - 0x900) >> 7];
  const scholarly = Sanscript.t(word.replace(NUKTA, ""), script, "iast");
  return RESPELLINGS.reduce((text, [pattern, plain]) => text.replace(pattern, plain), scholarly);
}

export const inIndianScript = (text) => text.search(INDIAN_WORD) >= 0;

/** Lower case without accents, with Indian scripts spelt in Latin letters. */
export const toLatin = (text) =>
  text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(INDIAN_WORD, transliterate)
    .toLowerCase()
    .normalize("NFD")
    .replace(/\p{M}/gu, "");
