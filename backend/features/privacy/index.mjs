import { eraseIfDue, eraseOverdue } from "./deletion.mjs";
import { expireData } from "./expiry.mjs";
import { deleteIdempotencyKeysOf, deleteJobsOf } from "./queries.mjs";
import { addPrivacyRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addPrivacyRoutes(api, services),
  listeners: {
    async "account.erasing"(tx, { userId }) {
      await deleteIdempotencyKeysOf(tx, userId);
      await deleteJobsOf(tx, userId);
    }
  },
  jobs: {
    eraseAccount: { work: ({ userId }) => eraseIfDue(services, userId) },
    eraseOverdue: { cron: "47 * * * *", work: () => eraseOverdue(services) },
    expireData: { cron: "17 * * * *", work: () => expireData(services) }
  }
});
