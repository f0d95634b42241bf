import { personalDataListeners } from "./personalData.mjs";
import { addPayoutRoutes } from "./routes.mjs";
import { addStaffPayoutRoutes } from "./staffRoutes.mjs";

export const createFeature = (services) => ({
  routes(api) {
    addPayoutRoutes(api, services);
    addStaffPayoutRoutes(api, services);
  },
  listeners: personalDataListeners(services)
});
