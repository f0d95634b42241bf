import { sum } from "d3-array";
import { INITIALS, MOST_WORDS, wordWeight } from "../search/terms.mjs";
import { isFiller, synonyms } from "../words/synonyms.mjs";
import { outlineOf, soundOf, wordsOf } from "../words/words.mjs";

const bits = (first, count) => (((1 << count) - 1) << first) & ((1 << MOST_WORDS) - 1);

/** Each term that finds a name, with a bit for each of the name's words that it stands for. */
function* termsOf(words, { category, kindWords }) {
  let initials = "";
  for (const [at, word] of words.entries()) {
    yield [word, bits(at, 1)];
    if (at > 0) yield [words[at - 1] + word, bits(at - 1, 2)];
    if (isFiller(word)) continue;
    initials += word[0];
    if (/^[a-z]{2,6}$/.test(initials)) yield [INITIALS + initials, bits(0, at + 1)];
  }
  if (words.length > 2) yield [words.slice(0, 3).join(""), bits(0, 3)];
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
function packTerms(lists, uses) {
  const terms = [...lists.keys()].sort();
  const starts = new Uint32Array(terms.length + 1);
  terms.forEach((term, id) => (starts[id + 1] = starts[id] + lists.get(term).length));
  const postings = new Uint32Array(starts.at(-1));
  terms.forEach((term, id) => postings.set(lists.get(term), starts[id]));
  const outlines = terms.map((term) => outlineOf(soundOf(term)));
  const byOutline = Uint32Array.from(terms.keys()).sort(
    (a, b) => (outlines[a] > outlines[b]) - (outlines[a] < outlines[b])
  );
  return { terms, starts, postings, byOutline, uses: Uint32Array.from(terms, (term) => uses.get(term) ?? 0) };
}

/** An inverted index of every name of every place. A place's names are numbered together, its label first. */
export function indexNames(places) {
  const names = listNames(places);
  const uses = new Map();
  const lists = new Map([...synonyms.keys()].map((word) => [word, []]));
  names.forEach(({ place, words }, name) => {
    const { kindWords } = places[place];
    for (const word of new Set([...words, ...kindWords])) uses.set(word, (uses.get(word) ?? 0) + 1);
    for (const [term, wordBits] of termsOf(words, places[place])) {
      const posting = name * 2 ** MOST_WORDS + wordBits;
      if (!lists.get(term)?.push(posting)) lists.set(term, [posting]);
    }
  });

  // Each word's share of its name, out of 255.
  const shares = new Uint8Array(names.length * MOST_WORDS);
  names.forEach(({ words }, name) => {
    const weights = words.slice(0, MOST_WORDS).map((word) => wordWeight(word, uses.get(word), names.length));
    const total = sum(weights);
    weights.forEach((weight, at) => (shares[name * MOST_WORDS + at] = Math.round((255 * weight) / total)));
  });
  return { ...packTerms(lists, uses), shares, placeOfName: Uint32Array.from(names, ({ place }) => place) };
}
