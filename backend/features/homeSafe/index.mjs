import { before, DAY } from "@payana/common/durations.js";
import { actOnCheckIn } from "./checkIns.mjs";
import { followRide } from "./nightRides.mjs";
import { deleteCheckInsBefore, deleteCheckInsOfRider, findSettings } from "./queries.mjs";
import { addHomeSafeRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addHomeSafeRoutes(api, services),
  listeners: {
    "ride.changed": (tx, event) => followRide(services, tx, event),
    "account.leaving": (tx, { userId }) => deleteCheckInsOfRider(tx, userId),
    "account.exporting": async (tx, { userId }) => ({ homeSafe: [await findSettings(tx, userId)] }),
    "data.expiring": (tx, { now }) => deleteCheckInsBefore(tx, before(now, DAY))
  },
  jobs: { actOnCheckIn: { work: (subject) => actOnCheckIn(services, subject) } }
});
