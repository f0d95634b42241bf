import { findUser } from "../accounts/queries.mjs";
import { mailReceipt } from "./mailReceipt.mjs";

const BEHIND_MESSAGES = 2;
const templates = { complete: "receipts:completed", lowerFare: "receipts:lowered" };

export const createFeature = (services) => ({
  listeners: {
    async "ride.changed"(tx, { ride: { id: rideId, userId }, action }) {
      const template = templates[action];
      if (!template || !(await findUser(tx, userId))?.email) return;
      await services.jobs.add(tx, "mailReceipt", { rideId, userId, template }, { priority: BEHIND_MESSAGES });
    }
  },
  jobs: { mailReceipt: { work: (data) => mailReceipt(services, data) } }
});
