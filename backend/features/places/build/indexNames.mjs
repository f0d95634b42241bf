import { bisectLeft, sum } from "d3-array";
import { ID_RANGE, INITIALS, lengthKey, lettersOf, MOST_WORDS, wordWeight } from "../search/terms.mjs";
import { isFiller, synonyms } from "../words/synonyms.mjs";
import { outlineOf, soundOf, wordsOf } from "../words/words.mjs";

const bits = (first, count) => (((1 << count) - 1) << first) & ((1 << MOST_WORDS) - 1);

/**
 * Each term that finds a name, with a bit for each of the name's words that it stands for. Words run
 * together also give the length that a typed start must pass to reach the last of them.
 */
function* termsOf(words, { category, kindWords }) {
  let initials = "";
  for (const [at, word] of words.entries()) {
    yield [word, bits(at, 1)];
    if (at > 0) yield [words[at - 1] + word, bits(at - 1, 2), words[at - 1].length];
    if (isFiller(word)) continue;
    initials += word[0];
    if (/^[a-z]{2,6}$/.test(initials)) yield [INITIALS + initials, bits(0, at + 1)];
  }
  for (const count of words.length > 2 ? new Set([3, words.length]) : []) {
    yield [
      words.slice(0, count).join(""),
      bits(0, count),
      words.slice(0, Math.min(count - 1, 3)).join("").length
    ];
  }
  if (words.length === 3) yield [INITIALS + words[0][0] + words[1][0] + words[2], bits(0, 3)];
  // Localities are also cut short by syllable: T Nagar for Thyagaraya Nagar, RR Nagar for Rajarajeshwari Nagar.
  if (category === "locality" && words.length === 2) {
    const [[first, ...rest], last] = words;
    for (const letter of new Set(["", ...rest.filter((each) => !"aeiou".includes(each))])) {
      yield [INITIALS + first + letter + last, bits(0, 2)];
    }
  }
  for (const word of kindWords) yield [word, 0];
}

function listNames(places) {
  return places.flatMap(({ names }, place) => {
    const spellings = new Set(
      names.map((name) =>
        wordsOf(name)
          .slice(0, 2 * MOST_WORDS)
          .join(" ")
      )
    );
    return [...spellings].filter(Boolean).map((spelling) => ({ place, words: spelling.split(" ") }));
  });
}

/** Sorted terms, and for each the names that it finds, as a name's number and its word bits in one integer. */
function packTerms(lists, uses, stems) {
  const terms = [...lists.keys()].sort();
  const starts = new Uint32Array(terms.length + 1);
  terms.forEach((term, id) => (starts[id + 1] = starts[id] + lists.get(term).length));
  const postings = new Uint32Array(starts.at(-1));
  terms.forEach((term, id) => postings.set(lists.get(term), starts[id]));
  const outlines = terms.map((term) => outlineOf(soundOf(term)));
  const byOutline = Uint32Array.from(terms.keys()).sort(
    (a, b) => (outlines[a] > outlines[b]) - (outlines[a] < outlines[b])
  );
  const byLength = Int32Array.from(terms, ({ length }, id) => lengthKey(length, id)).sort();
  return {
    terms,
    starts,
    postings,
    byOutline,
    byLength,
    lettersByLength: byLength.map((key) => lettersOf(terms[key % ID_RANGE])),
    uses: Uint32Array.from(terms, (term) => uses.get(term) ?? 0),
    stems: Uint8ClampedArray.from(terms, (term) => stems.get(term) ?? 0)
  };
}

/** An inverted index of every name of every place. Names keep the places' order, each label first. */
export function indexNames(places) {
  const names = listNames(places);
  const uses = new Map();
  const stems = new Map();
  const lists = new Map([...synonyms.keys()].map((word) => [word, []]));
  names.forEach(({ place, words }, name) => {
    const { kindWords } = places[place];
    for (const word of new Set([...words, ...kindWords])) uses.set(word, (uses.get(word) ?? 0) + 1);
    for (const [term, wordBits, stem = 0] of termsOf(words, places[place])) {
      stems.set(term, Math.min(stem, stems.get(term) ?? stem));
      const posting = name * 2 ** MOST_WORDS + wordBits;
      if (!lists.get(term)?.push(posting)) lists.set(term, [posting]);
    }
  });

  // Each word's share of its name, out of 255.
  const shares = new Uint8Array(names.length * MOST_WORDS);
  names.forEach(({ place, words }, name) => {
    // A hospital called "Hospital" is no better a match than any other.
    if (words.every((word) => places[place].kindWords.includes(word))) return;
    const weights = words.slice(0, MOST_WORDS).map((word) => wordWeight(word, uses.get(word), names.length));
    const total = sum(weights);
    weights.forEach((weight, at) => (shares[name * MOST_WORDS + at] = Math.round((255 * weight) / total)));
  });
  const placeOfName = Uint32Array.from(names, ({ place }) => place);
  const firstNames = Uint32Array.from(places.keys(), (place) => bisectLeft(placeOfName, place));
  return { ...packTerms(lists, uses, stems), shares, placeOfName, firstNames };
}
