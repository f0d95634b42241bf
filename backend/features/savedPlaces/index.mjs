import { tellRider } from "../../realtime.mjs";
import { listSavedPlaces } from "./queries.mjs";
import { addSavedPlaceRoutes } from "./routes.mjs";

export const createFeature = (services) => ({
  routes: (api) => addSavedPlaceRoutes(api, services),
  listeners: {
    "ride.booked": (tx, { ride }) => tellRider(tx, ride.userId, "savedPlaces"),
    "account.inUse": async (tx, { userId }) => (await listSavedPlaces(tx, userId)).length > 0,
    "account.exporting": async (tx, { userId }) => ({ savedPlaces: await listSavedPlaces(tx, userId) })
  }
});
