/** Makes calls at the same moment, and sorts their outcomes. */
export async function race(calls) {
  const outcomes = await Promise.allSettled(calls);
  return {
    won: outcomes.filter(({ status }) => status === "fulfilled").map(({ value }) => value),
    lost: outcomes.filter(({ status }) => status === "rejected").map(({ reason }) => reason)
  };
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
