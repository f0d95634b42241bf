/** Skips leading initials, as in "K. Ravi Kumar". */
export function firstName(name) {
  const words = name.split(" ");
  return words.find((word) => !/^(\p{Lu}\.)*\p{Lu}\.?$/u.test(word)) ?? words[0];
}
