import { sum } from "d3-array";
import { categoriesCalled } from "../kinds.mjs";
import { inIndianScript } from "../words/latin.mjs";
import { synonyms } from "../words/synonyms.mjs";
import { speltInitials, wordsOf } from "../words/words.mjs";
import { lookUpPiece } from "./lookUpPiece.mjs";
import { wordWeight } from "./terms.mjs";

const MOST_TYPED_WORDS = 12;
const MOST_JOINED = 3;
// What follows a comma usually says where the place is, not what it is called.
const AFTER_COMMA = 0.5;
const STATE_OR_COUNTRY =
  /^(india|karnataka|kerala|tamil|nadu|telangana|andhra|uttar|madhya|pradesh|maharashtra|gujarat|rajasthan|haryana|punjab|bihar|odisha|assam|bengal)$/;
const ADDRESS_END = 0.1;
const UNKNOWN_WORD = 0.5;

/** Other terms that the words may stand for: "mahatma gandhi road" for "mgroad", एचएसआर for "hsr". */
function initialsFor(words) {
  if (words.every(({ isTransliterated }) => isTransliterated)) {
    const letters = words.map(({ text }) => speltInitials(text));
    if (letters.every(Boolean)) return [letters.join("")];
  }
  if (words.length < 3 || words.some(({ text }) => text.length < 4)) return [];
  return [words[0].text[0] + words[1].text[0] + words[2].text];
}

function* piecesOf(names, words) {
  for (let first = 0; first < words.length; first++) {
    for (let count = 1; count <= Math.min(MOST_JOINED, words.length - first); count++) {
      const run = words.slice(first, first + count);
      const isTransliterated = run.some((word) => word.isTransliterated);
      const terms = lookUpPiece(names, {
        text: run.map(({ text }) => text).join(""),
        initials: initialsFor(run),
        count,
        isLast: first + count === words.length,
        isTransliterated,
        // Trying every misspelling of every run of words would cost much and find little.
        mayBeMisspelt: count === 1 || (count === 2 && (first === 0 || isTransliterated))
      });
      yield { first, count, terms };
    }
  }
}

/**
 * Reads the `parts` between a query's commas.
 * Gives each typed word's `weights`, which add up to 1, and the `pieces` `{first, count, terms}` to look for.
 * Neighbouring words are also tried run together, since "Indira Nagar" is "Indiranagar".
 * `categories` has the weight of the word that asks for each.
 */
export function readQuery(names, parts) {
  const words = parts
    .flatMap((part, at) =>
      wordsOf(part).map((text) => ({
        text,
        isTransliterated: inIndianScript(part),
        stress: at ? AFTER_COMMA : 1
      }))
    )
    .slice(0, MOST_TYPED_WORDS);
  const pieces = [...piecesOf(names, words)];

  const weights = pieces
    .filter(({ count }) => count === 1)
    .map(({ terms }, at) => {
      const { text, stress } = words[at];
      const weight = wordWeight(text, terms.uses, names.placeOfName.length) * (terms.size ? 1 : UNKNOWN_WORD);
      return weight * (at > 0 && STATE_OR_COUNTRY.test(text) ? ADDRESS_END : stress);
    });
  const total = sum(weights);
  const categories = new Map(
    words.flatMap(({ text }, at) =>
      [text, ...(synonyms.get(text) ?? [])]
        .flatMap(categoriesCalled)
        .map((category) => [category, weights[at] / total])
    )
  );
  return { pieces, categories, weights: weights.map((weight) => weight / total) };
}
