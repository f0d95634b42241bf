import { hash } from "node:crypto";

/** Chance that falls the same way for the same seed, so that stock need not be stored. */
export function createDice(...seed) {
  let rolls = 0;
  const roll = () => hash("sha1", [...seed, rolls++].join(), "buffer").readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(roll() * (most - least + 1));
  return { between, pick: (list) => list[between(0, list.length - 1)] };
}
