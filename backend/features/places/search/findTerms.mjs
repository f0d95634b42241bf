import { bisectLeft, bisector } from "d3-array";
import { distance } from "fastest-levenshtein";
import { synonyms } from "../words/synonyms.mjs";
import { outlineOf, soundOf } from "../words/words.mjs";
import { INITIALS, lettersOf } from "./terms.mjs";

const LAST_LETTER = "\uffff";
const MOST_SOUND_ALIKES = 1500;

export function termId({ terms }, text) {
  const id = bisectLeft(terms, text);
  return terms[id] === text ? id : -1;
}

const startingWith = ({ terms }, start) => [bisectLeft(terms, start), bisectLeft(terms, start + LAST_LETTER)];

function hasAtMostBits(bits, most) {
  for (let cleared = 0; cleared < most; cleared++) bits &= bits - 1;
  return bits === 0;
}

/** Edit distance, with two letters swapped counting as one slip. */
function slipsBetween(typed, term) {
  const slips = distance(typed, term);
  if (slips !== 2 || typed.length !== term.length) return slips;
  let at = 0;
  while (typed[at] === term[at]) at++;
  return term.endsWith(typed[at + 1] + typed[at] + typed.slice(at + 2)) ? 1 : 2;
}

function findCompletions(names, { text, isLast }, offer) {
  const [first, end] = startingWith(names, text);
  for (let id = first; id < end; id++)
    offer(id, (isLast ? 0.78 : 0.55) + (0.17 * text.length) / names.lengths[id]);
}

function findMistyped(names, { text }, [first, end], offer) {
  const { terms, letters, lengths } = names;
  const most = text.length < 7 ? 1 : 2;
  const typed = lettersOf(text);
  for (let id = first; id < end; id++) {
    if (Math.abs(lengths[id] - text.length) > most) continue;
    if (!hasAtMostBits(typed & ~letters[id], most) || !hasAtMostBits(letters[id] & ~typed, most)) continue;
    const slips = slipsBetween(text, terms[id]);
    if (slips <= most) offer(id, 0.92 - (0.9 * slips) / text.length);
  }
}

function findMistypedStarts(names, { text }, offer) {
  const { terms, letters, lengths, uses } = names;
  const typed = lettersOf(text);
  const [first, end] = startingWith(names, text[0]);
  for (let id = first; id < end; id++) {
    if (!uses[id] || lengths[id] <= text.length || !hasAtMostBits(typed & ~letters[id], 1)) continue;
    const isClose = (extra) => slipsBetween(text, terms[id].slice(0, text.length + extra)) <= 1;
    if ([0, 1, -1].some(isClose)) offer(id, 0.66);
  }
}

function findSoundAlikes({ terms, lengths, byOutline }, { text, isLast, isTransliterated }, offer) {
  const sound = soundOf(text);
  const outline = outlineOf(sound);
  const { left, right } = bisector((id) => outlineOf(soundOf(terms[id])));
  const [first, end] = [left(byOutline, outline), right(byOutline, outline)];
  const [tolerance, cost] = isTransliterated ? [0.6, 0.45] : [0.3, 0.8];
  const unlikeness = (other) => distance(sound, other) / Math.max(sound.length, other.length);
  for (const id of byOutline.subarray(first, end)) {
    if (Math.abs(lengths[id] - text.length) > 2 + text.length / 4) continue;
    const gap = unlikeness(soundOf(terms[id]));
    if (gap <= tolerance) offer(id, (text.length > 4 || isTransliterated ? 0.94 : 0.8) - cost * gap);
  }
  if (!isLast || outline.length < 3) return;
  const further = Math.min(left(byOutline, outline + LAST_LETTER), end + MOST_SOUND_ALIKES);
  for (const id of byOutline.subarray(end, isTransliterated ? further : end)) {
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
    isLast && count === 1 ? Math.min(0.86, 0.56 + 0.08 * text.length) : 0.88
  );
  for (const letters of initials) {
    offer(termId(names, letters), 0.92);
    offer(termId(names, INITIALS + letters), 0.8);
  }
  if (!/\d$/.test(text) && (isLast || (count === 1 && text.length > 2))) findCompletions(names, piece, offer);

  // A wrong digit is another address, not a slip.
  if (text.length > 2 && !/\d/.test(text)) {
    const isUnknown = found.size === 0 && count === 1;
    findSoundAlikes(names, piece, offer);
    // The first letter is seldom the wrong one, so other letters are tried only for an unknown word.
    const range = isUnknown
      ? [bisectLeft(names.terms, "a"), names.terms.length]
      : startingWith(names, text[0]);
    if (text.length > 3) findMistyped(names, piece, range, offer);
    if (count === 1 && isLast && text.length > 4 && termId(names, text) < 0)
      findMistypedStarts(names, piece, offer);
  }

  for (const [id, quality] of [...found]) {
    if (quality < 1 && text.length < 4) continue;
    for (const other of synonyms.get(names.terms[id]) ?? []) offer(termId(names, other), quality * 0.97);
  }
  return found;
}
