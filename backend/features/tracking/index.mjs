import { before, DAY, SECOND } from "@payana/common/durations.js";
import { retention } from "@payana/common/retention.js";
import { followLegs, trackMovedRides } from "./progress.mjs";
import { deleteTracesBefore, deleteTracesOfRider } from "./queries.mjs";
import { addTrackingRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addTrackingRoutes(api, services),
  listeners: {
    "ride.changed": followLegs,
    "account.erasing": (tx, { userId }) => deleteTracesOfRider(tx, userId),
    "data.expiring": (tx, { now }) => deleteTracesBefore(tx, before(now, retention.locationTraceDays * DAY))
  },
  loops: { trackRides: { everyMs: 2 * SECOND, work: () => trackMovedRides(services) } }
});
