import { SECOND } from "@payana/common/durations.js";
import { tellStaff } from "../../realtime.mjs";
import { exportQuestions } from "./queries.mjs";
import { askDuringTrip } from "./questions.mjs";
import { addRideWatchRoutes } from "./routes.mjs";
import { watchEnding, watchRoutes, watchStandstills } from "./watching.mjs";

export const createFeature = (services) => ({
  routes: (api) => addRideWatchRoutes(api, services),
  listeners: {
    "rides.tracked": (tx, { rides }) => watchRoutes(services, tx, rides),
    "ride.changed": (tx, event) => watchEnding(services, tx, event),
    "account.exporting": async (tx, { userId }) => ({ rideWatch: await exportQuestions(tx, userId) })
  },
  jobs: {
    askIfOk: { work: (concern) => askDuringTrip(services, concern) },
    announceSilence: { work: ({ id }) => tellStaff(services.db, "emergencies", id) }
  },
  loops: { watchStandstills: { everyMs: 20 * SECOND, work: () => watchStandstills(services) } }
});
