import { after, DAY } from "./durations.js";

/** How long Payana keeps things. The server expires by these figures, and the privacy pages quote them. */
export const retention = {
  codeDays: 1,
  idleSessionDays: 90,
  idempotencyDays: 7,
  locationTraceDays: 90,
  failedJobDays: 7,
  /** From a deletion request to erasure. Until then the rider can keep the account. */
  keepAccountDays: 28,
  /** The promise to riders, which leaves two days for an erasure that has to be tried again. */
  erasureDays: 30
};

export const erasureTime = (deletionRequestedAt) =>
  after(deletionRequestedAt, retention.keepAccountDays * DAY);
