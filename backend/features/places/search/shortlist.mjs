/** Keeps the entries with the highest scores, best first. */
export function createShortlist(size) {
  const entries = [];
  return {
    entries,
    wants: (score) => entries.length < size || score > entries[size - 1].score,
    add(entry) {
      entries.splice(entries.findLastIndex(({ score }) => score >= entry.score) + 1, 0, entry);
      if (entries.length > size) entries.pop();
    }
  };
}
