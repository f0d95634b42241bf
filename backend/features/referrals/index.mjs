import { joinByCode } from "./joining.mjs";
import { personalDataListeners } from "./personalData.mjs";
import { addReferralRoutes } from "./routes.mjs";
import { creditFirstRide, followLoweredFare } from "./royalty.mjs";

const afterRideAction = { complete: creditFirstRide, lowerFare: followLoweredFare };

export const createFeature = (services) => ({
  routes: (api) => addReferralRoutes(api, services),
  listeners: {
    ...personalDataListeners(services),
    "account.referred": (tx, event) => joinByCode(services, tx, event),
    "ride.changed": (tx, { ride, action }) => afterRideAction[action]?.(services, tx, ride)
  }
});
