import { before, DAY } from "@payana/common/durations.js";
import { retention } from "@payana/common/retention.js";
import { escalate } from "./answering.mjs";
import { forgetPositionsBefore } from "./queries.mjs";
import { addEmergencyRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addEmergencyRoutes(api, services),
  listeners: {
    "data.expiring": (tx, { now }) =>
      forgetPositionsBefore(tx, before(now, retention.locationTraceDays * DAY))
  },
  jobs: { escalateEmergency: { work: ({ id }) => escalate(services, id) } }
});
