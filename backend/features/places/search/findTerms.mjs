import { bisectLeft, bisector } from "d3-array";
import { distance } from "fastest-levenshtein";
import { synonyms } from "../words/synonyms.mjs";
import { outlineOf, soundOf } from "../words/words.mjs";
import { ID_RANGE, INITIALS, lengthKey, lettersOf } from "./terms.mjs";

const LAST_LETTER = "\uffff";
const MOST_SOUND_ALIKES = 4000;

function termId({ terms }, text) {
  const id = bisectLeft(terms, text);
  return terms[id] === text ? id : -1;
}

const startingWith = ({ terms }, start) => [bisectLeft(terms, start), bisectLeft(terms, start + LAST_LETTER)];

const withoutLowest = (bits) => bits & (bits - 1);
const withoutTwo = (bits) => withoutLowest(withoutLowest(bits));

/** Edit distance, with two letters swapped counting as one slip. */
function slipsBetween(typed, term) {
  const slips = distance(typed, term);
  if (slips !== 2 || typed.length !== term.length) return slips;
  let at = 0;
  while (typed[at] === term[at]) at++;
  return term.endsWith(typed[at + 1] + typed[at] + typed.slice(at + 2)) ? 1 : 2;
}

function findCompletions(names, { text, isLast }, offer) {
  const { terms, stems } = names;
  const [first, end] = startingWith(names, text);
  for (let id = first; id < end; id++) {
    if (text.length > stems[id]) offer(id, (isLast ? 0.78 : 0.55) + (0.17 * text.length) / terms[id].length);
  }
}

function findMistyped({ terms, byLength, lettersByLength }, { text }, range, offer) {
  const most = text.length < 7 ? 1 : 2;
  const typed = lettersOf(text);
  for (let length = text.length - most; length <= text.length + most; length++) {
    const [first, end] = range.map((id) => bisectLeft(byLength, lengthKey(length, id)));
    for (let at = first; at < end; at++) {
      const letters = lettersByLength[at];
      // Two slips cannot add or lose more than two kinds of letter.
      if (withoutTwo(typed & ~letters) | withoutTwo(letters & ~typed)) continue;
      const id = byLength[at] % ID_RANGE;
      const slips = slipsBetween(text, terms[id]);
      if (slips <= most) offer(id, 0.92 - (0.9 * slips) / text.length);
    }
  }
}

function findMistypedStarts(names, { text }, offer) {
  const { terms, stems } = names;
  const typed = lettersOf(text);
  const [first, end] = startingWith(names, text.slice(0, 2));
  for (let id = first; id < end; id++) {
    if (stems[id] || terms[id].length <= text.length || withoutLowest(typed & ~lettersOf(terms[id])))
      continue;
    const isClose = (extra) => slipsBetween(text, terms[id].slice(0, text.length + extra)) <= 1;
    if ([0, 1, -1].some(isClose)) offer(id, 0.66);
  }
}

function findSoundAlikes({ terms, byOutline }, { text, isLast, isTransliterated }, offer) {
  const sound = soundOf(text);
  const outline = outlineOf(sound);
  const typed = lettersOf(text);
  const { left, right } = bisector((id) => outlineOf(soundOf(terms[id])));
  const first = left(byOutline, outline);
  const limit = Math.min(byOutline.length, first + MOST_SOUND_ALIKES);
  const end = right(byOutline, outline, first, limit);
  const [tolerance, cost] = isTransliterated ? [0.6, 0.45] : [0.3, 0.8];
  const unlikeness = (other) => distance(sound, other) / Math.max(sound.length, other.length);
  for (const id of byOutline.subarray(first, end)) {
    if (Math.abs(terms[id].length - text.length) > 2 + text.length / 4) continue;
    if (!isTransliterated && withoutTwo(withoutTwo(typed ^ lettersOf(terms[id])))) continue;
    const gap = unlikeness(soundOf(terms[id]));
    if (gap <= tolerance) offer(id, (text.length > 4 || isTransliterated ? 0.94 : 0.8) - cost * gap);
  }
  if (!isLast || !isTransliterated || outline.length < 3) return;
  const further = left(byOutline, outline + LAST_LETTER, end, limit);
  for (const id of byOutline.subarray(end, further)) {
    const gap = unlikeness(soundOf(terms[id]).slice(0, sound.length));
    if (gap <= tolerance / 2) offer(id, 0.76 - cost * gap);
  }
}

/**
 * The terms that a piece of the query may mean, each with a quality up to 1 for an exact match.
 * A piece is one typed word, or several run together.
 */
export function findTerms(names, piece) {
  const { text, count, isLast, initials } = piece;
  const found = new Map();
  const offer = (id, quality) => id >= 0 && quality > (found.get(id) ?? 0) && found.set(id, quality);

  offer(termId(names, text), 1);
  // The last few letters typed are more often the start of a word than initials.
  offer(
    termId(names, INITIALS + text),
    isLast && count === 1 ? Math.min(0.86, 0.56 + 0.08 * text.length) : 0.92
  );
  for (const letters of initials) {
    offer(termId(names, letters), piece.isTransliterated ? 0.92 : 0.78);
    if (piece.isTransliterated) offer(termId(names, INITIALS + letters), 0.8);
  }
  if (!/\d$/.test(text) && (isLast || (count === 1 && text.length > 2))) findCompletions(names, piece, offer);

  // A wrong digit is another address, not a slip.
  if (piece.mayBeMisspelt && text.length > 2 && !/\d/.test(text)) {
    findSoundAlikes(names, piece, offer);
    const mayBeMistyped = text.length > 3;
    if (mayBeMistyped) findMistyped(names, piece, startingWith(names, text[0]), offer);
    // The first letter is seldom the wrong one, so others are tried only when all else has failed.
    if (mayBeMistyped && count === 1 && !found.size)
      findMistyped(names, piece, [bisectLeft(names.terms, "a"), names.terms.length], offer);
    if (count === 1 && isLast && text.length > 4 && termId(names, text) < 0)
      findMistypedStarts(names, piece, offer);
  }

  for (const [id, quality] of text.length < 4 ? [[termId(names, text), 1]] : [...found]) {
    for (const other of synonyms.get(names.terms[id]) ?? []) offer(termId(names, other), quality * 0.97);
  }
  return found;
}
